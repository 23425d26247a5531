import { splitFileName } from './paths';
import { createSortKey, foldText } from './text';

/** The letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS = { æ: 'ae', đ: 'd', ð: 'd', ħ: 'h', ł: 'l', ø: 'o', œ: 'oe', þ: 'th', ŧ: 't' };
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Sorts before every character of a name. */
const EXTENSION_SEPARATOR = '\u0001';

/** Returns a key whose byte order is natural order: "Øresund" beside "Oslo", "2" before "10". */
export function createTextSortKey(text) {
  return createSortKey(
    foldText(text).replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]),
  );
}

/** Compares stems first, so that "x.jpg" comes before "x (2).jpg" and "x-edit.jpg". */
export function createNameSortKey(fileName) {
  const { stem, extension } = splitFileName(fileName);
  return createTextSortKey(stem + EXTENSION_SEPARATOR + extension);
}

/** Returns `items` in the natural order of `getText(item)`. Equal keys are ordered by their text. */
export function sortByText(items, getText) {
  return items
    .map((item) => ({ item, key: `${createTextSortKey(getText(item))}\0${getText(item)}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ item }) => item);
}
