// A name pattern is text with tokens, such as "<date>_<name>". No file name may contain angle
// brackets, so a token is never mistaken for text.

export const TOKEN_NAMES = ['date', 'time', 'name', 'counter'];

const MIN_COUNTER_DIGIT_COUNT = 2;
const TOKEN_PATTERN = new RegExp(`<(${TOKEN_NAMES.join('|')})>`);
const LEADING_SEPARATOR_PATTERN = /^[\s_.-]+/;
const TRAILING_SEPARATOR_PATTERN = /[\s_.-]+$/;

export const isTokenIndex = (index) => index % 2 === 1;

/** Returns texts and token names in turns. The first and the last part are texts, often empty. */
export const splitPattern = (pattern) => pattern.split(TOKEN_PATTERN);

export function joinPattern(parts) {
  return parts.map((part, index) => (isTokenIndex(index) ? `<${part}>` : part)).join('');
}

export const hasAnyToken = (pattern) => TOKEN_PATTERN.test(pattern);

export const hasToken = (pattern, tokenName) => pattern.includes(`<${tokenName}>`);

export const usesCaptureTime = (pattern) => hasToken(pattern, 'date') || hasToken(pattern, 'time');

export function appendToken(pattern, tokenName) {
  const needsSeparator = pattern !== '' && !TRAILING_SEPARATOR_PATTERN.test(pattern);
  return `${pattern}${needsSeparator ? '_' : ''}<${tokenName}>`;
}

/** Returns `parts` without the token at `index` and without the separator on one side of it. */
export function removeToken(parts, index) {
  const [before, after] = [parts[index - 1], parts[index + 1]];
  const text = TRAILING_SEPARATOR_PATTERN.test(before)
    ? before.replace(TRAILING_SEPARATOR_PATTERN, '') + after
    : before + after.replace(LEADING_SEPARATOR_PATTERN, '');
  return [...parts.slice(0, index - 1), text, ...parts.slice(index + 2)];
}

/** Returns `pattern` with one letter for each token, so that its text can be checked as a name. */
export function toSampleStem(pattern) {
  return splitPattern(pattern)
    .map((part, index) => (isTokenIndex(index) ? 'x' : part))
    .join('');
}

/** A token without a value is left out with its separator. */
function fillParts(patternParts, values) {
  let parts = patternParts;
  for (let index = parts.length - 2; index > 0; index -= 2) {
    if (!values[parts[index]]) {
      parts = removeToken(parts, index);
    }
  }
  return parts.map((part, index) => (isTokenIndex(index) ? values[part] : part)).join('');
}

/**
 * Returns `getStem({ oldStem, takenAt, index })` for a batch of `groupCount` photos. Several photos
 * get a counter when `pattern` has no token. All counters have the width of the last one, so they
 * sort. A photo for which nothing of the pattern remains keeps its stem.
 */
export function createStemBuilder({ pattern, firstNumber = 1 }, groupCount) {
  const needsCounter = groupCount > 1 && !hasAnyToken(pattern);
  const parts = splitPattern(needsCounter ? `${pattern} <counter>` : pattern);
  const digitCount = Math.max(MIN_COUNTER_DIGIT_COUNT, `${firstNumber + groupCount - 1}`.length);

  return function getStem({ oldStem, takenAt, index }) {
    const [date, time] = takenAt?.split('T') ?? [];
    const counter = `${firstNumber + index}`.padStart(digitCount, '0');
    const values = { date, time: time?.replace(/:/g, '-'), name: oldStem, counter };
    return fillParts(parts, values).trim() || oldStem;
  };
}
