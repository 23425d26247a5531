import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';
import { joinTexts } from './texts';
import { UncomparedFiles } from './UncomparedFiles';

/** `summary` is null after the index was cleared. */
export function NoGroupsState({ summary }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const isCleared = summary === null || summary.resolvedCount > 0;
  const sentences = isCleared
    ? [t('duplicates:cleared.message')]
    : [
        t('duplicates:noGroups.compared', { count: summary.comparedCount }),
        sources.sources.some(({ id }) => !summary.sourceIds.includes(id)) &&
          t('duplicates:noGroups.sourcesLeftOut'),
        summary.level !== 'loose' && t('duplicates:noGroups.tryLooser'),
      ];

  return (
    <>
      {summary?.uncomparedCount > 0 && (
        <View style={[styles.column, styles.notices, styles.listTop]}>
          <UncomparedFiles summary={summary} />
        </View>
      )}
      <EmptyState
        icon="check-bold"
        title={isCleared ? t('duplicates:cleared.title') : t('duplicates:noGroups.title')}
        message={joinTexts(sentences, ' ')}
      />
    </>
  );
}
