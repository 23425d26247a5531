import { appendToken, createStemBuilder } from './namePattern';

test.each([
  ['<date>_<time>_<name>', '2019-07-14T18:22:41', '2019-07-14_18-22-41_IMG'],
  ['<date>_<time>_<name>', '1965-07', '1965-07_IMG'],
  ['<date>_<time>_<name>', null, 'IMG'],
  ['Trip <date> - <counter>', null, 'Trip - 03'],
  ['<date> <time>', null, 'IMG'],
  ['Trip', null, 'Trip 03'],
])('fills "%s" for a photo taken at %s', (pattern, takenAt, expectedStem) => {
  const getStem = createStemBuilder({ pattern }, 5);

  expect(getStem({ oldStem: 'IMG', takenAt, index: 2 })).toBe(expectedStem);
});

test('takes a token in an old name as text', () => {
  const getStem = createStemBuilder({ pattern: '<name>' }, 2);

  expect(getStem({ oldStem: '$& <date>', takenAt: '1965', index: 0 })).toBe('$& <date>');
});

test.each([
  ['', '<name>'],
  ['<date>', '<date>_<name>'],
  ['Trip ', 'Trip <name>'],
])('appends a token to "%s"', (pattern, expectedPattern) => {
  expect(appendToken(pattern, 'name')).toBe(expectedPattern);
});
