import { MONTHS_BY_SEASON } from './termNames';

/**
 * The shorter a word, the more other words contain it: "ny" must not match "sunny", while "urlaub"
 * has to match "Sommerurlaub". A word with a meaning is stricter, so "fall" is no "waterfall".
 */
function getPosition({ text, type }) {
  if (type === 'phrase' || text.length <= 2) {
    return 'wholeWord';
  }
  if (type === 'word') {
    return text.length === 3 && !/^\d+$/.test(text) ? 'wordStart' : 'anywhere';
  }
  return text.length === 3 || type === 'day' ? 'wholeWord' : 'wordStart';
}

/** The first group of each `pattern` is another form of the word, which matches at `position`. */
const WORD_FORMS = [
  // "boats" finds "boat", "beaches" finds "beach", and "flores" finds "flor".
  { pattern: /^(.{2,}[^s'])s$/i, position: 'wholeWord' },
  { pattern: /^(.{2,}(?:[sx]|[cs]h|or|ol))es$/i, position: 'wholeWord' },
  { pattern: /^(.{2,})'s$/i, position: 'wholeWord' },
  { pattern: /^[#@](.{2,})$/, position: 'wholeWord' },
  // Russian nouns change their ending: "в Москве" finds "Москва".
  { pattern: /^([а-яё]{4,}?)(?:[аеиоуыюя]|ой|ей|ом|ах|ях|ами|ями|ов)$/i, position: 'wordStart' },
];

function listSpellings(part) {
  const otherForms = (part.type === 'word' ? WORD_FORMS : [])
    .map(({ pattern, position }) => ({ text: pattern.exec(part.text)?.[1], position }))
    .filter(({ text }) => text !== undefined);
  return [{ text: part.text, position: getPosition(part) }, ...otherForms];
}

/** Two winters reach into a year, and "winter 2019" can mean either. */
function getYearRange(year, { parts }) {
  const isWinter = parts.some(({ type, value }) => type === 'season' && value === 'winter');
  return isWinter
    ? { minimum: `${year - 1}-12`, maximum: `${year + 1}-02` }
    : { minimum: String(year), maximum: String(year) };
}

const FACT_BUILDERS = {
  year: (year, term) => ({ type: 'dates', ...getYearRange(year, term) }),
  range: ([minimum, maximum]) => ({ type: 'dates', minimum, maximum }),
  month: (month) => ({ type: 'months', months: [month] }),
  season: (season) => ({ type: 'months', months: MONTHS_BY_SEASON[season] }),
  day: (day) => ({ type: 'day', day }),
  color: (colorName) => ({ type: 'color', colorName }),
  kind: (kind) => ({ type: 'kind', kind }),
};

/** Returns one `{ spellings, fact }` for each part of `term`. A plain word has no `fact`. */
export function buildCriteria(term) {
  return term.parts.map((part) => ({
    spellings: listSpellings(part),
    fact: FACT_BUILDERS[part.type]?.(part.value, term),
  }));
}
