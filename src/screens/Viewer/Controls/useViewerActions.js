import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { useFavoriteActions } from '@/screens/Favorites/useFavoriteActions';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { useShareFiles } from '@/screens/Sharing/useShareFiles';
import { useTagActions } from '@/screens/Tags/useTagActions';

/** The commands for the current `file`. Each pauses a video first, since it covers the Viewer. */
export function useViewerActions(session, file) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { renameFiles, moveFiles, copyFiles, deleteFiles } = useFileActions();
  const { editTags } = useTagActions();
  const { assignFavorite } = useFavoriteActions();
  const shareFiles = useShareFiles();
  const { rowId, sourceId, path } = file;

  async function showMenu() {
    const runAction = await showOverlay(MenuSheet, {
      title: t('viewer:menuTitle'),
      items: [
        { icon: 'tag-outline', title: t('viewer:tag'), value: editTags },
        { icon: 'pencil-outline', title: t('viewer:rename'), value: renameFiles },
        { icon: 'folder-move-outline', title: t('viewer:move'), value: moveFiles },
        { icon: 'content-copy', title: t('viewer:copy'), value: copyFiles },
      ],
    });
    await runAction?.([rowId]);
  }

  const withPause = (runAction) => () => {
    session.suspendPlayback();
    return runAction();
  };

  return {
    showMenu: withPause(showMenu),
    shareFile: withPause(() => shareFiles([rowId])),
    favoriteFile: withPause(() => assignFavorite({ targetType: 'file', sourceId, path })),
    deleteFile: withPause(() => deleteFiles([rowId])),
  };
}
