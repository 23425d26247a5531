// A partial date is wall-clock text that is cut to what is known: "1978", "1965-07", "2019-07-14"
// or "2021-03-05T18:22:41".

const PARTIAL_DATE_PATTERN = /^[1-9]\d{3}(-\d\d(-\d\d(T\d\d:\d\d:\d\d)?)?)?$/;

/** What completes a partial date to the middle of its period, by the length of the date. */
const MIDDLE_SUFFIXES = { 4: '-07-02T12:00:00', 7: '-15T12:00:00', 10: 'T12:00:00', 19: '' };

const toMiddleDate = (text) => new Date(`${text}${MIDDLE_SUFFIXES[text.length]}Z`);

/** Returns null for an invalid Date. */
const toText = (date, length) => date.toJSON()?.slice(0, length) ?? null;

/** Returns whether `text` is a partial date that the calendar has, from the year 1000 on. */
export function isPartialDate(text) {
  return (
    typeof text === 'string' &&
    PARTIAL_DATE_PATTERN.test(text) &&
    toText(toMiddleDate(text), text.length) === text
  );
}

/**
 * Returns `text` moved by an amount of signed integers, or null when either is no partial date.
 * The result is as precise as `text`, so "1978" stays when it is moved by an hour.
 */
export function shiftPartialDate(text, amount) {
  const { years = 0, months = 0, days = 0, hours = 0, minutes = 0, seconds = 0 } = amount;
  if (!isPartialDate(text)) {
    return null;
  }
  const date = toMiddleDate(text);
  const dayOfMonth = date.getUTCDate();
  // Day 0 is the last day of the month before, so January 31 plus a month is in February.
  date.setUTCMonth(date.getUTCMonth() + 12 * years + months + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()) + days);
  date.setUTCSeconds(date.getUTCSeconds() + 3600 * hours + 60 * minutes + seconds);
  const shiftedText = toText(date, text.length);
  return PARTIAL_DATE_PATTERN.test(shiftedText) ? shiftedText : null;
}
