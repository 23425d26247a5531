import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { encodeImage } from '../../standIns/encodeImage';
import { openImage, openVideoFrame } from '../../standIns/openImage';
import { NATIVE_FIXES } from './nativeFixes';

/** iOS ends an app that uses about this much memory on a phone with 3 GB. */
const IOS_MEMORY_LIMIT_BYTES = 1.5 * 1024 ** 3;

function readFirstFrameTimeMs(hostPath) {
  const options = '-v error -select_streams v:0 -show_entries stream=start_time -of json';
  const output = execFileSync('ffprobe', [...options.split(' '), hostPath]);
  return JSON.parse(output).streams[0].start_time * 1000;
}

/** @bam.tech/react-native-image-resizer 3.0, as patched, and expo-video-thumbnails 57. */
export function createImageLibraries({ platform, cacheDirectory, resolveHostPath, state }) {
  const isIos = platform.OS === 'ios';

  function writeOutput(directory, format, { bytes, width, height }) {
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
    if (!['JPEG', 'PNG', 'RGBA'].includes(format) || typeof quality !== 'number') {
      throw new Error(`Invalid format ${format} or quality ${quality}`);
    }
    const hostPath = resolveHostPath(uri);
    if (
      isIos &&
      !NATIVE_FIXES.decodesFromUrl &&
      fs.statSync(hostPath).size > IOS_MEMORY_LIMIT_BYTES
    ) {
      throw new Error('RCTNetworkTask copied the whole file into memory, and iOS ended the app');
    }
    const image = await openImage(hostPath, {
      canDecodeTiff: isIos,
      ignoresColorProfile: !isIos && !NATIVE_FIXES.decodesToSrgb,
    });
    const fit = mode === 'stretch' || format === 'RGBA' ? 'fill' : 'inside';
    const kernel = format === 'RGBA' && NATIVE_FIXES.scalesWithLanczos ? 'lanczos3' : 'linear';
    image
      .rotate(rotation)
      .resize(width, height, { fit, kernel, withoutEnlargement: onlyScaleDown });
    if (keepMeta) {
      image.keepExif();
    }
    const output = await encodeImage(image, format.toLowerCase(), quality);
    if (output.bytes.length > state.freeBytes) {
      throw new Error(
        isIos
          ? "Can't save the image. Check your compression format and your output path"
          : 'write failed: ENOSPC (No space left on device)',
      );
    }
    return {
      ...writeOutput(outputPath ?? cacheDirectory, format, output),
      size: output.bytes.length,
    };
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
    const output = await encodeImage(frame, 'jpeg');
    const hasSpace = output.bytes.length <= state.freeBytes;
    if (isIos && !hasSpace) {
      throw new Error('Writing image data to the file has failed: The volume is out of space.');
    }
    // Android ignores the result of Bitmap.compress.
    return writeOutput(cacheDirectory, 'jpg', hasSpace ? output : { ...output, bytes: '' });
  }

  return { imageResizer: { createResizedImage }, videoThumbnails: { getThumbnailAsync } };
}
