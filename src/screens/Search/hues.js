/** The bins of the color vector, in order, 30° apart. */
export const HUE_NAMES = [
  'red',
  'orange',
  'yellow',
  'lime',
  'green',
  'mint',
  'cyan',
  'azure',
  'blue',
  'violet',
  'magenta',
  'pink',
];

export function getHueColor(hueIndex) {
  return `hsl(${(360 * hueIndex) / HUE_NAMES.length}, 80%, 52%)`;
}
