import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from '@dev/testing/temporaryDirectory';
import { RESOURCES } from './languages';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const LANGUAGES = Object.keys(RESOURCES);

function flattenTexts(node, key) {
  if (typeof node === 'string') {
    return [[key, node]];
  }
  const separator = key.endsWith(':') ? '' : '.';
  return Object.entries(node).flatMap(([name, child]) =>
    flattenTexts(child, key + separator + name),
  );
}

function getTexts(language) {
  const namespaces = Object.entries(RESOURCES[language]);
  return new Map(namespaces.flatMap(([namespace, node]) => flattenTexts(node, `${namespace}:`)));
}

const toBaseKey = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const getBaseKeys = (language) =>
  [...new Set([...getTexts(language).keys()].map(toBaseKey))].sort();
const getErrorCode = (key) => key.match(/:errors\.([A-Z_]+)$/)?.[1];

function getPlaceholders(text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  // A singular may spell its count out.
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const sourceText = listFiles(SOURCE_DIRECTORY)
  .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'))
  .map((filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');

function findKeys(endPattern) {
  const namespaces = Object.keys(RESOURCES.en).join('|');
  const pattern = new RegExp(`['\`]((?:${namespaces}):[\\w.-]+)${endPattern}`, 'g');
  return [...sourceText.matchAll(pattern)].map(([, key]) => key);
}

const literalKeys = findKeys("'");
const keyPrefixes = findKeys('\\$\\{');
const englishKeys = getBaseKeys('en');

test.each(LANGUAGES)('%s has the keys of English', (language) => {
  expect(getBaseKeys(language)).toEqual(englishKeys);
});

test.each(LANGUAGES)('%s has each of its plural forms', (language) => {
  const texts = getTexts(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const pluralKeys = [...getTexts('en').keys()].filter((key) => key.endsWith('_other'));

  const expectedKeys = pluralKeys.flatMap((key) =>
    pluralCategories.map((category) => `${toBaseKey(key)}_${category}`),
  );

  expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
});

test.each(LANGUAGES)('%s has the placeholders of English', (language) => {
  const englishTexts = getTexts('en');

  const differingTexts = [...getTexts(language)].filter(([key, text]) => {
    const englishText = englishTexts.get(key) ?? englishTexts.get(`${toBaseKey(key)}_other`);
    return getPlaceholders(text).join() !== getPlaceholders(englishText).join();
  });

  expect(differingTexts).toEqual([]);
});

test('every key in the code has a text', () => {
  const missingKeys = [
    ...literalKeys.filter((key) => !englishKeys.includes(key)),
    ...keyPrefixes.filter((prefix) => !englishKeys.some((key) => key.startsWith(prefix))),
  ];

  expect(missingKeys).toEqual([]);
});

test('every text is used by the code', () => {
  const isUsed = (key) =>
    getErrorCode(key)
      ? new RegExp(`\\b${getErrorCode(key)}\\b`).test(sourceText)
      : literalKeys.includes(key) || keyPrefixes.some((prefix) => key.startsWith(prefix));

  expect(englishKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test('each error code has its text in one namespace', () => {
  const codes = englishKeys.map(getErrorCode).filter(Boolean);

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
