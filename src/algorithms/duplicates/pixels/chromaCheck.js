// An orange date stamp on gray differs from its background in the chroma alone. As in blockExcess.js,
// each coefficient of a copy lies within half a step of its source.

import { forEachBlock } from './blockGrid';
import { createOutlierCheck } from './outlierCheck';
import { BLOCK_LENGTH, BLOCK_SIZE, LEVEL_SHIFT, transformBlock } from './quantization';

/** Higher frequencies have steps that hide more than the pixels do. */
const MAX_FREQUENCY = 2;
/** Rounding moves all pixels of a flat block alike, which adds up in the first coefficient. */
const ROUNDING_ERRORS = { first: 12, other: 2 };
/** Resampling and clipping move the coefficients by up to this share of a block's distance from gray. */
const COLOR_SHARE = 0.04;
/** They are wider than those of the luma, because the downscaling of the chroma is not repeated. */
const OUTLIER_LIMITS = { outlierLevels: 9, referenceGrowth: 8 };

/** A copy with a mean tint of over `factor` times that of its source, plus `margin`, has its own color. */
const TINT_LIMIT = { factor: 3, margin: 2 };

/** A decoder that interpolates the chroma to full size weakens each frequency by this factor. */
const getInterpolationGain = (frequency) => (3 + Math.cos((Math.PI * frequency) / BLOCK_SIZE)) / 4;

function listComparedCoefficients(table) {
  const frequencies = Array.from({ length: MAX_FREQUENCY + 1 }, (_, frequency) => frequency);
  return frequencies.flatMap((row) =>
    frequencies.map((column) => {
      const index = row * BLOCK_SIZE + column;
      return {
        index,
        gain: getInterpolationGain(row) * getInterpolationGain(column),
        limit: table[index] / 2 + (index === 0 ? ROUNDING_ERRORS.first : ROUNDING_ERRORS.other),
      };
    }),
  );
}

const getTint = (coefficients) => Math.abs(coefficients[0] - LEVEL_SHIFT);

function measureDistanceFromGray(coefficients) {
  let energy = getTint(coefficients) ** 2;
  for (let index = 1; index < BLOCK_LENGTH; index += 1) {
    energy += coefficients[index] * coefficients[index];
  }
  return Math.sqrt(energy);
}

/**
 * Checks that the Cb and Cr planes of a JPEG of `width` × `height` follow from those of its supposed
 * source. Both are compared at half size, where a JPEG with finer chroma has smaller errors.
 */
export function createChromaCheck({ tables, gridLeft, gridTop }, { width, height }) {
  const comparedCoefficients = listComparedCoefficients(tables[1]);
  const grid = { gridLeft: gridLeft >> 1, gridTop: gridTop >> 1 };
  const outlierCheck = createOutlierCheck(
    { width: width >> 1, height: height >> 1 },
    OUTLIER_LIMITS,
  );
  const sourceCoefficients = new Float64Array(BLOCK_LENGTH);
  const coefficients = new Float64Array(BLOCK_LENGTH);
  let tintExcess = 0;

  function measureExcess(source, copy, start) {
    transformBlock(source, start, sourceCoefficients);
    transformBlock(copy, start, coefficients);
    tintExcess +=
      getTint(coefficients) - TINT_LIMIT.factor * getTint(sourceCoefficients) - TINT_LIMIT.margin;
    let energy = 0;
    for (const { index, gain, limit } of comparedCoefficients) {
      const distance = Math.min(
        Math.abs(coefficients[index] - sourceCoefficients[index]),
        Math.abs(coefficients[index] - gain * sourceCoefficients[index]),
      );
      energy += Math.max(0, distance - limit) ** 2;
    }
    return energy === 0
      ? 0
      : Math.max(0, Math.sqrt(energy) - COLOR_SHARE * measureDistanceFromGray(sourceCoefficients));
  }

  /** A computation that adds the same band of the source and the copy, each as `{ band, planes }`. */
  function* addBands(sourceSide, copySide) {
    for (const planeIndex of [1, 2]) {
      const [source, copy] = [sourceSide.planes[planeIndex], copySide.planes[planeIndex]];
      yield* forEachBlock({ ...copy, top: copySide.band.top >> 1 }, grid, (start, position) => {
        // A copy that lost its color is another picture too, so every direction counts as growth.
        const excess = measureExcess(source, copy, start);
        outlierCheck.addBlock({ growth: excess, total: excess }, position);
      });
    }
  }

  return { addBands, hasOwnContent: () => tintExcess > 0 || outlierCheck.hasOwnContent() };
}
