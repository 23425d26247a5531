import { getBinWeights, HUE_NAMES } from '@/algorithms/hues';
import { COLOR_BIN_COUNT } from '@/algorithms/similarity';

const GRAY_VECTOR_SQL = `zeroblob(${COLOR_BIN_COUNT * Float32Array.BYTES_PER_ELEMENT})`;
const SATURATION_SQL = `vec_distance_l1(color_vector, ${GRAY_VECTOR_SQL})`;

/** The luma of the mean color, from 0 to 1. */
const LIGHTNESS_SQL = `((0.299 * (placeholder_color >> 16) + 0.587 * ((placeholder_color >> 8) & 255)
  + 0.114 * (placeholder_color & 255)) / 255)`;

/**
 * Returns the expression for a file's score for a hue. sqlite-vec has no dot product, so it is the
 * cosine times both lengths. The cosine of a gray image is NULL.
 */
export function buildHueScore(hueName) {
  const weights = getBinWeights(hueName);
  return {
    sql: `coalesce((1 - vec_distance_cosine(color_vector, ?))
      * vec_distance_l2(color_vector, ${GRAY_VECTOR_SQL}) * ?, 0)`,
    parameters: [weights, Math.hypot(...weights)],
  };
}

function buildBrownScore() {
  const { sql, parameters } = buildHueScore('orange');
  return { sql: `iif(${LIGHTNESS_SQL} BETWEEN 0.2 AND 0.5, ${sql}, 0)`, parameters };
}

/** The colors that no bin holds. Each score is on the scale of MIN_HUE_SCORE. */
const NEUTRAL_SCORE_SQL = {
  black: `0.22 - ${LIGHTNESS_SQL}`,
  white: `${LIGHTNESS_SQL} - ${SATURATION_SQL} - 0.6`,
  gray: `0.1 - ${SATURATION_SQL} - 0.1 * abs(${LIGHTNESS_SQL} - 0.5)`,
  monochrome: `0.05 - ${SATURATION_SQL}`,
};

/** As buildHueScore, for any color of a prompt. It needs `files` joined with `file_features`. */
export function buildColorScore(colorName) {
  if (HUE_NAMES.includes(colorName)) {
    return buildHueScore(colorName);
  }
  return colorName === 'brown'
    ? buildBrownScore()
    : { sql: NEUTRAL_SCORE_SQL[colorName], parameters: [] };
}
