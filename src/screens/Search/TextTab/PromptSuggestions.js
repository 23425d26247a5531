import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { usePromptSuggestions } from '@/store/queries/searchQueries';
import { useFormatters } from '@/translations/useFormatters';
import { EntryRow } from './EntryRow';

/** An empty `prompt` shows nothing, but has the vocabulary counted before the first keystroke. */
export function PromptSuggestions({ scope, prompt, canCount, onSelect }) {
  const { formatError } = useFormatters();
  const { data: suggestions = [], error } = usePromptSuggestions({ scope, prompt }, canCount);

  if (prompt === '') {
    return null;
  }
  if (error) {
    return <AppText color="dangerText">{formatError(error)}</AppText>;
  }
  return (
    suggestions.length > 0 && (
      <View>
        {suggestions.map((entry, index) => (
          <EntryRow key={index} entry={entry} onSelect={onSelect} />
        ))}
      </View>
    )
  );
}
