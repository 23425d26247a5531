import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText, Chip } from '@/components/atoms';
import { useFilterSuggestions } from '@/store/queries/searchQueries';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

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
  const { formatError, formatNumber } = useFormatters();
  const request = { scope, field: row.field, text: row.text };
  const { data: suggestions = [], error } = useFilterSuggestions(request);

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

export function PresetSuggestions({ presets, onSelect }) {
  return (
    <ChipRow>
      {presets.map((value) => (
        <Chip key={value} title={value} onPress={() => onSelect(value)} />
      ))}
    </ChipRow>
  );
}
