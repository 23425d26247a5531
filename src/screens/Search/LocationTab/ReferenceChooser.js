import { useInfiniteQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { EmptyState, ErrorState, FileTile, LoadingState } from '@/components/molecules';
import { EVENTS } from '@/core/events';
import { useLocationAccess } from '@/screens/Sources/useLocationAccess';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useRefetchOnEvents } from '@/store/useServiceQuery';
import { useStyles } from './styles';
import { useTileLayout } from './useTileLayout';

const PAGE_SIZE = 400;

/** The files of `scope` that have a location, as a grid to pick one from. */
function ReferenceChooserView({ scope, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { location } = useAppServices();
  const { sources } = useAppStores();
  const ensureLocationAccess = useLocationAccess();
  const { columnCount, tileSize } = useTileLayout();
  const query = useInfiniteQuery({
    queryKey: ['locatedFiles', scope],
    queryFn: ({ pageParam }) =>
      location.getLocatedRowIds(scope, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
  });
  const rowIds = [...new Set(query.data?.pages.flat())];
  // A first scan can take an hour. Once there are tiles, they stay still until it has finished.
  useRefetchOnEvents(
    query.refetch,
    rowIds.length === 0 ? [EVENTS.filesChanged, EVENTS.sourceIndexed] : [EVENTS.sourceIndexed],
  );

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
        title={t('location:noPlaces.title')}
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
