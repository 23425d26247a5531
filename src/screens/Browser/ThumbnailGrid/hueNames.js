import tinycolor from 'tinycolor2';

const MAX_GRAY_SATURATION = 0.12;

/** Each name with the hue, in degrees, at which it ends. */
const HUE_RANGES = [
  ['red', 15],
  ['orange', 45],
  ['yellow', 70],
  ['green', 165],
  ['cyan', 195],
  ['blue', 255],
  ['purple', 290],
  ['pink', 345],
  ['red', Infinity],
];

/** `packedColor` is 0xRRGGBB. */
export function getHueName(packedColor) {
  const { h: hue, s: saturation } = tinycolor(packedColor.toString(16).padStart(6, '0')).toHsv();
  return saturation <= MAX_GRAY_SATURATION ? 'gray' : HUE_RANGES.find(([, end]) => hue < end)[0];
}
