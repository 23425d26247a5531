import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { buildPicture, flipHashBits } from '@dev/testing/insertDuplicateFiles';
import { orientLuma } from '../perceptualHash';
import { groupPictures } from './groupPictures';
import { createPictureList } from './pictureList';
import { createPictureMatcher } from './pictureMatching';

function startGrouping(pictures, options) {
  const pictureList = createPictureList(pictures.length);
  pictures.forEach(pictureList.addPicture);
  return groupPictures(pictureList, options);
}

const group = (pictures, options) => runToCompletion(startGrouping(pictures, options));

function groupByAllPairs(pictures, level) {
  const groups = [];
  let remainingIndexes = pictures.map((_, index) => index);
  while (remainingIndexes.length > 0) {
    const [keptIndex, ...otherIndexes] = remainingIndexes;
    const matchPicture = createPictureMatcher(pictures[keptIndex], level);
    const matches = otherIndexes.filter((index) => matchPicture(pictures[index], false) !== null);
    groups.push([keptIndex, ...matches]);
    remainingIndexes = otherIndexes.filter((index) => !matches.includes(index));
  }
  return groups.filter((indexes) => indexes.length > 1);
}

/** Returns a mirrored copy: mirroring it again gives the hash and the luma of `picture`. */
function mirrorPicture(picture) {
  const orientedHashes = picture.orientedHashes.slice();
  orientedHashes.set(picture.orientedHashes.subarray(8, 16), 0);
  orientedHashes.set(picture.orientedHashes.subarray(0, 8), 8);
  return { orientedHashes, luma: orientLuma(picture.luma, 1) };
}

const sortIndexes = (groups) =>
  groups.map((indexes) => indexes.sort((left, right) => left - right));

test('groups as comparing all pairs does', () => {
  const picture = fc
    .tuple(fc.nat(1), fc.nat(1), fc.nat(12), fc.nat(8), fc.boolean())
    .map(([hashSeed, lumaSeed, start, length, isMirrored]) => {
      const base = { ...buildPicture(hashSeed), luma: buildPicture(lumaSeed).luma };
      const variant = flipHashBits(base, start, start + length);
      return isMirrored ? mirrorPicture(variant) : variant;
    });

  fc.assert(
    fc.property(
      fc.array(picture, { maxLength: 20, size: 'max' }),
      fc.constantFrom('near', 'loose'),
      (pictures, level) => {
        expect(sortIndexes(group(pictures, { level }))).toEqual(groupByAllPairs(pictures, level));
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  ['near', 6, [[0, 1]]],
  ['near', 7, []],
  ['loose', 12, [[0, 1]]],
  ['loose', 13, []],
])('at level %s, pHash distance %i gives groups %j', (level, distance, expectedGroups) => {
  const picture = buildPicture(1);

  expect(group([picture, flipHashBits(picture, 0, distance)], { level })).toEqual(expectedGroups);
});

test('matches a mirrored picture only at the Near threshold', () => {
  const picture = buildPicture(1);
  const copies = [6, 7].map((distance) => mirrorPicture(flipHashBits(picture, 0, distance)));

  expect(group([picture, ...copies], { level: 'loose' })).toEqual([[0, 1]]);
});

test('does not group equal hashes whose luma images are unrelated', () => {
  const picture = buildPicture(1);

  expect(group([picture, { ...picture, luma: buildPicture(2).luma }], { level: 'near' })).toEqual(
    [],
  );
});

test('groups unrelated hashes whose embeddings are similar', () => {
  const pictures = [1, 2, 3].map(buildPicture);

  expect(group(pictures, { level: 'loose', similarPairs: [2, 0] })).toEqual([[0, 2]]);
});

test.each([
  ['equal', buildPicture(1)],
  ['flat', { ...buildPicture(1), luma: new Uint8Array(256) }],
])('takes a linear number of steps for 2,000 %s pictures', (_, picture) => {
  const steps = [...startGrouping(Array(2000).fill(picture), { level: 'near' })];

  expect(steps.length).toBeLessThan(3 * 2000);
});
