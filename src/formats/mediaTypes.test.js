import { getMediaType } from './mediaTypes';

test.each([
  ['a.JPG', 'image'],
  ['b.Jpeg', 'image'],
  ['c.TIF', 'image'],
  ['d.HEIF', 'image'],
  ['e.rw2', 'image'],
  ['f.MOV', 'video'],
  ['g.3gp', 'video'],
  ['a.jpg.xmp', null],
  ['jpg', null],
  ['a.constructor', null],
])('gives %s the media type %s', (fileName, mediaType) => {
  expect(getMediaType(fileName)).toBe(mediaType);
});
