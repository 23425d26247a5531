import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { CodedError } from '@/core/errors';
import { openImage } from './openImage';

const runProgram = promisify(execFile);

export function createImageProcessorStandIn({ cacheDirectory, resolveHostPath, canDecodeTiff }) {
  /** Native decoders report every failure alike, a lost drive included. */
  async function produceImage(uri, format, writeImage) {
    const outputPath = path.join(cacheDirectory, `${randomUUID()}.${format}`);
    try {
      const { width, height } = await writeImage(resolveHostPath(uri), outputPath);
      return { uri: pathToFileURL(outputPath).href, width, height };
    } catch (cause) {
      throw new CodedError('DECODE_FAILED', `Cannot decode uri ${uri}: ${cause.message}`, {
        cause,
      });
    }
  }

  function resizeImage({ uri, width, height, mode, format, quality, rotation = 0 }) {
    return produceImage(uri, format, async (inputPath, outputPath) => {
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
        .toFormat(format, format === 'jpeg' ? { quality } : {})
        .toFile(outputPath);
    });
  }

  function extractVideoFrame(uri) {
    return produceImage(uri, 'jpeg', async (inputPath, outputPath) => {
      const inputOptions = ['-v', 'error', '-f', 'mov', '-i', inputPath];
      await runProgram('ffmpeg', [...inputOptions, '-frames:v', '1', '-q:v', '3', outputPath]);
      return sharp(outputPath).metadata();
    });
  }

  return { canDecodeTiff, resizeImage, extractVideoFrame };
}
