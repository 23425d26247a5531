import { foldSearchText, LETTER_RANGES, listVariants } from '@/core/searchText';

const LETTER_PATTERN = new RegExp(`[${LETTER_RANGES}]`);

/** Stands for a space in a phrase, so that "ny trip" also matches "NY_trip". */
const WORD_SEPARATOR_GLOB = '[ _./-]';

/** Returns the GLOB for what is next to a word that starts or ends with `character`. */
function getBoundaryGlob(character) {
  if (/\d/.test(character)) {
    return '[^0-9]';
  }
  return LETTER_PATTERN.test(character) ? `[^${LETTER_RANGES}]` : '';
}

/** Each returns the GLOBs that must come before and after the folded `text`. */
const BOUNDARY_BUILDERS = {
  anywhere: () => ['', ''],
  wordStart: (text) => [getBoundaryGlob(text[0]), ''],
  wholeWord: (text) => [getBoundaryGlob(text[0]), getBoundaryGlob(text.at(-1))],
  wholeLine: () => ['\n', '\n'],
  wholeLevel: () => ['[\n/]', '[\n/]'],
};

function toCharacterGlob(character) {
  const variants = listVariants(character);
  const needsClass = variants.length > 0 || '*?['.includes(character);
  return needsClass ? `[${character}${variants.join('')}]` : character;
}

/**
 * Matches the SQL expression `valueSql`, which holds foldText() of lines of text, if it contains
 * `text` with any accents. `position` is a key of BOUNDARY_BUILDERS. The accents are in the
 * pattern and not in a second folded column, so no stored text has to be folded again.
 */
export function buildTextMatch(valueSql, text, position) {
  const foldedText = foldSearchText(text);
  const isPhrase = position === 'wordStart' || position === 'wholeWord';
  const [before, after] = BOUNDARY_BUILDERS[position](foldedText);
  const globs = Array.from(foldedText, (character) =>
    isPhrase && character === ' ' ? WORD_SEPARATOR_GLOB : toCharacterGlob(character),
  );
  const pattern = `*${before}${globs.join('')}${after}*`;
  const linesSql = `char(10) || ${valueSql} || char(10)`;
  // GLOB is slow. In a plain ASCII value, instr finds the first index at which it can match.
  const [firstWord] = foldedText.split(' ');
  const asciiMatch =
    position === 'anywhere'
      ? { sql: `instr(${valueSql}, ?) > 0`, parameters: [foldedText] }
      : {
          sql: `iif(instr(${valueSql}, ?) > 0, substr(${linesSql}, instr(${valueSql}, ?)) GLOB ?, 0)`,
          parameters: [firstWord, firstWord, pattern],
        };
  return {
    sql: `iif(length(${valueSql}) < octet_length(${valueSql}), ${linesSql} GLOB ?, ${asciiMatch.sql})`,
    parameters: [pattern, ...asciiMatch.parameters],
  };
}
