import { isPartialDate } from '@/core/partialDates';

const YEAR = String.raw`(?:18|19|20)\d\d`;
const YEAR_PATTERN = new RegExp(`^${YEAR}$`);
const YEAR_RANGE_PATTERN = new RegExp(`^(${YEAR})(?: ?[-–—] ?| (?:to|bis|a|по) )(${YEAR})$`);
const DECADE_PATTERN = /^((?:18|19|20)\d)0(?:'?s|ern?|-?[ех])$/;
const YEAR_FIRST_PATTERN = new RegExp(String.raw`^(${YEAR})[-./](\d\d?)(?:[-./](\d\d?))?$`);
const YEAR_LAST_PATTERN = new RegExp(String.raw`^(?:(\d\d?)[-./])?(\d\d?)[-./](${YEAR})$`);

const joinDate = (numbers) =>
  numbers
    .filter(Boolean)
    .map((number) => number.padStart(2, '0'))
    .join('-');

/** Returns the dates that `text` can mean. Periods put the day first; "7/4/2019" has two readings. */
function listReadings(text) {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) {
    return [joinDate(yearFirstMatch.slice(1))];
  }
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!year) {
    return [];
  }
  const dayFirstDate = joinDate([year, second, first]);
  return text.includes('.') ? [dayFirstDate] : [dayFirstDate, joinDate([year, first, second])];
}

/** Returns the year or the range that `foldedText` gives in digits, as `{ type, value }`, or null. */
export function parseNumericDate(foldedText) {
  if (YEAR_PATTERN.test(foldedText)) {
    return { type: 'year', value: Number(foldedText) };
  }
  const years = YEAR_RANGE_PATTERN.exec(foldedText)?.slice(1).sort();
  if (years) {
    return { type: 'range', value: years };
  }
  const decade = DECADE_PATTERN.exec(foldedText)?.[1];
  if (decade) {
    return { type: 'range', value: [`${decade}0`, `${decade}9`] };
  }
  const dates = [...new Set(listReadings(foldedText).filter(isPartialDate))];
  return dates.length === 1 ? { type: 'range', value: [dates[0], dates[0]] } : null;
}
