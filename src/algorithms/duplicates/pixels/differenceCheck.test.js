import * as fc from 'fast-check';
import { createDifferenceCheck } from './differenceCheck';
import { extractBlock } from './planes';
import { BLOCK_LENGTH, BLOCK_SIZE, transformBlock } from './quantization';

const INDEXES = [1, 9, 18];
const LIMITS = Array.from({ length: BLOCK_LENGTH }, (_, index) => 10 + index);

const buildPlane = (width) =>
  fc
    .uint8Array({
      min: 100,
      max: 140,
      minLength: BLOCK_SIZE * width,
      maxLength: BLOCK_SIZE * width,
    })
    .map((values) => ({ values, width }));

function transformBlockAt(plane, start) {
  const block = { values: extractBlock(plane, start), width: BLOCK_SIZE };
  return transformBlock(block, 0, new Float64Array(BLOCK_LENGTH));
}

test('agrees with transforming both blocks', () => {
  const exceedsLimits = createDifferenceCheck({ indexes: INDEXES, limits: LIMITS });

  fc.assert(
    fc.property(buildPlane(11), buildPlane(13), (source, copy) => {
      const [first, second] = [transformBlockAt(source, 3), transformBlockAt(copy, 5)];

      expect(exceedsLimits(source, 3, copy, 5)).toBe(
        INDEXES.some((index) => Math.abs(first[index] - second[index]) > LIMITS[index]),
      );
    }),
    { seed: 1 },
  );
});
