/**
 * The hue of each bin of the color vector, in order and 30° apart, with the weight that each bin
 * has in a search for it. Photos are not spread evenly over the bins: foliage is mostly lime and
 * skies are mostly azure, and a search for green or blue has to find them. A negative weight
 * demotes the photos that only reach into a bin from its neighbor.
 */
const BIN_WEIGHTS_BY_HUE = {
  red: { red: 1, orange: -0.2, pink: -0.2 },
  orange: { orange: 1, yellow: -0.2 },
  yellow: { yellow: 1, lime: -0.5 },
  lime: { lime: 1, yellow: 0.2, green: -0.2 },
  green: { green: 1, lime: 0.7, mint: 0.5 },
  mint: { mint: 1, green: 0.1, cyan: 0.25, azure: -0.25, red: -0.5, orange: -0.5 },
  cyan: { cyan: 1, azure: -0.2 },
  azure: { azure: 1, cyan: -0.1 },
  blue: { blue: 1, azure: 0.35, red: -0.2 },
  violet: { violet: 1, magenta: 0.2 },
  magenta: { magenta: 1, pink: 0.1 },
  pink: { pink: 1, magenta: 0.3 },
};

export const HUE_NAMES = Object.keys(BIN_WEIGHTS_BY_HUE);

/** A photo whose score for a hue is below this does not show it. */
export const MIN_HUE_SCORE = 0.04;

/** A photo's score for a hue is the dot product of its color vector with these weights. */
export function getBinWeights(hueName) {
  return Float32Array.from(HUE_NAMES, (binName) => BIN_WEIGHTS_BY_HUE[hueName][binName] ?? 0);
}
