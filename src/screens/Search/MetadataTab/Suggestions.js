import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText, Chip } from '@/components/atoms';
import { EVENTS } from '@/core/events';
import { useAppServices } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';
import { useDebouncedValue } from './useDebouncedValue';

const COMMON_ASPECTS = ['3:2', '2:3', '4:3', '3:4', '1:1', '16:9'];

function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.suggestions}
      contentContainerStyle={styles.suggestionChips}
    >
      {children}
    </ScrollView>
  );
}

/** The most frequent values in `scope` that contain the row's text. */
export function IndexSuggestions({ scope, row, onSelect }) {
  const { t } = useTranslation();
  const { search } = useAppServices();
  const { formatError, formatNumber } = useFormatters();
  const request = { scope, field: row.field, text: useDebouncedValue(row.text) };
  const { data: suggestions = [], error } = useServiceQuery({
    queryKey: ['filterSuggestions', request],
    queryFn: () => search.getSuggestions(request),
    placeholderData: keepPreviousData,
    refetchOn: [EVENTS.sourceIndexed, EVENTS.tagsChanged],
  });

  if (error) {
    return <AppText color="dangerText">{formatError(error)}</AppText>;
  }
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map(({ text, fileCount }) => (
        <Chip
          key={text}
          title={`${text} · ${formatNumber(fileCount)}`}
          label={`${text}, ${t('common:fileCount', { count: fileCount })}`}
          onPress={() => onSelect(text)}
        />
      ))}
    </ChipRow>
  );
}

export function AspectSuggestions({ onSelect }) {
  return (
    <ChipRow>
      {COMMON_ASPECTS.map((ratio) => (
        <Chip key={ratio} title={ratio} onPress={() => onSelect(ratio)} />
      ))}
    </ChipRow>
  );
}
