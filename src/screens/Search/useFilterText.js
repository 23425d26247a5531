import { useTranslation } from 'react-i18next';
import { getFilterType, isRangeField } from '@/services/search/filterRows';
import { useFormatters } from '@/translations/useFormatters';

const isDayField = (field) => getFilterType(field) === 'day';

function getRangeKind({ minimum, maximum }) {
  if (minimum === maximum) {
    return 'equals';
  }
  if (minimum === null) {
    return 'atMost';
  }
  return maximum === null ? 'atLeast' : 'between';
}

/** Puts filters into words: `formatChip(filter)` briefly, `formatSentence(groups)` in full. */
export function useFilterText() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();

  function formatBounds({ field, minimum, maximum }) {
    const formatBound = (bound) =>
      bound !== null && (isDayField(field) ? formatDate(bound, 'day') : formatNumber(bound, 2));
    return { minimum: formatBound(minimum), maximum: formatBound(maximum) };
  }

  function formatChip(filter) {
    const value = isRangeField(filter.field)
      ? t(`search:filters.ranges.${getRangeKind(filter)}`, formatBounds(filter))
      : filter.text;
    return t('search:filters.chip', { field: t(`search:filters.fields.${filter.field}`), value });
  }

  function formatClause(filter) {
    const subject = t(`search:filters.subjects.${filter.field}`);
    if (!isRangeField(filter.field)) {
      const kind = filter.isExact ? 'equals' : 'contains';
      return t(`search:filters.textClauses.${kind}`, { subject, text: filter.text });
    }
    const values = { subject, ...formatBounds(filter) };
    return isDayField(filter.field)
      ? t(`search:filters.dateClauses.${getRangeKind(filter)}`, values)
      : t(`search:filters.numberClauses.${getRangeKind(filter)}`, values);
  }

  function formatSentence(groups) {
    const clauses = groups
      .map((filters) => filters.map(formatClause).join(t('search:filters.andSeparator')))
      .join(t('search:filters.orSeparator'));
    return t('search:filters.sentence', { clauses });
  }

  return { formatChip, formatSentence };
}
