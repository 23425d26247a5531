import { computeColorVector } from './colorVector';
import { computeOrientedHashes, HASH_BYTE_COUNT, SAMPLE_SIZE } from './perceptualHash';

/** The side, in pixels, of the stored luma image. */
export const LUMA_SIZE = SAMPLE_SIZE / 2;

const PIXEL_COUNT = SAMPLE_SIZE ** 2;

/** Uses the weights of ITU-R BT.601, as JPEG does. */
function computeLuma(pixels) {
  const luma = new Float64Array(PIXEL_COUNT);
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    const offset = index * 4;
    luma[index] = 0.299 * pixels[offset] + 0.587 * pixels[offset + 1] + 0.114 * pixels[offset + 2];
  }
  return luma;
}

function downsampleLuma(luma) {
  const result = new Uint8Array(LUMA_SIZE ** 2);
  for (let y = 0; y < LUMA_SIZE; y += 1) {
    for (let x = 0; x < LUMA_SIZE; x += 1) {
      const upper = 2 * (y * SAMPLE_SIZE + x);
      const lower = upper + SAMPLE_SIZE;
      const sum = luma[upper] + luma[upper + 1] + luma[lower] + luma[lower + 1];
      result[y * LUMA_SIZE + x] = Math.round(sum / 4);
    }
  }
  return result;
}

function computeMeanColor(pixels) {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let offset = 0; offset < PIXEL_COUNT * 4; offset += 4) {
    red += pixels[offset];
    green += pixels[offset + 1];
    blue += pixels[offset + 2];
  }
  const toMean = (sum) => Math.round(sum / PIXEL_COUNT);
  return (toMean(red) << 16) | (toMean(green) << 8) | toMean(blue);
}

/** 32-bit FNV-1a. */
function computeChecksum(pixels) {
  let checksum = 0x811c9dc5;
  for (let offset = 0; offset < PIXEL_COUNT * 4; offset += 1) {
    checksum = Math.imul(checksum ^ pixels[offset], 0x01000193);
  }
  return checksum;
}

/** Returns the features of 32×32 RGBA `pixels`. `placeholderColor` is the mean as 0xRRGGBB. */
export function computeImageFeatures(pixels) {
  const luma = computeLuma(pixels);
  const orientedHashes = computeOrientedHashes(luma);
  return {
    pHash: orientedHashes.slice(0, HASH_BYTE_COUNT),
    orientedHashes,
    colorVector: computeColorVector(pixels),
    luma: downsampleLuma(luma),
    placeholderColor: computeMeanColor(pixels),
    sampleChecksum: computeChecksum(pixels),
  };
}
