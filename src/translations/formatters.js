import { NAMESPACES } from './languages';

const BYTE_UNITS = ['byte', 'kilobyte', 'megabyte', 'gigabyte', 'terabyte'];

const DATE_STYLES = {
  month: { year: 'numeric', month: 'long' },
  shortMonth: { year: 'numeric', month: 'short' },
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  dayOfYear: { month: 'short', day: 'numeric' },
  fullDay: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  exactTime: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
};

const WALL_CLOCK_TEMPLATE = '0000-01-01T00:00:00';

/** Returns the options of a style without the parts that a date such as "1965-07" lacks. */
function selectKnownParts(wallClock, { year, month, ...options }) {
  if (wallClock.length === 'YYYY'.length) {
    return { year };
  }
  return wallClock.length === 'YYYY-MM'.length ? { year, month } : { year, month, ...options };
}

/** Formats seconds as "0:42" or "1:02:03". */
export function formatDuration(durationSec) {
  const totalSec = Math.round(durationSec);
  const padNumber = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padNumber(totalSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function createFormatters(locale, t) {
  // Constructing an Intl formatter is a slow platform call on Hermes.
  const numberFormats = {};
  const dateFormats = {};

  function formatNumber(value, maximumFractionDigits = 0) {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits,
    });
    // Intl formats a negative number that rounds to zero as "-0".
    const isZero = Math.abs(value) < 0.5 / 10 ** maximumFractionDigits;
    return numberFormats[maximumFractionDigits].format(isZero ? 0 : value);
  }

  /** Uses decimal units, as the phone's own file manager does. */
  function formatBytes(byteCount) {
    let value = byteCount;
    let unitIndex = 0;
    while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
      value /= 1000;
      unitIndex += 1;
    }
    const fractionDigitCount = unitIndex >= 2 && value < 100 ? 1 : 0;
    return t(`common:byteUnits.${BYTE_UNITS[unitIndex]}`, {
      value: formatNumber(value, fractionDigitCount),
    });
  }

  /** Formats wall-clock text, or a prefix of it such as "2026-07", in one of DATE_STYLES. */
  function formatDate(wallClock, styleName) {
    const formatKey = `${styleName}:${wallClock.length}`;
    dateFormats[formatKey] ??= new Intl.DateTimeFormat(locale, {
      ...selectKnownParts(wallClock, DATE_STYLES[styleName]),
      timeZone: 'UTC',
    });
    const date = new Date(`${wallClock}${WALL_CLOCK_TEMPLATE.slice(wallClock.length)}Z`);
    return dateFormats[formatKey].format(date);
  }

  /** Returns the text under `errors.<code>` of whichever namespace defines it. */
  function formatError({ code, details }) {
    return t([`errors.${code}`, 'errors.UNKNOWN'], { ...details, ns: NAMESPACES });
  }

  return { formatNumber, formatBytes, formatDate, formatDuration, formatError };
}
