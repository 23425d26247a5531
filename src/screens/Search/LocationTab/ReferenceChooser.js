import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { EmptyState, ErrorState, FileTile, LoadingState } from '@/components/molecules';
import { useLocationAccess } from '@/screens/LocationAccess/useLocationAccess';
import { useAppStores } from '@/store/AppContext';
import { useLocatedFiles } from '@/store/queries/locationQueries';
import { useStyles } from './styles';
import { useTileLayout } from './useTileLayout';

/** The files of `scope` that have a location, as a grid to pick one from. */
function ReferenceChooserView({ scope, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const ensureLocationAccess = useLocationAccess();
  const { columnCount, tileSize } = useTileLayout();
  const { query, rowIds } = useLocatedFiles(scope);

  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (rowIds.length === 0) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={
          sources.hasLocationAccess ? t('location:noPlaces.title') : t('location:hidden.title')
        }
        message={
          sources.hasLocationAccess ? t('location:noPlaces.message') : t('location:noPlaces.hidden')
        }
      >
        {!sources.hasLocationAccess && (
          <Button
            variant="primary"
            title={t('location:noPlaces.allow')}
            onPress={() => ensureLocationAccess()}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <FlatList
      key={columnCount}
      data={rowIds}
      numColumns={columnCount}
      keyExtractor={String}
      windowSize={5}
      renderItem={({ item }) => <FileTile rowId={item} size={tileSize} onPress={onChoose} />}
      columnWrapperStyle={styles.chooserRow}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListHeaderComponent={
        <View style={styles.chooserHeader}>
          <AppText role="heading" variant="heading">
            {t('location:chooser.title')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('location:chooser.message')}
          </AppText>
        </View>
      }
    />
  );
}

export const ReferenceChooser = observer(ReferenceChooserView);
