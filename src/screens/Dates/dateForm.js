import { isPartialDate } from '@/core/partialDates';

export const DATE_PARTS = ['year', 'month', 'day', 'time'];
export const SHIFT_UNITS = ['years', 'days', 'hours', 'minutes'];

/** 18, 18:22, 18.22, 1822, 6:22 pm or 18:22:41. */
const TIME_PATTERN = /^(\d\d?)(?:[:., ]?(\d\d)(?:[:., ]?(\d\d))?)?\s*(?:([ap])\.?m?\.?)?$/i;

const padNumber = (text) => String(text).padStart(2, '0');

function parseTime(text) {
  const [, hour, minute = '00', second = '00', dayPeriod] = TIME_PATTERN.exec(text) ?? [];
  if (hour === undefined || (dayPeriod && Number(hour) > 12)) {
    return null;
  }
  const periodStartHour = dayPeriod?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = dayPeriod ? (Number(hour) % 12) + periodStartHour : hour;
  return `${padNumber(hourOfDay)}:${minute}:${second}`;
}

/** Returns the texts of the four fields for a partial date, or for '' to leave them empty. */
export function toDateFields(date) {
  const [year = '', month = '', day = ''] = date.split('T')[0].split('-');
  const time = (date.split('T')[1] ?? '').replace(/:00$/, '');
  return { year, month, day: day.replace(/^0/, ''), time };
}

/**
 * Returns `{ date }` for the texts of the fields, `{ invalidPart }` with the first of DATE_PARTS
 * that is wrong or is needed by a later one, or `{}` while all are empty.
 */
export function parseDateFields(fields) {
  const [year, month, day, time] = DATE_PARTS.map((part) => fields[part].trim());
  const givenCount = [year, month, day, time].findLastIndex((text) => text !== '') + 1;
  const suffixes = [year, `-${month}`, `-${padNumber(day)}`, `T${parseTime(time)}`];
  let date;
  for (const [index, suffix] of suffixes.slice(0, givenCount).entries()) {
    date = (date ?? '') + suffix;
    const isYearTooLong = index === 0 && date.length > 'YYYY'.length;
    if (isYearTooLong || !isPartialDate(date)) {
      return { invalidPart: DATE_PARTS[index] };
    }
  }
  return { date };
}

/** Returns `{ amount }` for shiftPartialDate, `{ invalidPart }`, or `{}` while it is zero. */
export function parseShiftFields({ direction, ...fields }) {
  const texts = SHIFT_UNITS.map((unit) => fields[unit].trim());
  if (texts.some((text) => !/^\d*$/.test(text))) {
    return { invalidPart: 'amount' };
  }
  const sign = direction === 'earlier' ? -1 : 1;
  const entries = SHIFT_UNITS.map((unit, index) => [unit, sign * Number(texts[index])]).filter(
    ([, value]) => value !== 0,
  );
  return entries.length > 0 ? { amount: Object.fromEntries(entries) } : {};
}
