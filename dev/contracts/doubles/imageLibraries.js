import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createImageProcessorStandIn } from '../../standIns/imageProcessor';
import { openImage } from '../../standIns/openImage';

/** @bam.tech/react-native-image-resizer 3.0, as patched, and expo-video-thumbnails 57. */
export function createImageLibraries({ platform, cacheDirectory, resolveHostPath }) {
  const canDecodeTiff = platform.OS === 'ios';

  async function createResizedImage(
    uri,
    width,
    height,
    format,
    quality,
    rotation,
    outputPath,
    keepMeta,
    { mode, onlyScaleDown },
  ) {
    if (!['JPEG', 'PNG'].includes(format) || typeof quality !== 'number') {
      throw new Error(`Invalid format ${format} or quality ${quality}`);
    }
    const image = await openImage(resolveHostPath(uri), { canDecodeTiff });
    const fit = mode === 'stretch' ? 'fill' : 'inside';
    image.rotate(rotation).resize(width, height, { fit, withoutEnlargement: onlyScaleDown });
    if (keepMeta) {
      image.keepExif();
    }
    const name = `${randomUUID()}.${format}`;
    const hostPath = path.join(outputPath ?? cacheDirectory, name);
    const output = await image.toFormat(format.toLowerCase()).toFile(hostPath);
    return { ...output, name, path: hostPath, uri: pathToFileURL(hostPath).href };
  }

  const { extractVideoFrame } = createImageProcessorStandIn({ cacheDirectory, resolveHostPath });

  function getThumbnailAsync(uri) {
    return extractVideoFrame(uri).catch(() => {
      throw new Error('Could not generate thumbnail');
    });
  }

  return { imageResizer: { createResizedImage }, videoThumbnails: { getThumbnailAsync } };
}
