import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import {
  ConfirmDialog,
  ErrorState,
  ListRow,
  LoadingState,
  ScreenHeader,
} from '@/components/molecules';
import { ScrollBody, TabScreenLayout } from '@/components/templates';
import { useOpenViewer } from '@/screens/Viewer/useOpenViewer';
import { useAppServices } from '@/store/AppContext';
import { SlotGrid } from './SlotGrid';
import { useSlots } from './useSlots';

function getDirectoryScope({ sourceId, path }) {
  return path === ''
    ? { type: 'source', sourceId }
    : { type: 'directory', sourceId, path, isRecursive: true };
}

function FavoritesScreenView({ navigation }) {
  const { t } = useTranslation();
  const { favorites } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const openViewer = useOpenViewer();
  const { query, slots } = useSlots();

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
      navigation.push('Browser', { scope: getDirectoryScope(favorite) });
    } else {
      const rowIds = [favorite.coverFile.rowId];
      openViewer({ getRowIds: () => rowIds, initialRowId: rowIds[0] });
    }
  }

  return (
    <TabScreenLayout header={<ScreenHeader title={t('common:tabs.Favorites')} />}>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && (
        <ScrollBody>
          <SlotGrid slots={slots} onPress={openSlot} onLongPressFilled={confirmClearing} />
          <AppText color="secondaryText">{t('favorites:hint')}</AppText>
          <ListRow
            icon="tag-outline"
            title={t('tags:title')}
            hasChevron
            onPress={() => navigation.push('Tags')}
          />
        </ScrollBody>
      )}
    </TabScreenLayout>
  );
}

export const FavoritesScreen = observer(FavoritesScreenView);
