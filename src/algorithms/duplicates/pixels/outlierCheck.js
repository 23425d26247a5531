// What the model of an encoder misses is spread over the picture. A changed digit is in one place.
// An excess is a result of measureExcess in blockExcess.js.

const REGIONS_PER_SIDE = 5;
/** A changed detail lies in fewer regions than this, so the region of this rank shows the noise. */
const REFERENCE_RANK = 4;
/**
 * The largest excess may be `outlierLevels` plus OUTLIER_FACTOR times that of the region of
 * REFERENCE_RANK. With over `referenceGrowth` in that region, the copy was made from another picture.
 */
const LUMA_LIMITS = { outlierLevels: 5, referenceGrowth: 5 };
const OUTLIER_FACTOR = 2;
/** Rounding and clipping between the steps of a program explain this much. */
const NEGLIGIBLE_EXCESS = 3;

const getReference = (excesses) => excesses.slice().sort().at(-REFERENCE_RANK);

/** Finds the places in which a JPEG of `width` × `height` differs from its supposed source. */
export function createOutlierCheck({ width, height }, limits = LUMA_LIMITS) {
  const growths = new Float64Array(REGIONS_PER_SIDE ** 2);
  const totals = new Float64Array(REGIONS_PER_SIDE ** 2);

  function getRegion({ x, y }) {
    const row = Math.floor((REGIONS_PER_SIDE * y) / height);
    return REGIONS_PER_SIDE * row + Math.floor((REGIONS_PER_SIDE * x) / width);
  }

  /** Returns whether `excess`, of the block at `position`, is large enough to be added. */
  function isNotable({ growth, total }, position) {
    const region = getRegion(position);
    return (
      growth > Math.max(NEGLIGIBLE_EXCESS, growths[region]) ||
      total > Math.max(NEGLIGIBLE_EXCESS, totals[region])
    );
  }

  function addBlock(excess, position) {
    const region = getRegion(position);
    growths[region] = Math.max(growths[region], excess.growth);
    totals[region] = Math.max(totals[region], excess.total);
  }

  function hasOutlier(excesses) {
    return Math.max(...excesses) > limits.outlierLevels + OUTLIER_FACTOR * getReference(excesses);
  }

  function hasOwnContent() {
    return (
      getReference(growths) > limits.referenceGrowth || hasOutlier(growths) || hasOutlier(totals)
    );
  }

  return { isNotable, addBlock, hasOwnContent };
}
