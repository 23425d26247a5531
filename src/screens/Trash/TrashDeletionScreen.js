import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import {
  ButtonBar,
  ButtonRow,
  ErrorState,
  LoadingState,
  Notice,
  ScreenHeader,
} from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { useAppStores } from '@/store/AppContext';
import { useTrashFilesQuery, useTrashQuery } from '@/store/queries/trashQueries';
import { useStyles } from './styles';
import { TrashTile, useColumnCount } from './TrashTile';
import { useDeletionTexts } from './useDeletionTexts';
import { useTrashActions } from './useTrashActions';

function FileGrid({ deletion, location, isAvailable, onPressFile }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const query = useTrashFilesQuery(deletion);
  const files = useMemo(() => query.data?.pages.flat(), [query.data]);

  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  const renderFile = ({ item: file }) => (
    <TrashTile
      file={file}
      isAvailable={isAvailable}
      style={{ width: `${100 / columnCount}%` }}
      onPress={() => onPressFile(file)}
    />
  );

  return (
    <FlatList
      key={columnCount}
      data={files}
      numColumns={columnCount}
      keyExtractor={(file) => file.path}
      renderItem={renderFile}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={
        <AppText variant="caption" color="secondaryText" style={styles.gridNote}>
          {t('trash:deletedFrom', { location })}
        </AppText>
      }
    />
  );
}

function DeletionContentsView({ deletion, onBack }) {
  const { t } = useTranslation();
  const isAvailable = useAppStores().sources.isAvailable(deletion.sourceId);
  const { title, sourceName, location, totals } = useDeletionTexts(deletion);
  const actions = useTrashActions();

  const footer = (
    <ButtonBar>
      {isAvailable ? (
        <ButtonRow>
          <Button
            size="small"
            variant="dangerOutline"
            title={t('operations:kinds.delete')}
            label={t('trash:method.permanent')}
            onPress={() => actions.purge(deletion)}
          />
          <Button
            size="small"
            variant="primary"
            title={t('trash:restoreAll')}
            onPress={() => actions.restore(deletion)}
          />
        </ButtonRow>
      ) : (
        <Notice
          icon="power-plug-off-outline"
          title={t('trash:connectToRestore', { name: sourceName })}
          hasOutline={false}
        />
      )}
    </ButtonBar>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={totals} onBack={onBack} />}
      footer={footer}
    >
      <FileGrid
        deletion={deletion}
        location={location}
        isAvailable={isAvailable}
        onPressFile={actions.openFile}
      />
    </ScreenLayout>
  );
}

const DeletionContents = observer(DeletionContentsView);

/** All files of the deletion `route.params`. It closes when the last of them has left the trash. */
export function TrashDeletionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { sourceId, deletionName } = route.params;
  const query = useTrashQuery();
  const deletion = query.data?.deletions.find(
    (other) => other.sourceId === sourceId && other.deletionName === deletionName,
  );
  const isGone = query.isSuccess && !deletion;

  useEffect(() => {
    if (isGone) {
      navigation.goBack();
    }
  }, [isGone, navigation]);

  if (deletion) {
    return <DeletionContents deletion={deletion} onBack={navigation.goBack} />;
  }
  return (
    <ScreenLayout header={<ScreenHeader title={t('trash:title')} onBack={navigation.goBack} />}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </ScreenLayout>
  );
}
