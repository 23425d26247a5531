import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CodedError } from '@/core/errors';
import { assertFreeSpace } from './hostErrors';
import { openImage, openVideoFrame } from './openImage';

export function createImageProcessorStandIn({
  cacheDirectory,
  resolveHostPath,
  state,
  canDecodeTiff,
}) {
  /** Native decoders report every read failure alike, a lost drive included. */
  async function encodeImage(uri, createPipeline) {
    try {
      const image = await createPipeline(resolveHostPath(uri));
      return await image.toBuffer({ resolveWithObject: true });
    } catch (cause) {
      throw new CodedError('DECODE_FAILED', `Cannot decode uri ${uri}: ${cause.message}`, {
        cause,
      });
    }
  }

  async function writeImage(uri, createPipeline) {
    const { data, info } = await encodeImage(uri, createPipeline);
    assertFreeSpace(state, data.length);
    const outputPath = path.join(cacheDirectory, `${randomUUID()}.${info.format}`);
    await fs.writeFile(outputPath, data);
    return { uri: pathToFileURL(outputPath).href, width: info.width, height: info.height };
  }

  function resizeImage({ uri, width, height, mode, format, quality, rotation = 0 }) {
    return writeImage(uri, async (inputPath) => {
      const image = await openImage(inputPath, { canDecodeTiff });
      if (rotation !== 0) {
        image.rotate(rotation);
      }
      if (format === 'jpeg') {
        image.flatten({ background: 'white' });
      }
      const fitOptions =
        mode === 'stretch' ? { fit: 'fill' } : { fit: 'inside', withoutEnlargement: true };
      return image
        .resize(width, height, fitOptions)
        .toColourspace('srgb')
        .toFormat(format, format === 'jpeg' ? { quality } : {});
    });
  }

  function extractVideoFrame(uri) {
    return writeImage(uri, async (inputPath) =>
      (await openVideoFrame(inputPath)).jpeg({ quality: 90 }),
    );
  }

  return { canDecodeTiff, resizeImage, extractVideoFrame };
}
