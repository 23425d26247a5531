import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button } from '@/components/atoms';
import { EmptyState, ErrorState, LoadingState, Notice, ScreenHeader } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useTrashQuery, useTrashRefreshQuery } from '@/store/queries/trashQueries';
import { useFormatters } from '@/translations/useFormatters';
import { DeletionSection } from './DeletionSection';
import { useStyles } from './styles';
import { useTrashActions } from './useTrashActions';

function ListNotes({ failures, onRetry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { formatLocation } = useOperationTexts();

  return (
    <View style={styles.notes}>
      {failures.map(({ sourceId, error }) => (
        <Notice
          key={sourceId}
          title={t('trash:readFailed', { name: formatLocation({ sourceId, path: '' }) })}
          message={formatError(error)}
        >
          <Button size="small" title={t('common:retry')} onPress={() => onRetry()} />
        </Notice>
      ))}
      <AppText variant="caption" color="secondaryText">
        {t('trash:note')}
      </AppText>
    </View>
  );
}

function DeletionList({ query, actions, onOpen }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const refreshQuery = useTrashRefreshQuery();
  const failures = refreshQuery.data ?? [];
  const isEmpty = query.data?.deletions.length === 0;

  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending || (isEmpty && refreshQuery.isPending)) {
    return <LoadingState />;
  }
  if (isEmpty && failures.length > 0) {
    return <ErrorState error={failures[0].error} onRetry={refreshQuery.refetch} />;
  }
  if (isEmpty) {
    return (
      <EmptyState
        icon="delete-empty-outline"
        title={t('trash:emptyTitle')}
        message={t('trash:emptyMessage')}
      />
    );
  }
  const renderDeletion = ({ item: deletion }) => (
    <DeletionSection
      deletion={deletion}
      onOpen={() => onOpen(deletion)}
      onRestore={() => actions.restore(deletion)}
      onPressFile={actions.openFile}
    />
  );

  return (
    <FlatList
      data={query.data.deletions}
      keyExtractor={({ sourceId, deletionName }) => `${sourceId}/${deletionName}`}
      renderItem={renderDeletion}
      initialNumToRender={4}
      windowSize={5}
      ListHeaderComponent={<ListNotes failures={failures} onRetry={refreshQuery.refetch} />}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

export function TrashScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const query = useTrashQuery();
  const actions = useTrashActions();
  const { fileCount = 0, sizeBytes } = query.data ?? {};
  const openDeletion = ({ sourceId, deletionName }) =>
    navigation.push('TrashDeletion', { sourceId, deletionName });

  const header = (
    <ScreenHeader
      title={t('trash:title')}
      subtitle={
        fileCount > 0 && t('trash:summary', { count: fileCount, size: formatBytes(sizeBytes) })
      }
      onBack={navigation.goBack}
    >
      {fileCount > 0 && (
        <Button
          size="small"
          variant="dangerOutline"
          title={t('trash:empty')}
          label={t('trash:emptyLabel')}
          onPress={actions.emptyTrash}
        />
      )}
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header}>
      <DeletionList query={query} actions={actions} onOpen={openDeletion} />
    </ScreenLayout>
  );
}
