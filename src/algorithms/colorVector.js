import tinycolor from 'tinycolor2';

/** Bin 0 is centered on red, bin 4 on green and bin 8 on blue. */
export const HUE_BIN_COUNT = 12;

const CHANNEL_BITS = 5;
const DROPPED_BITS = 8 - CHANNEL_BITS;
const MAX_LEVEL = 2 ** CHANNEL_BITS - 1;
const TABLE_SIZE = 2 ** (3 * CHANNEL_BITS);
const UNKNOWN = -1;

// tinycolor2 is too slow to call for every pixel on Hermes, so each quantized color is converted once.
const huePositions = new Float32Array(TABLE_SIZE);
const saturations = new Float32Array(TABLE_SIZE).fill(UNKNOWN);

function fillTableEntry(key) {
  const toChannel = (shift) => Math.round((((key >> shift) & MAX_LEVEL) * 255) / MAX_LEVEL);
  const color = { r: toChannel(2 * CHANNEL_BITS), g: toChannel(CHANNEL_BITS), b: toChannel(0) };
  const { h: hue, s: saturation } = tinycolor(color).toHsv();
  huePositions[key] = (hue / 360) * HUE_BIN_COUNT;
  saturations[key] = saturation;
}

/**
 * Returns the hue histogram of RGBA `pixels`. Each pixel's saturation is split between its two
 * nearest bins and divided by the pixel count, so a gray image is near zero.
 */
export function computeColorVector(pixels) {
  const sums = new Float64Array(HUE_BIN_COUNT);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const key =
      ((pixels[offset] >> DROPPED_BITS) << (2 * CHANNEL_BITS)) |
      ((pixels[offset + 1] >> DROPPED_BITS) << CHANNEL_BITS) |
      (pixels[offset + 2] >> DROPPED_BITS);
    if (saturations[key] === UNKNOWN) {
      fillTableEntry(key);
    }
    const saturation = saturations[key];
    const huePosition = huePositions[key];
    const lowerBin = huePosition | 0;
    const upperWeight = saturation * (huePosition - lowerBin);
    sums[lowerBin] += saturation - upperWeight;
    sums[(lowerBin + 1) % HUE_BIN_COUNT] += upperWeight;
  }
  const pixelCount = pixels.length / 4;
  return Float32Array.from(sums, (sum) => sum / pixelCount);
}
