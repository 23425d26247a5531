import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { useOpenViewer, useOverlays, useToast } from '@/components/hooks';
import { ConfirmDialog, ErrorState, LoadingState, ScreenHeader } from '@/components/molecules';
import { ScrollBody, TabScreenLayout } from '@/components/templates';
import { useAppServices } from '@/store/AppContext';
import { usePhotoSets } from '@/store/queries/favoriteQueries';
import { RatedSets, TagSets } from './PhotoSets';
import { SlotGrid } from './SlotGrid';
import { useStyles } from './styles';
import { useSlots } from './useSlots';

function getDirectoryScope({ sourceId, path }) {
  return path === ''
    ? { type: 'source', sourceId }
    : { type: 'directory', sourceId, path, isRecursive: true };
}

function FavoritesScreenView({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { favorites } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const openViewer = useOpenViewer();
  const { query, slots } = useSlots();
  const setQuery = usePhotoSets({ isEnabled: useIsFocused() });
  const failedQuery = [query, setQuery].find(({ isError }) => isError);
  const openScope = (scope) => navigation.push('Browser', { scope });

  async function confirmClearing({ slot, favorite: { name, problem } }) {
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: t('favorites:clear.title', { slot }),
      message:
        problem === 'missing'
          ? t('favorites:missingMessage', { name })
          : t('favorites:removalMessage', { name }),
      confirmTitle: t('favorites:clear.action', { slot }),
    });
    if (isConfirmed) {
      await favorites.clearSlot(slot).catch(showError);
    }
  }

  function openSlot({ slot, favorite }) {
    if (!favorite) {
      showToast(t('favorites:hint'));
    } else if (favorite.problem === 'inTrash') {
      navigation.push('Trash');
    } else if (favorite.problem === 'missing') {
      confirmClearing({ slot, favorite });
    } else if (favorite.isMissing) {
      showToast(t('favorites:notIndexedMessage'));
    } else if (favorite.targetType === 'directory') {
      openScope(getDirectoryScope(favorite));
    } else {
      const rowIds = [favorite.coverFile.rowId];
      openViewer({ getRowIds: () => rowIds, initialRowId: rowIds[0] });
    }
  }

  return (
    <TabScreenLayout header={<ScreenHeader title={t('common:tabs.Favorites')} />}>
      {failedQuery && <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />}
      {!failedQuery && query.isPending && <LoadingState />}
      {!failedQuery && query.isSuccess && (
        <ScrollBody contentContainerStyle={styles.content}>
          {slots.every(({ favorite }) => favorite === null) && (
            <AppText color="secondaryText" style={styles.hint}>
              {t('favorites:hint')}
            </AppText>
          )}
          <SlotGrid slots={slots} onPress={openSlot} onLongPressFilled={confirmClearing} />
          {setQuery.isPending && <LoadingState />}
          {setQuery.isSuccess && (
            <>
              <TagSets
                tagCount={setQuery.data.tagCount}
                tagSets={setQuery.data.tagSets}
                onOpenScope={openScope}
                onOpenTags={() => navigation.push('Tags')}
              />
              <RatedSets ratedSets={setQuery.data.ratedSets} onOpenScope={openScope} />
            </>
          )}
        </ScrollBody>
      )}
    </TabScreenLayout>
  );
}

export const FavoritesScreen = observer(FavoritesScreenView);
