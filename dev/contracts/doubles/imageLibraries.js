import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { openImage, openVideoFrame } from '../../standIns/openImage';

function readFirstFrameTimeMs(hostPath) {
  const options = '-v error -select_streams v:0 -show_entries stream=start_time -of json';
  const output = execFileSync('ffprobe', [...options.split(' '), hostPath]);
  return JSON.parse(output).streams[0].start_time * 1000;
}

/** @bam.tech/react-native-image-resizer 3.0, as patched, and expo-video-thumbnails 57. */
export function createImageLibraries({ platform, cacheDirectory, resolveHostPath, state }) {
  const isIos = platform.OS === 'ios';

  function writeOutput(directory, bytes, { format, width, height }) {
    const hostPath = path.join(directory, `${randomUUID()}.${format}`);
    fs.writeFileSync(hostPath, bytes);
    return { uri: pathToFileURL(hostPath).href, width, height };
  }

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
    const image = await openImage(resolveHostPath(uri), { canDecodeTiff: isIos });
    const fit = mode === 'stretch' ? 'fill' : 'inside';
    image.rotate(rotation).resize(width, height, { fit, withoutEnlargement: onlyScaleDown });
    if (keepMeta) {
      image.keepExif();
    }
    const { data, info } = await image
      .toFormat(format.toLowerCase())
      .toBuffer({ resolveWithObject: true });
    if (data.length > state.freeBytes) {
      throw new Error(
        isIos
          ? "Can't save the image. Check your compression format and your output path"
          : 'write failed: ENOSPC (No space left on device)',
      );
    }
    return { ...writeOutput(outputPath ?? cacheDirectory, data, info), size: data.length };
  }

  /** iOS uses zero tolerance within the duration; Android takes the closest key frame. */
  async function openFrame(hostPath, time) {
    const frame = await openVideoFrame(hostPath);
    if (isIos && time < readFirstFrameTimeMs(hostPath)) {
      throw new Error(`No frame is shown at time ${time}`);
    }
    return frame;
  }

  async function getThumbnailAsync(uri, { time }) {
    const frame = await openFrame(resolveHostPath(uri), time);
    const { data, info } = await frame.jpeg().toBuffer({ resolveWithObject: true });
    const hasSpace = data.length <= state.freeBytes;
    if (isIos && !hasSpace) {
      throw new Error('Writing image data to the file has failed: The volume is out of space.');
    }
    // Android ignores the result of Bitmap.compress.
    return writeOutput(cacheDirectory, hasSpace ? data : '', info);
  }

  return { imageResizer: { createResizedImage }, videoThumbnails: { getThumbnailAsync } };
}
