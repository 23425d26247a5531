import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

// sharp's names. `heif` covers HEIC and AVIF.
const PHONE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const BMP_SIGNATURE = 'BM';
const JPEG_SIGNATURE = '\xff\xd8';
const PNG_HEADER_END = 33;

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

/** sharp converts from the color profile of a file, and takes none for raw pixels. */
async function attachColorProfile(image, profile) {
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  const chunk = Buffer.concat([Buffer.from('iCCPprofile\0\0'), deflateSync(profile)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(chunk.length - 'iCCP'.length);
  checksum.writeUInt32BE(crc32(chunk));
  const header = png.subarray(0, PNG_HEADER_END);
  return sharp(Buffer.concat([header, length, chunk, checksum, png.subarray(PNG_HEADER_END)]));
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
  const options = { ignoreIcc: ignoresColorProfile, limitInputPixels: false };
  if (signature === JPEG_SIGNATURE) {
    // A phone decodes the rows that a JPEG has, whether it lacks only its end marker or more.
    return sharp(hostPath, { ...options, failOn: 'none' }).autoOrient();
  }
  const image = sharp(hostPath, { ...options, failOn: 'truncated' });
  const { format, compression, icc } = await image.metadata();
  if (!PHONE_FORMATS.includes(format) && !(format === 'tiff' && canDecodeTiff)) {
    throw new Error(`The platform has no decoder for format ${format}`);
  }
  if (format === 'heif' && compression === 'hevc') {
    // sharp 0.35 has no HEVC decoder. Required here because it compiles WebAssembly on load.
    const decodeHeic = require('heic-decode');
    const { width, height, data } = await decodeHeic({ buffer: await fs.readFile(hostPath) });
    const pixels = sharp(data, { raw: { width, height, channels: 4 } });
    return icc && !ignoresColorProfile ? attachColorProfile(pixels, icc) : pixels;
  }
  return image.autoOrient();
}
