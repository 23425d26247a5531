import { createInstance } from 'i18next';
import { createFormatters, formatDuration } from './formatters';
import { resolveLocale, RESOURCES } from './languages';

function getFormatters(locale) {
  const i18n = createInstance({ resources: RESOURCES, lng: locale, initAsync: false });
  i18n.init();
  return createFormatters(locale, i18n.t);
}

test.each([
  ['en-US', 999, '999\u00a0B'],
  ['en-US', 999_900, '1\u00a0MB'],
  ['en-US', 31_240_000, '31.2\u00a0MB'],
  ['de-DE', 1_900_000_000, '1,9\u00a0GB'],
])('in %s, %d bytes are %s', (locale, byteCount, expectedText) => {
  expect(getFormatters(locale).formatBytes(byteCount)).toBe(expectedText);
});

test.each([
  [42.4, '0:42'],
  [59.6, '1:00'],
  [3723, '1:02:03'],
])('%d seconds are %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test('formats wall-clock text without shifting it', () => {
  expect(getFormatters('en-GB').formatDate('2021-08-28T23:30:00', 'time')).toBe('23:30');
});

test('formats a month prefix', () => {
  expect(getFormatters('de-DE').formatDate('2026-07', 'month')).toBe('Juli 2026');
});

test('finds the text of an error code in any namespace', () => {
  const error = { code: 'INVALID_TAG', details: { maxLength: 60 } };

  expect(getFormatters('en').formatError(error)).toBe('A tag needs 1 to 60 characters.');
});

test('gives an error without a known code a general text', () => {
  expect(getFormatters('en').formatError(new Error())).toBe('Something went wrong. Try again.');
});

test.each([
  ['system', 'de-AT'],
  ['de', 'de-AT'],
  ['ru', 'ru'],
])('resolves the language %s to %s on a French and German phone', (language, expectedLocale) => {
  const deviceLocales = [
    { languageCode: 'fr', countryCode: 'FR' },
    { languageCode: 'de', countryCode: 'AT' },
  ];

  expect(resolveLocale(language, deviceLocales)).toBe(expectedLocale);
});
