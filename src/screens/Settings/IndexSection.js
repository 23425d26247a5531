import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import { ButtonRow, ConfirmDialog, ListRow, Section } from '@/components/molecules';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useIndexSize } from '@/store/queries/sourceQueries';
import { useTrashSummaryText } from '@/store/queries/trashQueries';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

/** Returns `{ isPending, start }` for a task that runs once `dialogProps` were confirmed. */
function useConfirmedTask(task, dialogProps, successMessage) {
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => task(),
    onSuccess: () => showToast(successMessage),
    onError: showError,
  });

  async function start() {
    if (await showOverlay(ConfirmDialog, dialogProps)) {
      mutate();
    }
  }

  return { isPending, start };
}

function IndexSectionView() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { indexing, maintenance } = useAppServices();
  const { sources } = useAppStores();
  const { data: sizeBytes } = useIndexSize();

  const reindexing = useConfirmedTask(
    indexing.reindex,
    {
      title: t('settings:reindex.title'),
      message: t('settings:reindex.message'),
      confirmTitle: t('settings:reindex.action'),
    },
    t('settings:reindex.started'),
  );
  const clearing = useConfirmedTask(
    maintenance.clearIndex,
    {
      title: t('settings:clear.title'),
      message: t('settings:clear.message'),
      confirmTitle: t('settings:clear.action'),
      isDestructive: true,
    },
    t('settings:clear.finished'),
  );
  const trashSummary = useTrashSummaryText();
  const isDisabled = sources.sources.length === 0 || reindexing.isPending || clearing.isPending;

  return (
    <Section title={t('settings:sections.index')}>
      <ListRow
        title={t('common:fileCount', { count: sources.totalFileCount })}
        value={sizeBytes !== undefined && t('settings:indexSize', { size: formatBytes(sizeBytes) })}
      />
      <ListRow
        title={t('settings:unreadable')}
        value={formatNumber(sources.unreadableCount)}
        hasChevron
        onPress={() => navigation.push('UnreadableFiles')}
      />
      <ListRow
        title={t('settings:recentOperations')}
        hasChevron
        onPress={() => navigation.push('RecentOperations')}
      />
      <ListRow
        title={t('trash:title')}
        value={trashSummary}
        hasChevron
        onPress={() => navigation.push('Trash')}
      />
      <ButtonRow style={styles.indexButtons}>
        <Button
          size="small"
          title={t('settings:reindex.action')}
          isBusy={reindexing.isPending}
          isDisabled={isDisabled}
          onPress={reindexing.start}
        />
        <Button
          size="small"
          variant="dangerOutline"
          title={t('settings:clear.action')}
          isBusy={clearing.isPending}
          isDisabled={isDisabled}
          onPress={clearing.start}
        />
      </ButtonRow>
    </Section>
  );
}

export const IndexSection = observer(IndexSectionView);
