import { useTranslation } from 'react-i18next';
import { AppText, Icon, IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ListRow, Section } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';
import { useRecentPrompts } from '@/store/queries/searchQueries';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

export function RecentPrompts({ onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { search } = useAppServices();
  const { showError } = useToast();
  const { formatError } = useFormatters();
  const { data: prompts = [], error } = useRecentPrompts();

  if (prompts.length === 0 && !error) {
    return null;
  }
  return (
    <Section title={t('search:text.recentTitle')} style={styles.section}>
      {error && <AppText color="dangerText">{formatError(error)}</AppText>}
      {prompts.map((prompt) => (
        <ListRow
          key={prompt}
          title={prompt}
          leading={<Icon name="history" color="secondaryText" />}
          accessory={
            <IconButton
              icon="close"
              size={20}
              color="secondaryText"
              label={t('search:text.removeRecent', { prompt })}
              onPress={() => search.deletePrompt(prompt).catch(showError)}
            />
          }
          onPress={() => onSelect(prompt)}
        />
      ))}
    </Section>
  );
}
