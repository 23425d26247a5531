import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { ConfirmDialog, MenuSheet } from '@/components/molecules';
import { useFavoriteActions } from '@/screens/Favorites/useFavoriteActions';
import { useSaveSidecars } from '@/screens/Sidecars/useSaveSidecars';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { RenameSourceDialog } from './RenameSourceDialog';
import { getMenuActionNames } from './sourceStates';
import { useRemoveSource } from './useRemoveSource';

const ACTION_ICONS = {
  rescan: 'refresh',
  retry: 'refresh',
  resume: 'play',
  index: 'play',
  pause: 'pause',
  locate: 'folder-search-outline',
  grant: 'folder-key-outline',
  confirmEmpty: 'folder-question-outline',
  showUnreadable: 'file-alert-outline',
  rename: 'pencil-outline',
  favorite: 'bookmark-outline',
  saveSidecars: 'content-save-outline',
  remove: 'folder-remove-outline',
};

/** Returns `runAction(actionName)` for the keys of ACTION_ICONS, and `openMenu()`. Neither rejects. */
export function useSourceActions(source) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileSystem, indexing, sources } = useAppServices();
  const stores = useAppStores();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();
  const { assignFavorite } = useFavoriteActions();
  const saveSidecars = useSaveSidecars();
  const removeSource = useRemoveSource(source);
  const { id: sourceId, name } = source;

  async function rescanSource() {
    const { accessErrorCode } = await stores.sources.rescan(sourceId);
    if (accessErrorCode !== null) {
      showError({ code: accessErrorCode });
    }
  }

  async function locateSource() {
    const accessToken = await fileSystem.pickDirectory();
    if (accessToken !== null) {
      await runWithProgress(t('sources:checking'), (options) =>
        sources.relocateSource(sourceId, accessToken, options),
      );
    }
  }

  async function confirmEmptySource() {
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: t('sources:confirmEmpty.title'),
      message: t('sources:confirmEmpty.message', { name, count: source.fileCount }),
      confirmTitle: t('sources:confirmEmpty.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      indexing.confirmEmptySource(sourceId);
    }
  }

  const actions = {
    rescan: rescanSource,
    retry: rescanSource,
    resume: rescanSource,
    index: rescanSource,
    pause: () => indexing.pauseSource(sourceId),
    locate: locateSource,
    grant: locateSource,
    confirmEmpty: confirmEmptySource,
    showUnreadable: async () => navigation.push('UnreadableFiles', { sourceId }),
    rename: () => showOverlay(RenameSourceDialog, { source }),
    favorite: () => assignFavorite({ targetType: 'directory', sourceId, path: '' }),
    saveSidecars: () => saveSidecars({ type: 'source', sourceId }),
    remove: removeSource,
  };

  const runAction = (actionName) => actions[actionName]().catch(showError);

  async function openMenu() {
    const actionName = await showOverlay(MenuSheet, {
      title: name,
      items: getMenuActionNames(source).map((value) => ({
        value,
        icon: ACTION_ICONS[value],
        title: t(`sources:actions.${value}`),
        isDanger: value === 'remove',
      })),
    });
    if (actionName !== undefined) {
      await runAction(actionName);
    }
  }

  return { runAction, openMenu };
}
