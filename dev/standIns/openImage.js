import fs from 'node:fs/promises';
import sharp from 'sharp';

// The cache is keyed by path, so it would return the old pixels of a file edited in place.
sharp.cache(false);

/** Returns an upright sharp pipeline for the formats that the phone's decoder reads. */
export async function openImage(hostPath, { canDecodeTiff }) {
  const image = sharp(hostPath, { failOn: 'truncated', limitInputPixels: false });
  const { format, compression } = await image.metadata();
  if (format === 'svg' || (format === 'tiff' && !canDecodeTiff)) {
    throw new Error(`The platform has no decoder for format ${format}`);
  }
  if (format === 'heif' && compression === 'hevc') {
    // sharp 0.35 has no HEVC decoder. Required here because it compiles WebAssembly on load.
    const decodeHeic = require('heic-decode');
    const { width, height, data } = await decodeHeic({ buffer: await fs.readFile(hostPath) });
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  return image.autoOrient();
}
