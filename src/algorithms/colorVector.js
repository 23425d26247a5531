import tinycolor from 'tinycolor2';

/** Bin 0 is centered on red, bin 4 on green and bin 8 on blue. */
export const HUE_BIN_COUNT = 12;

const CHANNEL_BITS = 5;
const DROPPED_BITS = 8 - CHANNEL_BITS;
const MAX_LEVEL = 2 ** CHANNEL_BITS - 1;
const TABLE_SIZE = 2 ** (3 * CHANNEL_BITS);
const UNKNOWN = -1;

/** Up to this HSV value a pixel is black, whatever its saturation. */
const BLACK_VALUE = 0.1;

// tinycolor2 is too slow to call for every pixel on Hermes, so each quantized color is converted once.
const huePositions = new Float32Array(TABLE_SIZE);
const weights = new Float32Array(TABLE_SIZE).fill(UNKNOWN);

const clampToUnit = (value) => Math.min(1, Math.max(0, value));

/** Returns 1 at `centerHue`, falling to 0 at `halfWidth` degrees to either side. */
const getCloseness = (hue, centerHue, halfWidth) =>
  clampToUnit(1 - Math.abs(hue - centerHue) / halfWidth);

/**
 * Returns the `hue` that a color is seen as and the `weight` with which it counts: its saturation,
 * reduced for a dark color. Orange and yellow fade first, because they turn brown. A greenish
 * yellow that is not bright is seen as green, so its hue moves there by up to 25°.
 */
export function getPerceivedHue(color) {
  const { h: hue, s: saturation, v: value } = tinycolor(color).toHsv();
  const warmth = getCloseness(hue, 40, 35);
  const fullValue = 0.55 + 0.4 * warmth;
  const visibility = clampToUnit((value - BLACK_VALUE) / (fullValue - BLACK_VALUE)) ** (1 + warmth);
  const oliveShift = 25 * getCloseness(hue, 68, 22) * clampToUnit(4 * (1 - value));
  return { hue: hue + oliveShift, weight: saturation * visibility };
}

function fillTableEntry(key) {
  const toChannel = (shift) => Math.round((((key >> shift) & MAX_LEVEL) * 255) / MAX_LEVEL);
  const color = { r: toChannel(2 * CHANNEL_BITS), g: toChannel(CHANNEL_BITS), b: toChannel(0) };
  const { hue, weight } = getPerceivedHue(color);
  huePositions[key] = (hue / 360) * HUE_BIN_COUNT;
  weights[key] = weight;
}

/**
 * Returns the hue histogram of RGBA `pixels`. Each pixel's weight is split between its two
 * nearest bins and divided by the pixel count, so a gray image is near zero.
 */
export function computeColorVector(pixels) {
  const sums = new Float64Array(HUE_BIN_COUNT);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const key =
      ((pixels[offset] >> DROPPED_BITS) << (2 * CHANNEL_BITS)) |
      ((pixels[offset + 1] >> DROPPED_BITS) << CHANNEL_BITS) |
      (pixels[offset + 2] >> DROPPED_BITS);
    if (weights[key] === UNKNOWN) {
      fillTableEntry(key);
    }
    const weight = weights[key];
    const huePosition = huePositions[key];
    const lowerBin = huePosition | 0;
    const upperWeight = weight * (huePosition - lowerBin);
    sums[lowerBin] += weight - upperWeight;
    sums[(lowerBin + 1) % HUE_BIN_COUNT] += upperWeight;
  }
  const pixelCount = pixels.length / 4;
  return Float32Array.from(sums, (sum) => sum / pixelCount);
}
