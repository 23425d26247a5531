// A plane is `{ values, width, height }`: one byte a pixel, top row first.
// A band is `{ pixels, width, top, height }`: consecutive rows of a picture, as RGBA bytes.

import { BLOCK_LENGTH, BLOCK_SIZE } from './quantization';

export const BYTES_PER_PIXEL = 4;
/** The shares of red, green and blue in the luma: ITU-R BT.601. */
export const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

const createPlane = (width, height) => ({ values: new Uint8Array(width * height), width, height });

/** A computation that calls `visitRow(y)` for each row from `start` to `end`, exclusive. */
export function* forEachRow(start, end, visitRow) {
  for (let y = start; y < end; y += 1) {
    visitRow(y);
    yield;
  }
}

/** A computation that puts the premultiplied `band` on white, as a JPEG export does. */
export function flattenBand({ pixels, width, height }) {
  const rowLength = width * BYTES_PER_PIXEL;
  return forEachRow(0, height, (y) => {
    for (let offset = y * rowLength; offset < (y + 1) * rowLength; offset += BYTES_PER_PIXEL) {
      const background = 255 - pixels[offset + 3];
      pixels[offset] += background;
      pixels[offset + 1] += background;
      pixels[offset + 2] += background;
    }
  });
}

/** A computation that mirrors `band` from left to right. */
export function mirrorBand({ pixels, width, height }) {
  const words = new Uint32Array(pixels.buffer, pixels.byteOffset, width * height);
  return forEachRow(0, height, (y) => words.subarray(y * width, (y + 1) * width).reverse());
}

function convertLumaRow(pixels, lumas, start, end) {
  for (let index = start, offset = BYTES_PER_PIXEL * start; index < end; index += 1, offset += 4) {
    // LUMA_WEIGHTS, times 256.
    lumas[index] =
      (77 * pixels[offset] + 150 * pixels[offset + 1] + 29 * pixels[offset + 2] + 128) >> 8;
  }
}

/** Each chroma value is the mean of 2×2 pixels, as in most JPEG files. */
function convertChromaRow({ pixels, width }, [luma, blue, red], y) {
  const [lumas, blues, reds] = [luma.values, blue.values, red.values];
  const rowLength = width * BYTES_PER_PIXEL;
  const end = (y + 1) * blue.width;
  for (let index = y * blue.width, pixel = 2 * y * width; index < end; index += 1, pixel += 2) {
    const upper = pixel * BYTES_PER_PIXEL;
    const lower = upper + rowLength;
    const lumaSum =
      lumas[pixel] + lumas[pixel + 1] + lumas[pixel + width] + lumas[pixel + width + 1];
    const redSum = pixels[upper] + pixels[upper + 4] + pixels[lower] + pixels[lower + 4];
    const blueSum = pixels[upper + 2] + pixels[upper + 6] + pixels[lower + 2] + pixels[lower + 6];
    blues[index] = 128 + 0.141 * (blueSum - lumaSum);
    reds[index] = 128 + 0.178 * (redSum - lumaSum);
  }
}

/** A computation that returns the Y plane of `band`. */
export function* toLumaPlane({ pixels, width, height }) {
  const luma = createPlane(width, height);
  yield* forEachRow(0, height, (y) =>
    convertLumaRow(pixels, luma.values, y * width, (y + 1) * width),
  );
  return luma;
}

/** A computation that returns the Y, Cb and Cr planes of `band`; the last two are of half size. */
export function* toColorPlanes(band) {
  const { width, height } = band;
  const luma = yield* toLumaPlane(band);
  const planes = [luma, createPlane(width >> 1, height >> 1), createPlane(width >> 1, height >> 1)];
  yield* forEachRow(0, height >> 1, (y) => convertChromaRow(band, planes, y));
  return planes;
}

/** Returns the values of the block of a plane at index `start`, row by row. */
export function extractBlock({ values, width }, start) {
  const block = new Float64Array(BLOCK_LENGTH);
  for (let row = 0, first = start; row < BLOCK_SIZE; row += 1, first += width) {
    block.set(values.subarray(first, first + BLOCK_SIZE), row * BLOCK_SIZE);
  }
  return block;
}

/** Returns the 3×3 binomial mean around `index`, which is not on the border of the plane. */
export function getSmoothedValue({ values, width }, index) {
  const above = index - width;
  const below = index + width;
  const corners = values[above - 1] + values[above + 1] + values[below - 1] + values[below + 1];
  const sides = values[above] + values[below] + values[index - 1] + values[index + 1];
  return (corners + 2 * sides + 4 * values[index]) / 16;
}
