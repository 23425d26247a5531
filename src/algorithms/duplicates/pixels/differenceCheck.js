import { BLOCK_LENGTH, BLOCK_SIZE, transformBlock } from './quantization';

/**
 * Returns `exceedsLimits(source, sourceStart, copy, start)`: whether the blocks of two planes differ
 * by over `limits[index]` in one of the coefficients at `indexes`. The DCT is linear, so this takes
 * one transform, and most blocks of a copy need no other. Blocks whose differences have at most
 * `minEnergy`, apart from their mean, exceed no limit.
 */
export function createDifferenceCheck({ indexes, limits, minEnergy = 0 }) {
  const differences = { values: new Float64Array(BLOCK_LENGTH), width: BLOCK_SIZE };
  const coefficients = new Float64Array(BLOCK_LENGTH);

  /** Fills `differences` and returns the sum of their squares, apart from their mean. */
  function subtractBlocks(source, sourceStart, copy, start) {
    const [sourceValues, copyValues, values] = [source.values, copy.values, differences.values];
    let sum = 0;
    let squareSum = 0;
    for (let row = 0, index = 0; row < BLOCK_SIZE; row += 1) {
      let sourceIndex = sourceStart + row * source.width;
      let copyIndex = start + row * copy.width;
      for (const end = index + BLOCK_SIZE; index < end; index += 1) {
        const difference = sourceValues[sourceIndex] - copyValues[copyIndex];
        values[index] = difference;
        sum += difference;
        squareSum += difference * difference;
        sourceIndex += 1;
        copyIndex += 1;
      }
    }
    return squareSum - (sum * sum) / BLOCK_LENGTH;
  }

  return function exceedsLimits(source, sourceStart, copy, start) {
    if (subtractBlocks(source, sourceStart, copy, start) <= minEnergy) {
      return false;
    }
    transformBlock(differences, 0, coefficients);
    for (let position = 0; position < indexes.length; position += 1) {
      const index = indexes[position];
      const coefficient = coefficients[index];
      const limit = limits[index];
      if (coefficient > limit || coefficient < -limit) {
        return true;
      }
    }
    return false;
  };
}
