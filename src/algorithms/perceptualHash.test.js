import * as fc from 'fast-check';
import { computeOrientedHashes, ORIENTATION_COUNT, orientLuma } from './perceptualHash';
import { createRandom } from './random';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };

const lumaImages = fc.integer().map((seed) => {
  const getRandom = createRandom(seed);
  return Uint8Array.from({ length: 32 * 32 }, () => getRandom() * 256);
});

const getHash = (hashes, index) => hashes.slice(index * 8, index * 8 + 8);

function computeNaiveBits(luma) {
  const getCosine = (frequency, position) =>
    Math.cos((Math.PI * frequency * (position + 0.5)) / 32);
  const coefficients = Array.from({ length: 64 }, (_, index) =>
    luma.reduce(
      (sum, value, pixel) =>
        sum + value * getCosine(index >> 3, pixel >> 5) * getCosine(index & 7, pixel & 31),
      0,
    ),
  );
  const sorted = [...coefficients].sort((left, right) => left - right);
  return coefficients.map((value) => Number(value > (sorted[31] + sorted[32]) / 2)).join('');
}

function toBits(hash) {
  return Array.from(hash, (byte) => byte.toString(2).padStart(8, '0')).join('');
}

test('equals the hash from the two-dimensional DCT formula', () => {
  fc.assert(
    fc.property(lumaImages, (luma) => {
      expect(toBits(getHash(computeOrientedHashes(luma), 0))).toBe(computeNaiveBits(luma));
    }),
    PROPERTY_OPTIONS,
  );
});

test('each oriented hash equals the hash of the image in that orientation', () => {
  fc.assert(
    fc.property(lumaImages, (luma) => {
      const hashes = computeOrientedHashes(luma);
      for (let index = 0; index < ORIENTATION_COUNT; index += 1) {
        const expectedHash = getHash(computeOrientedHashes(orientLuma(luma, index)), 0);
        expect(getHash(hashes, index)).toEqual(expectedHash);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('the orientations are the 8 distinct rotations and mirrorings', () => {
  const orientations = Array.from({ length: ORIENTATION_COUNT }, (_, index) =>
    orientLuma(Uint8Array.of(1, 2, 3, 4), index).join(''),
  );

  expect(orientations).toEqual(['1234', '2143', '3412', '4321', '1324', '2413', '3142', '4231']);
});

test('flat images of any brightness have one hash', () => {
  const [darkHashes, lightHashes] = [40, 201].map((value) =>
    computeOrientedHashes(new Uint8Array(32 * 32).fill(value)),
  );

  expect(darkHashes).toEqual(lightHashes);
});
