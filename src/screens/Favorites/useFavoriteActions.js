import { useTranslation } from 'react-i18next';
import { useOverlays, useToast } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { SlotChooserSheet } from './SlotChooserSheet';

export function useFavoriteActions() {
  const { t } = useTranslation();
  const { favorites } = useAppServices();
  const stores = useAppStores();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();

  function confirmReplacement({ slot, name }) {
    return showOverlay(ConfirmDialog, {
      title: t('favorites:replace.title', { slot }),
      message: t('favorites:removalMessage', { name }),
      confirmTitle: t('favorites:replace.action'),
    });
  }

  async function chooseSlot(target) {
    const currentSlot = stores.favorites.findSlot(target);
    const choice = await showOverlay(SlotChooserSheet, { currentSlot });
    if (choice === 'clear') {
      await favorites.clearSlot(currentSlot);
      return;
    }
    if (!choice || choice.slot === currentSlot) {
      return;
    }
    if (!choice.favorite || (await confirmReplacement(choice.favorite))) {
      await favorites.assignSlot(choice.slot, target);
      showToast(t('favorites:assigned', { slot: choice.slot }));
    }
  }

  /** `target` is `{ targetType, sourceId, path }`. */
  return { assignFavorite: (target) => chooseSlot(target).catch(showError) };
}
