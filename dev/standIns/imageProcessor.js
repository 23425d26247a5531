import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CodedError } from '@/core/errors';
import { encodeImage } from './encodeImage';
import { assertFreeSpace } from './hostErrors';
import { openImage, openVideoFrame } from './openImage';

export function createImageProcessorStandIn({
  cacheDirectory,
  resolveHostPath,
  state,
  canDecodeTiff,
}) {
  async function writeImage({ uri, format, quality }, createPipeline) {
    const encodeInput = async () =>
      encodeImage(await createPipeline(resolveHostPath(uri)), format, quality);
    // Native decoders report every read failure alike, a lost drive included.
    const { bytes, width, height } = await encodeInput().catch((cause) => {
      throw new CodedError('DECODE_FAILED', `Cannot decode uri ${uri}: ${cause.message}`, {
        cause,
      });
    });
    assertFreeSpace(state, bytes.length);
    const outputPath = path.join(cacheDirectory, `${randomUUID()}.${format}`);
    await fs.writeFile(outputPath, bytes);
    return { uri: pathToFileURL(outputPath).href, width, height };
  }

  function resizeImage({ uri, width, height, mode, format, quality, rotation = 0 }) {
    return writeImage({ uri, format, quality }, async (inputPath) => {
      const image = await openImage(inputPath, { canDecodeTiff });
      if (rotation !== 0) {
        image.rotate(rotation);
      }
      const fitOptions =
        mode === 'stretch' || format === 'rgba'
          ? { fit: 'fill' }
          : { fit: 'inside', withoutEnlargement: true };
      return image.resize(width, height, fitOptions);
    });
  }

  function extractVideoFrame(uri) {
    return writeImage({ uri, format: 'jpeg', quality: 90 }, openVideoFrame);
  }

  return { canDecodeTiff, resizeImage, extractVideoFrame };
}
