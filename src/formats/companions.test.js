import {
  areCompanions,
  createSidecarIndex,
  getRenamedSidecarName,
  getSharedStem,
  isPair,
  isSidecarOf,
} from './companions';

test.each([
  ['IMG_1.CR2', 'img_1.jpg', true],
  ['IMG_1.MOV', 'IMG_1.HEIC', true],
  ['IMG_1.CR2', 'IMG_2.JPG', false],
  ['a.jpg', 'a.png', false],
  ['a.nef', 'a.dng', false],
  ['a.nef', 'a.xmp', false],
])('areCompanions(%s, %s) is %s', (name, otherName, expected) => {
  expect(areCompanions(name, otherName)).toBe(expected);
});

test.each([
  ['a.XMP', 'A.nef', true],
  ['a.jpg.xmp', 'a.jpg', true],
  ['a.jpg.xmp', 'a.nef', false],
  ['IMG_1.AAE', 'IMG_1.HEIC', true],
  ['a.xmp', 'a.txt', false],
])('isSidecarOf(%s, %s) is %s', (sidecarName, fileName, expected) => {
  expect(isSidecarOf(sidecarName, fileName)).toBe(expected);
});

test('keeps the dots inside a shared stem', () => {
  const names = ['2024.05.nef', '2024.05.xmp', '2024.05.nef.xmp'];

  expect(names.map(getSharedStem)).toEqual(['2024.05', '2024.05', '2024.05']);
});

function findSidecarNames(fileName, names) {
  const index = createSidecarIndex();
  names.forEach(index.addName);
  return index.findSidecarNames(fileName);
}

const createStem = (length) => 'x'.repeat(length);

const TAKEOUT_CASES = [
  ['a.jpg', 'a.jpg.json'],
  ['a.JPG', 'a.jpg.supplemental-metadata.json'],
  ['a(1).jpg', 'a.jpg(1).json'],
  ['a(1).jpg', 'a(1).jpg.json'],
  ['a(12).jpg', 'a.jpg.supplemental-metadata(12).json'],
  [`${createStem(35)}.jpg`, `${createStem(35)}.jpg.supple.json`],
  [`${createStem(41)}.jpg`, `${createStem(41)}.jpg..json`],
  [`${createStem(43)}.jpg`, `${createStem(43)}.jp.json`],
  [`${createStem(47)}(1).jpg`, `${createStem(46)}(1).json`],
  ['a.jpg', 'a.supplemental-metadata.json'],
  ['a-edited.jpg', 'a.jpg.json'],
  ['a-edited(1).jpg', 'a.jpg(1).json'],
  ['a-modifie\u0301.jpg', 'a.jpg.json'],
  [`${createStem(43)}-edi.jpg`, `${createStem(43)}.jp.json`],
  ['a(1).MP4', 'a.HEIC.supplemental-metadata(1).json'],
];

describe('a Takeout sidecar', () => {
  test.each(TAKEOUT_CASES)('of %s is %s', (fileName, sidecarName) => {
    expect(findSidecarNames(fileName, [sidecarName])).toEqual([sidecarName]);
  });

  test.each([
    ['a(1).jpg', 'a.jpg.json'],
    ['a.jpg', 'a.jpg(1).json'],
    ['a.jpg', 'a.png.json'],
    ['a-ed.jpg', 'a.jpg.json'],
    ['metadata.jpg', 'metadata.json'],
  ])('of %s is not %s', (fileName, sidecarName) => {
    expect(findSidecarNames(fileName, [sidecarName])).toEqual([]);
  });

  test("of an edited copy hides the original's", () => {
    const names = ['a.jpg.json', 'a-edited.jpg.json'];

    expect(findSidecarNames('a-edited.jpg', names)).toEqual(['a-edited.jpg.json']);
  });

  test.each(TAKEOUT_CASES)('of %s, %s, is found after a rename', (fileName, sidecarName) => {
    const newNames = [1, 2].map((number) => `${createStem(60)} ${number}.jpg`);
    const names = newNames.map((name) => getRenamedSidecarName(sidecarName, fileName, name));

    expect(findSidecarNames(newNames[1], names)).toEqual([names[1]]);
  });
});

test('finds the sidecars of every kind, the most specific XMP first', () => {
  const names = ['a.xmp', 'a.nef.xmp', 'a.nef.json', 'a.jpg.xmp', 'a.jpg'];

  expect(findSidecarNames('a.nef', names)).toEqual(['a.nef.xmp', 'a.xmp', 'a.nef.json']);
});

test.each([
  ['a.xmp', 'b.xmp'],
  ['a.nef.pp3', 'b.nef.pp3'],
])('renames %s to %s with its owner', (sidecarName, newName) => {
  expect(getRenamedSidecarName(sidecarName, 'a.nef', 'b.nef')).toBe(newName);
});

describe('isPair', () => {
  const still = {
    name: 'a.jpg',
    camera: 'Apple iPhone 15',
    takenAt: '2021-08-28T23:30:00',
    takenAtSource: 'camera',
  };

  test.each([
    ['the same values', {}, true],
    ['no values', { camera: null, takenAt: null, takenAtSource: null }, true],
    ['an earlier start', { takenAt: '2021-08-28T23:29:58' }, true],
    ['a header in UTC', { takenAt: '2021-08-28T21:29:58', takenAtSource: 'videoHeader' }, true],
    ['an inferred date', { takenAt: '2001-01-01', takenAtSource: 'takeout' }, true],
    ['another hour', { takenAt: '2021-08-28T21:30:00' }, false],
    ['another camera', { camera: 'Apple iPhone 15 Pro' }, false],
    ['another stem', { name: 'b.mov' }, false],
  ])('for a video with %s', (_, values, expected) => {
    expect(isPair(still, { ...still, name: 'a.mov', ...values })).toBe(expected);
  });
});
