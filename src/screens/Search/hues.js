import { HUE_NAMES } from '@/algorithms/hues';

const OTHER_SWATCH_COLORS = {
  brown: 'hsl(28, 55%, 32%)',
  black: 'black',
  white: 'white',
  gray: 'gray',
  monochrome: 'gray',
};

/** `colorName` is a hue or another color of a prompt. */
export function getSwatchColor(colorName) {
  const hueDegrees = (360 * HUE_NAMES.indexOf(colorName)) / HUE_NAMES.length;
  return OTHER_SWATCH_COLORS[colorName] ?? `hsl(${hueDegrees}, 80%, 52%)`;
}
