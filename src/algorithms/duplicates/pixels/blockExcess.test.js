import * as fc from 'fast-check';
import { createExcessMeter } from './blockExcess';
import { BLOCK_LENGTH, BLOCK_SIZE, restoreBlock, transformBlock } from './quantization';

const STEP = 16;
const TABLE = new Array(BLOCK_LENGTH).fill(STEP);

const buildLevels = (min, max) =>
  fc.array(fc.integer({ min, max }), { minLength: BLOCK_LENGTH, maxLength: BLOCK_LENGTH });
const toPlane = (levels) => ({ values: levels, width: BLOCK_SIZE });
const transformLevels = (levels) =>
  transformBlock(toPlane(levels), 0, new Float64Array(BLOCK_LENGTH));

/** Returns the gray `{ band, luma }` that a decoder makes of `coefficients`. */
function decodeBlock(coefficients) {
  const levels = Uint8ClampedArray.from(restoreBlock(coefficients));
  const pixels = Array.from(levels).flatMap((level) => [level, level, level, 255]);
  return { band: { pixels, width: BLOCK_SIZE }, luma: toPlane(levels) };
}

function encodeBlock(levels) {
  return decodeBlock(transformLevels(levels).map((value) => STEP * Math.round(value / STEP)));
}

const measureExcess = (levels, copy) => createExcessMeter(TABLE)(toPlane(levels), 0, copy, 0);

/** Returns the coefficients of a gray block with one horizontal wave. */
function buildWave(amplitude) {
  return Object.assign(new Float64Array(BLOCK_LENGTH), { 0: 128 * BLOCK_SIZE, 1: amplitude });
}

test('restoreBlock is the inverse of transformBlock', () => {
  fc.assert(
    fc.property(buildLevels(0, 255), (levels) => {
      const restoredLevels = restoreBlock(transformLevels(levels));

      expect(
        levels.filter((level, index) => Math.abs(level - restoredLevels[index]) > 1e-9),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('an encoded block has no excess', () => {
  fc.assert(
    fc.property(buildLevels(40, 215), (levels) => {
      expect(measureExcess(levels, encodeBlock(levels)).total).toBe(0);
    }),
    { seed: 1 },
  );
});

test('an encoded block has no excess when the decoder clips it', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(0, 255), { minLength: 64, maxLength: 64 }), (levels) => {
      expect(measureExcess(levels, encodeBlock(levels)).total).toBe(0);
    }),
    { seed: 1 },
  );
});

test('a coefficient that is stronger than in the source is growth', () => {
  const { growth } = measureExcess(restoreBlock(buildWave(STEP)), decodeBlock(buildWave(4 * STEP)));

  expect(growth).toBeGreaterThan(2 * STEP);
});

test('a coefficient that is weaker than in the source is excess without growth', () => {
  const excess = measureExcess(restoreBlock(buildWave(4 * STEP)), decodeBlock(buildWave(STEP)));

  expect(excess.total).toBeGreaterThan(2 * STEP);
  expect(excess.growth).toBe(0);
});
