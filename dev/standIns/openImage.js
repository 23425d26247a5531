import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';

// sharp's names. `heif` covers HEIC and AVIF.
const PHONE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const BMP_SIGNATURE = 'BM';
const JPEG_SIGNATURE = '\xff\xd8';

// The cache is keyed by path, so it would return the old pixels of a file edited in place.
sharp.cache(false);

async function readSignature(hostPath) {
  const fileHandle = await fs.open(hostPath);
  try {
    return (await fileHandle.read(Buffer.alloc(2), 0, 2, 0)).buffer.toString('latin1');
  } finally {
    await fileHandle.close();
  }
}

async function openWithFfmpeg(hostPath, demuxerName) {
  const inputOptions = ['-v', 'error', '-f', demuxerName, '-i', hostPath];
  const outputOptions = [
    '-frames:v',
    '1',
    '-c:v',
    'png',
    '-compression_level',
    '0',
    '-f',
    'image2pipe',
    '-',
  ];
  const { stdout } = await promisify(execFile)('ffmpeg', [...inputOptions, ...outputOptions], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return sharp(stdout);
}

/** Returns a sharp pipeline for the first frame of an MP4 or MOV, which both platforms decode. */
export function openVideoFrame(hostPath) {
  return openWithFfmpeg(hostPath, 'mov');
}

/** Returns an upright sharp pipeline for the formats that both platforms decode, and for TIFF. */
export async function openImage(hostPath, { canDecodeTiff, ignoresColorProfile = false }) {
  const signature = await readSignature(hostPath);
  if (signature === BMP_SIGNATURE) {
    return openWithFfmpeg(hostPath, 'bmp_pipe');
  }
  const image = sharp(hostPath, {
    // A phone decodes the rows that a JPEG has, whether it lacks only its end marker or more.
    failOn: signature === JPEG_SIGNATURE ? 'none' : 'truncated',
    ignoreIcc: ignoresColorProfile,
    limitInputPixels: false,
  });
  const { format, compression } = await image.metadata();
  if (!PHONE_FORMATS.includes(format) && !(format === 'tiff' && canDecodeTiff)) {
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
