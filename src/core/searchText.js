// Search ignores accents and the style of quotes. foldText must not: it also decides whether two
// file names conflict and whether two tags are the same.

import { STRAIGHT_QUOTES_BY_VARIANT } from './quotes';
import { foldText } from './text';

/** Accented Latin letters, with those of Romanian and Vietnamese, and accented Greek letters. */
const ACCENTED_RANGES = [
  [0xe0, 0x17f],
  [0x1a1, 0x1b0],
  [0x219, 0x21b],
  [0x390, 0x3ce],
  [0x1ea1, 0x1ef9],
];

/** Unicode does not decompose the first four. "й" is a letter of its own, but "ё" is often typed "е". */
const OTHER_BASES = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ё: 'е', ...STRAIGHT_QUOTES_BY_VARIANT };

function buildBaseTable() {
  const table = new Map(Object.entries(OTHER_BASES));
  for (const [first, last] of ACCENTED_RANGES) {
    for (let codePoint = first; codePoint <= last; codePoint += 1) {
      const character = String.fromCodePoint(codePoint);
      const [base] = character.normalize('NFD');
      if (base !== character && character === character.toLowerCase()) {
        table.set(character, base);
      }
    }
  }
  return table;
}

const BASES_BY_VARIANT = buildBaseTable();

/** Returns foldText(text) without accents and with straight quotes. */
export function foldSearchText(text) {
  return foldText(text).replace(
    /[^ -~]/g,
    (character) => BASES_BY_VARIANT.get(character) ?? character,
  );
}

/** Returns the other characters of folded text that foldSearchText turns into `base`. */
export function listVariants(base) {
  return [...BASES_BY_VARIANT.keys()].filter((variant) => BASES_BY_VARIANT.get(variant) === base);
}

/** The letters of the scripts that put spaces between words, as the inside of a character class. */
export const LETTER_RANGES = 'a-zß-öø-ɏͰ-ԯḀ-ỿ';
