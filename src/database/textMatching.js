import { foldSearchText, LETTER_RANGES, listVariants } from '@/core/searchText';

const LETTER_PATTERN = new RegExp(`[${LETTER_RANGES}]`);

/** Stands for a space in a phrase, so that "ny trip" also matches "NY_trip". */
const WORD_SEPARATOR_GLOB = '[ _./-]';

/** The characters that a value can hold. A GLOB is faster the shorter its classes are. */
const ASCII_ALPHABET = { letterRanges: 'a-z', listVariants: () => [] };
const FULL_ALPHABET = { letterRanges: LETTER_RANGES, listVariants };

/** Returns the GLOB for what is next to a word that starts or ends with `character`. */
function getBoundaryGlob(character, { letterRanges }) {
  if (/\d/.test(character)) {
    return '[^0-9]';
  }
  return LETTER_PATTERN.test(character) ? `[^${letterRanges}]` : '';
}

/** Each returns the GLOBs that must come before and after the folded `text`. */
const BOUNDARY_BUILDERS = {
  anywhere: () => ['', ''],
  wordStart: (text, alphabet) => [getBoundaryGlob(text[0], alphabet), ''],
  wholeWord: (text, alphabet) =>
    [text[0], text.at(-1)].map((end) => getBoundaryGlob(end, alphabet)),
  wholeLine: () => ['\n', '\n'],
  wholeLevel: () => ['[\n/]', '[\n/]'],
};

function toCharacterGlob(character, alphabet) {
  const variants = alphabet.listVariants(character);
  const needsClass = variants.length > 0 || '*?['.includes(character);
  return needsClass ? `[${character}${variants.join('')}]` : character;
}

const isWordPosition = (position) => position === 'wordStart' || position === 'wholeWord';

function buildPattern(foldedText, position, alphabet) {
  const [before, after] = BOUNDARY_BUILDERS[position](foldedText, alphabet);
  const globs = Array.from(foldedText, (character) =>
    isWordPosition(position) && character === ' '
      ? WORD_SEPARATOR_GLOB
      : toCharacterGlob(character, alphabet),
  );
  return `*${before}${globs.join('')}${after}*`;
}

const toLinesSql = (valueSql) => `char(10) || ${valueSql} || char(10)`;

/**
 * A GLOB that starts with a literal is faster than instr, and one that starts with a class is far
 * slower. So boundaries are tested only from the first occurrence of the literal part.
 */
function buildAsciiMatch(valueSql, foldedText, position) {
  const literal = isWordPosition(position) ? foldedText.split(' ')[0] : foldedText;
  const literalPattern = buildPattern(literal, 'anywhere', ASCII_ALPHABET);
  if (position === 'anywhere') {
    return { sql: `${valueSql} GLOB ?`, parameters: [literalPattern] };
  }
  return {
    sql: `iif(${valueSql} GLOB ?, substr(${toLinesSql(valueSql)}, instr(${valueSql}, ?)) GLOB ?, 0)`,
    parameters: [literalPattern, literal, buildPattern(foldedText, position, ASCII_ALPHABET)],
  };
}

/**
 * Matches the SQL expression `valueSql`, which holds foldText() of lines of text, if it contains
 * `text` with any accents. `position` is a key of BOUNDARY_BUILDERS. The accents are in the
 * pattern and not in a second folded column, so no stored text has to be folded again.
 */
export function buildTextMatch(valueSql, text, position) {
  const foldedText = foldSearchText(text);
  const asciiMatch = buildAsciiMatch(valueSql, foldedText, position);
  return {
    sql: `iif(length(${valueSql}) < octet_length(${valueSql}),
      ${toLinesSql(valueSql)} GLOB ?, ${asciiMatch.sql})`,
    parameters: [buildPattern(foldedText, position, FULL_ALPHABET), ...asciiMatch.parameters],
  };
}
