import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { joinPath } from '@/core/paths';
import { NO_RATING } from '@/core/ratings';
import { useDateActions } from '@/screens/Dates/useDateActions';
import { useFavoriteActions } from '@/screens/Favorites/useFavoriteActions';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { useRatingActions } from '@/screens/Ratings/useRatingActions';
import { useShareFiles } from '@/screens/Sharing/useShareFiles';
import { useTagActions } from '@/screens/Tags/useTagActions';
import { useAppStores } from '@/store/AppContext';
import { listPairFiles } from './listPairFiles';

/** Returns the favorite target of a photo: the file of its pair that has a `slot`, else the still. */
function findFavoriteTarget(favorites, file) {
  const targets = listPairFiles(file).map(({ name }) => {
    const location = { sourceId: file.sourceId, path: joinPath(file.directoryPath, name) };
    return { targetType: 'file', ...location, slot: favorites.findSlot(location) };
  });
  return targets.find(({ slot }) => slot !== null) ?? targets[0];
}

/**
 * The commands for the current `file` and the other files of its pair. Those that cover the Viewer
 * pause a video first. Call it from a MobX observer.
 */
export function useViewerActions(session, file) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showOverlay } = useOverlays();
  const { renameFiles, moveFiles, copyFiles, deleteFiles } = useFileActions();
  const { changeDate } = useDateActions();
  const { editTags } = useTagActions();
  const { assignFavorite } = useFavoriteActions();
  const { rateFile } = useRatingActions();
  const shareFiles = useShareFiles();
  const favoriteTarget = findFavoriteTarget(useAppStores().favorites, file);
  const rowIds = session.showsEachFile
    ? [file.rowId]
    : listPairFiles(file).map(({ rowId }) => rowId);

  /** `extraItems` come first. The `value` of an item is its command. */
  async function showMenu(extraItems) {
    const runAction = await showOverlay(MenuSheet, {
      title: t(rowIds.length > 1 ? 'viewer:pairMenuTitle' : 'viewer:menuTitle'),
      items: [
        ...extraItems,
        { icon: 'form-textbox', title: t('viewer:rename'), value: renameFiles },
        { icon: 'folder-move-outline', title: t('viewer:move'), value: moveFiles },
        { icon: 'content-copy', title: t('viewer:copy'), value: copyFiles },
        { icon: 'calendar-edit', title: t('dates:action'), value: changeDate },
      ],
    });
    await runAction?.(rowIds);
  }

  function compareWithNeighbor() {
    const { currentRowId, pageRowIds } = session;
    const otherRowIds = pageRowIds.filter((rowId) => rowId !== currentRowId);
    const neighborRowId = otherRowIds[pageRowIds.indexOf(currentRowId)] ?? otherRowIds.at(-1);
    navigation.navigate('PhotoCompare', { rowIds: [file.rowId, neighborRowId], otherRowIds });
  }

  /** The page turns at once, so that culling never waits, and back if the rating is not stored. */
  async function rateAndAdvance(rating) {
    const { currentRowId, index } = session;
    if (rating !== NO_RATING) {
      session.selectIndex(index + 1);
    }
    if (!(await rateFile(currentRowId, rating))) {
      session.selectFile(currentRowId);
    }
  }

  function withPause(runAction) {
    return (...parameters) => {
      session.suspendPlayback();
      return runAction(...parameters);
    };
  }

  return {
    favoriteSlot: favoriteTarget.slot,
    showMenu: withPause(showMenu),
    shareFile: withPause(() => shareFiles(rowIds)),
    tagFile: withPause(() => editTags(rowIds)),
    favoriteFile: withPause(() => assignFavorite(favoriteTarget)),
    deleteFile: withPause(() => deleteFiles(rowIds)),
    compareWithNeighbor,
    rateAndAdvance,
  };
}
