import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { buildHashList, compareAllPairs, toPairKeys } from '@dev/testing/buildHashList';
import { findHashMatches, findHashPairs } from './hammingJoin';
import { countBits } from './maskTable';

const OPTIONS = { seed: 1, numRuns: 150 };

// Variations of one hash, so that many pairs lie on either side of every threshold.
const hashList = fc
  .tuple(fc.integer(), fc.integer(), fc.array(fc.array(fc.nat(63)), { maxLength: 25, size: 'max' }))
  .map(([firstWord, secondWord, bitLists]) =>
    [firstWord, secondWord].map((word, wordIndex) =>
      Int32Array.from(bitLists, (bits) =>
        bits
          .filter((bit) => bit >> 5 === wordIndex)
          .reduce((flippedWord, bit) => flippedWord ^ (1 << bit), word),
      ),
    ),
  );

test('counts the set bits of any word', () => {
  fc.assert(
    fc.property(fc.integer(), (word) => {
      expect(countBits(word)).toBe((word >>> 0).toString(2).replaceAll('0', '').length);
    }),
    OPTIONS,
  );
});

test('finds the pairs that comparing all pairs finds, once each', () => {
  fc.assert(
    fc.property(hashList, fc.nat(13), (hashes, maxDistance) => {
      expect(toPairKeys(runToCompletion(findHashPairs(hashes, maxDistance)))).toEqual(
        toPairKeys(compareAllPairs(hashes, maxDistance)),
      );
    }),
    OPTIONS,
  );
});

test('finds the matches between two lists that comparing all pairs finds', () => {
  fc.assert(
    fc.property(hashList, fc.nat(13), (hashes, maxDistance) => {
      const pairs = compareAllPairs(hashes, maxDistance);
      const selfPairs = Array.from(hashes[0], (_, index) => [index, index]).flat();
      const queries = hashes.map((words) => words.slice());

      expect(toPairKeys(runToCompletion(findHashMatches(queries, hashes, maxDistance)))).toEqual(
        toPairKeys([...pairs, ...[...pairs].reverse(), ...selfPairs]),
      );
    }),
    OPTIONS,
  );
});

test.each([6, 12])('finds every pair within %i bits among clustered hashes', (maxDistance) => {
  const hashes = buildHashList({ hashCount: 2000, isClustered: true });

  const pairs = runToCompletion(findHashPairs(hashes, maxDistance));

  expect(pairs.length).toBeGreaterThan(1000);
  expect(toPairKeys(pairs)).toEqual(toPairKeys(compareAllPairs(hashes, maxDistance)));
});

test('refuses a distance that its masks do not cover', () => {
  const hashes = buildHashList({ hashCount: 2 });

  expect(() => runToCompletion(findHashPairs(hashes, 14))).toThrow(RangeError);
});
