import { useTranslation } from 'react-i18next';
import { getChoices, getFilterType, isRangeField } from '@/services/search/filterRows';
import { useFormatters } from '@/translations/useFormatters';

/** "A tag is not X" would suggest that one other tag is enough. */
const LIST_FIELDS = ['keyword', 'tag', 'people'];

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

/**
 * Puts filters into words: `formatChip(filter)` briefly, `formatTitle(filter)` as the title of its
 * results, and `formatSentence(groups)` in full.
 */
export function useFilterText() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();

  function formatChoice(field, choice) {
    return t(field === 'kind' ? `search:kinds.${choice}` : `search:filters.ratings.${choice}`);
  }

  function formatBound(filter, boundName) {
    const bound = filter[boundName];
    if (bound === null) {
      return null;
    }
    switch (getFilterType(filter.field)) {
      case 'day':
        return formatDate(bound, 'day');
      case 'megabytes':
        return t('common:byteUnits.megabyte', { value: formatNumber(bound, 2) });
      default: {
        const typedText = filter.typedBounds[boundName];
        return /^[\d.,]+$/.test(typedText) ? formatNumber(bound, 2) : typedText;
      }
    }
  }

  const formatBounds = (filter) => ({
    minimum: formatBound(filter, 'minimum'),
    maximum: formatBound(filter, 'maximum'),
  });

  function formatValue(filter) {
    if (isRangeField(filter.field)) {
      return t(`search:filters.ranges.${getRangeKind(filter)}`, formatBounds(filter));
    }
    return getChoices(filter.field) ? formatChoice(filter.field, filter.text) : filter.text;
  }

  function formatChip(filter) {
    return t(filter.isNegated ? 'search:filters.negatedChip' : 'search:filters.chip', {
      field: t(`search:filters.fields.${filter.field}`),
      value: formatValue(filter),
    });
  }

  function formatTitle(filter) {
    const isSelfExplanatory = !isRangeField(filter.field) || isDayField(filter.field);
    return isSelfExplanatory && !filter.isNegated ? formatValue(filter) : formatChip(filter);
  }

  function formatClause(filter) {
    const { field, isNegated } = filter;
    const subject = t(`search:filters.subjects.${field}`);
    const polarity = isNegated ? 'negated' : 'plain';
    if (isRangeField(field)) {
      const key = `${isDayField(field) ? 'date' : 'number'}.${getRangeKind(filter)}`;
      return t(`search:filters.clauses.${polarity}.${key}`, { subject, ...formatBounds(filter) });
    }
    const values = { subject, text: formatValue(filter) };
    if (isNegated && LIST_FIELDS.includes(field)) {
      return t(`search:filters.clauses.absent.${field}`, values);
    }
    const kind = filter.isExact || getChoices(field) ? 'equals' : 'contains';
    return t(`search:filters.clauses.${polarity}.text.${kind}`, values);
  }

  function formatSentence(groups) {
    const clauses = groups
      .map((filters) => filters.map(formatClause).join(t('search:filters.andSeparator')))
      .join(t('search:filters.orSeparator'));
    return t('search:filters.sentence', { clauses });
  }

  return { formatChoice, formatChip, formatTitle, formatSentence };
}
