// Pictures for the tests of the pixel comparison. Each builder resolves with a lossless PNG.

import sharp from 'sharp';
import { createRandom } from '@/algorithms/random';

/** The sides, in cells, of the noise patterns that a photo is the weighted sum of. */
const OCTAVES = [
  { cellCount: 6, amplitude: 110 },
  { cellCount: 24, amplitude: 50 },
  { cellCount: 96, amplitude: 30 },
  { cellCount: Infinity, amplitude: 24 },
];

/** The lit segments of each digit, and each segment as a path in a cell of 2 × 4 units. */
const DIGIT_SEGMENTS = 'abcdef bc abdeg abcdg bcfg acdfg acdefg abc abcdefg abcdfg'.split(' ');
const SEGMENT_PATHS = {
  a: 'M0 0h2',
  b: 'M2 0v2',
  c: 'M2 2v2',
  d: 'M0 4h2',
  e: 'M0 2v2',
  f: 'M0 0v2',
  g: 'M0 2h2',
};

/** Returns a picture with detail at every scale, as a photo has. Only the coarsest has color. */
export async function buildPhoto({ seed = 1, width = 480, height = 320 } = {}) {
  const getRandom = createRandom(seed);
  const sums = new Float32Array(width * height * 3).fill(128);
  for (const [index, { cellCount, amplitude }] of OCTAVES.entries()) {
    const raw = {
      width: Math.min(cellCount, width),
      height: Math.min(cellCount, height),
      channels: index === 0 ? 3 : 1,
    };
    const cells = new Uint8Array(raw.width * raw.height * raw.channels).map(
      () => getRandom() * 256,
    );
    const image = sharp(cells, { raw }).resize(width, height, { fit: 'fill' });
    const levels = await image.raw().toBuffer();
    for (let offset = 0; offset < levels.length; offset += 1) {
      sums[offset] += amplitude * (levels[offset] / 255 - 0.5);
    }
  }
  return sharp(new Uint8ClampedArray(sums), { raw: { width, height, channels: 3 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Returns a white page with a logo and a stamp. */
export function buildPage({ width = 400, height = 600 } = {}) {
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 40 60">
    <rect width="40" height="60" fill="#f4f4f4"/><rect x="4" y="4" width="15" height="7" fill="#135"/>
    <circle cx="22" cy="20" r="5" fill="#2a6"/><rect x="22" y="49" width="15" height="7" fill="#135"/>
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}

/** Draws `digits`, `size` pixels high, on `image`. They are paths, so that no font is needed. */
export async function drawDigits(image, digits, { size = 12, color = '#000', top = 250 } = {}) {
  const paths = [...digits].map((digit, index) => {
    const path = [...DIGIT_SEGMENTS[digit]].map((name) => SEGMENT_PATHS[name]).join('');
    return `<path transform="translate(${1 + 3 * index} 1)" d="${path}"/>`;
  });
  const svg = `<svg width="${2 * size * digits.length}" height="${2 * size}">
    <g transform="scale(${size / 4})" fill="none" stroke="${color}" stroke-width="0.5">${paths.join('')}</g>
  </svg>`;
  const overlay = { input: Buffer.from(svg), left: 40, top };
  return sharp(image).composite([overlay]).removeAlpha().png({ compressionLevel: 1 }).toBuffer();
}

/** Returns `image` with sensor noise of up to `amplitude` levels in each direction. */
export async function addNoise(image, { seed, amplitude }) {
  const getRandom = createRandom(seed);
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const pixels = Uint8ClampedArray.from(data, (value) => value + amplitude * (2 * getRandom() - 1));
  return sharp(pixels, { raw: info }).png({ compressionLevel: 1 }).toBuffer();
}

/** Resolves with `image` as a JPEG, resized if `width` is given. */
export function encodeJpeg(image, { quality = 90, width } = {}) {
  return sharp(image).resize(width).jpeg({ quality }).toBuffer();
}
