import { areCompanions, getSharedStem, isSidecarOf } from './companions';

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
