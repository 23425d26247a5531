import { straightenQuotes } from '@/core/quotes';
import { foldSearchText } from '@/core/searchText';
import { parseNumericDate } from './numericDates';
import { FILLER_WORDS, MAX_NAME_WORD_COUNT, MEANINGS_BY_NAME } from './termNames';

/** A file's matches are the bits of one integer. */
const MAX_TERM_COUNT = 24;

/** A quoted phrase, or a word. */
const TOKEN_PATTERN = /"[^"]*"|[^\s,;，、。]+/g;

/** A leading period stays, because ".nef" is narrower than "nef". */
const OUTER_PUNCTUATION_PATTERN = /^['"(¡¿\s]+|['").:!?…\s]+$/g;

/** What stands between words, as in "cats & dogs". */
const CONNECTOR_PATTERN = /^[-–—&+/|]+$/;

const DAY_PATTERN = /^(0?[1-9]|[12]\d|3[01])(st|nd|rd|th)?$/;

/** A date has at most one part for each of these units. */
const UNITS_BY_TYPE = { year: 'year', month: 'month', season: 'month', day: 'day' };

function splitTokens(prompt) {
  return (straightenQuotes(prompt.normalize('NFC')).match(TOKEN_PATTERN) ?? [])
    .map((token) => ({
      text: token.replace(OUTER_PUNCTUATION_PATTERN, '').replace(/\s+/g, ' '),
      isQuoted: token.length > 1 && token.startsWith('"') && token.endsWith('"'),
    }))
    .filter(({ text }) => text !== '');
}

function findMeaning(foldedText) {
  return parseNumericDate(foldedText) ?? MEANINGS_BY_NAME.get(foldedText);
}

/** Returns the longest run of tokens from `start` that has a meaning, or else the one token. */
function readPart(tokens, start) {
  for (let tokenCount = MAX_NAME_WORD_COUNT; tokenCount > 0; tokenCount -= 1) {
    const run = tokens.slice(start, start + tokenCount);
    const text = run.map((token) => token.text).join(' ');
    const meaning = !run.some((token) => token.isQuoted) && findMeaning(foldSearchText(text));
    if (meaning) {
      return { part: { text, ...meaning }, tokenCount: run.length };
    }
  }
  const { text, isQuoted } = tokens[start];
  return { part: { text, type: isQuoted ? 'phrase' : 'word' }, tokenCount: 1 };
}

function readParts(tokens) {
  const parts = [];
  for (let start = 0; start < tokens.length;) {
    const { part, tokenCount } = readPart(tokens, start);
    parts.push(part);
    start += tokenCount;
  }
  return parts;
}

/** "LA" is an abbreviation and not the Spanish article, unless longer words are in capitals too. */
function isAbbreviation(text, prompt) {
  const isAllCapitals = prompt === prompt.toUpperCase() && /[A-Z]{4}/.test(prompt);
  return /^[A-Z]{2,}$/.test(text) && !isAllCapitals;
}

function isFiller({ text, type }, prompt) {
  const isFillerWord = FILLER_WORDS.has(foldSearchText(text)) && !isAbbreviation(text, prompt);
  return type === 'word' && (isFillerWord || CONNECTOR_PATTERN.test(text));
}

/** A number up to 31 is a day only beside a month, and "mar" (sea) a month only beside a year. */
function resolveAmbiguousPart(part, index, parts) {
  const { text, type } = part;
  const neighborTypes = [parts[index - 1]?.type, parts[index + 1]?.type];
  if (type === 'word' && neighborTypes.includes('month') && DAY_PATTERN.test(text)) {
    return { text, type: 'day', value: parseInt(text, 10) };
  }
  if (type === 'word' && neighborTypes.includes('year') && foldSearchText(text) === 'mar') {
    return { text, ...MEANINGS_BY_NAME.get('march') };
  }
  return part;
}

function continuesDate(group, part) {
  const unit = UNITS_BY_TYPE[part.type];
  const groupUnits = group.map(({ type }) => UNITS_BY_TYPE[type]);
  return unit !== undefined && groupUnits.every((other) => other !== undefined && other !== unit);
}

/** Joins the adjacent parts of a date, such as "summer 2019". Any other part stands alone. */
function groupParts(parts) {
  const groups = [];
  for (const part of parts) {
    if (groups.length > 0 && continuesDate(groups.at(-1), part)) {
      groups.at(-1).push(part);
    } else {
      groups.push([part]);
    }
  }
  return groups;
}

function toTerm(parts) {
  const text = parts.map((part) => part.text).join(' ');
  const { type } = parts[0];
  return { text, type: type in UNITS_BY_TYPE || type === 'range' ? 'date' : type, parts };
}

/**
 * Returns the distinct terms of `prompt`, without filler words unless it has nothing else. A term
 * is `{ text, type, parts }`, with the type word, phrase, date, color or kind. A file matches a
 * term if it matches each part, `{ text, type, value }`, by its text or by its value.
 */
export function parsePrompt(prompt) {
  const allParts = readParts(splitTokens(prompt));
  const otherParts = allParts.filter((part) => !isFiller(part, prompt));
  const parts = (otherParts.length > 0 ? otherParts : allParts).map(resolveAmbiguousPart);
  const terms = groupParts(parts).map(toTerm);
  const termsByText = new Map(terms.map((term) => [foldSearchText(term.text), term]));
  return [...termsByText.values()].slice(0, MAX_TERM_COUNT);
}

/** Returns the words of `prompt`, with its filler words, separated by single spaces. */
export function toPhrase(prompt) {
  return splitTokens(prompt)
    .map((token) => token.text)
    .join(' ');
}

/** Returns the filler words of `prompt` that can also be a name, as in "Al" or "Los Angeles". */
export function listShortFillerWords(prompt) {
  const words = readParts(splitTokens(prompt))
    .filter((part) => isFiller(part, prompt) && /^[a-z]{2,3}$/i.test(part.text))
    .map(({ text }) => text.toLowerCase());
  return [...new Set(words)];
}

/** Returns a prompt that has only `terms`. */
export function formatPrompt(terms) {
  return terms.map(({ text, type }) => (type === 'phrase' ? `"${text}"` : text)).join(' ');
}
