import { useTranslation } from 'react-i18next';
import { MONTHS_BY_SEASON } from '@/services/search/prompts/termNames';
import { useFormatters } from '@/translations/useFormatters';

/** Has a 29 February. */
const LEAP_YEAR = 2000;

/** Returns `formatTerm(term)`, which says in the app's language what a term was taken to mean. */
export function useFormatTerm() {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();

  function formatParts({ year, month, day }, monthStyle) {
    const options = {
      year: year && 'numeric',
      month: month && monthStyle,
      day: day && 'numeric',
      timeZone: 'UTC',
    };
    const time = Date.UTC(year ?? LEAP_YEAR, (month ?? 1) - 1, day ?? 1);
    return new Intl.DateTimeFormat(i18n.language, options).format(time);
  }

  /** A season is shown as its months, which differ between the hemispheres. */
  function formatSeason({ season, year }) {
    const months = MONTHS_BY_SEASON[season];
    const [first, last] = [months[0], months.at(-1)].map((month) =>
      formatParts({ month }, 'short'),
    );
    return [`${first}–${last}`, year].filter(Boolean).join(' ');
  }

  function formatDateTerm({ parts }) {
    const values = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
    if (values.range) {
      return [...new Set(values.range)].map((bound) => formatDate(bound, 'day')).join('–');
    }
    return values.season ? formatSeason(values) : formatParts(values, 'long');
  }

  return function formatTerm(term) {
    switch (term.type) {
      case 'date':
        return formatDateTerm(term);
      case 'color':
        return t(`search:hues.${term.parts[0].value}`);
      case 'kind':
        return t(`search:kinds.${term.parts[0].value}`);
      default:
        return term.text;
    }
  };
}
