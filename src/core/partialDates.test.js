import { isPartialDate, shiftPartialDate } from './partialDates';

test.each(['1978', '1965-07', '2020-02-29', '2021-03-05T18:22:41'])('accepts %s', (text) => {
  expect(isPartialDate(text)).toBe(true);
});

test.each(['', '78', '1965-13', '2021-02-29', '2021-03-05T24:00:00', '2021-03-05T18:22', null])(
  'refuses %s',
  (text) => {
    expect(isPartialDate(text)).toBe(false);
  },
);

test.each([
  ['2021-01-01T00:30:00', { hours: -1 }, '2020-12-31T23:30:00'],
  ['2021-01-31T08:00:00', { months: 1 }, '2021-02-28T08:00:00'],
  ['2020-02-29', { years: 1 }, '2021-02-28'],
  ['1978', { hours: -1 }, '1978'],
  ['1965-07', { years: -1, days: 31 }, '1964-08'],
  ['1978', { years: 9000 }, null],
])('shifts %s by %j to %s', (text, amount, expected) => {
  expect(shiftPartialDate(text, amount)).toBe(expected);
});
