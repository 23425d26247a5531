import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import {
  ButtonBar,
  EmptyState,
  ErrorState,
  LoadingState,
  ScreenHeader,
} from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { toFileId } from '@/core/fileIdentity';
import { countUnreadableItems } from '@/services/indexing/progress';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useFailedRowIdsQuery } from '@/store/queries/indexingQueries';
import { useStyles } from './styles';
import { UnreadableDirectoryRow, UnreadableFileRow } from './UnreadableRow';

// An item is the row id of a file or the location of a directory.
const isRowId = (item) => typeof item === 'number';
const getItemKey = (item) => (isRowId(item) ? String(item) : toFileId(item));
const renderItem = ({ item }) =>
  isRowId(item) ? <UnreadableFileRow rowId={item} /> : <UnreadableDirectoryRow {...item} />;

function UnreadableList({ sources }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const query = useFailedRowIdsQuery(sources.map((source) => source.id));

  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  const directories = sources.flatMap(({ id, unreadablePaths }) =>
    unreadablePaths.map((path) => ({ sourceId: id, path })),
  );
  return (
    <FlatList
      contentContainerStyle={styles.list}
      data={[...directories, ...query.data]}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={
        <AppText color="secondaryText" style={styles.introduction}>
          {t('sources:unreadable.introduction')}
        </AppText>
      }
    />
  );
}

function UnreadableFilesScreenView({ navigation, route }) {
  const { t } = useTranslation();
  const services = useAppServices();
  const stores = useAppStores();
  const { showError } = useToast();
  const [isRetrying, setIsRetrying] = useState(false);
  const sourceId = route.params?.sourceId;
  const sources = stores.sources.sources.filter(
    (source) => (sourceId ?? source.id) === source.id && countUnreadableItems(source) > 0,
  );
  const itemCount = sources.reduce((total, source) => total + countUnreadableItems(source), 0);

  async function retryFiles() {
    setIsRetrying(true);
    await Promise.all(
      sources.map((source) => services.indexing.retryFailedFiles(source.id).catch(showError)),
    );
    setIsRetrying(false);
  }

  const header = (
    <ScreenHeader
      title={t('sources:unreadable.title')}
      subtitle={stores.sources.getSource(sourceId)?.name ?? t('common:allSources')}
      onBack={navigation.goBack}
    />
  );
  if (isRetrying) {
    return (
      <ScreenLayout header={header}>
        <LoadingState title={t('sources:unreadable.retrying')} />
      </ScreenLayout>
    );
  }
  if (itemCount === 0) {
    return (
      <ScreenLayout header={header}>
        <EmptyState
          icon="image-check-outline"
          title={t('sources:unreadable.emptyTitle')}
          message={t('sources:unreadable.emptyMessage')}
        />
      </ScreenLayout>
    );
  }
  const footer = (
    <ButtonBar>
      <Button variant="primary" icon="refresh" title={t('common:retry')} onPress={retryFiles} />
    </ButtonBar>
  );
  return (
    <ScreenLayout header={header} footer={footer}>
      <UnreadableList sources={sources} />
    </ScreenLayout>
  );
}

export const UnreadableFilesScreen = observer(UnreadableFilesScreenView);
