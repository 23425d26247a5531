import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays, useToast } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { getBaseName, isPathWithin } from '@/core/paths';
import { useFavoriteActions } from '@/screens/Favorites/useFavoriteActions';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { buildLocationScope, getScopeLocation } from '@/services/browsing/scopes';
import { isMapSort } from '@/services/browsing/sorts';
import { useAppStores } from '@/store/AppContext';
import { DirectorySheet } from './DirectorySheet';

function isSameLocation(first, second) {
  return first?.sourceId === second?.sourceId && first?.path === second?.path;
}

/** Navigation between directories, and the menu of one. A location is `{ sourceId, path }`. */
export function useDirectoryActions(browser) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const { sources } = useAppStores();
  const fileActions = useFileActions();
  const favoriteActions = useFavoriteActions();

  /** A descendant is pushed. An ancestor is returned to if it is open, else it replaces this. */
  function openDirectory(location) {
    const params = { scope: buildLocationScope(location) };
    if (!browser.location || isPathWithin(location.path, browser.location.path)) {
      navigation.push('Browser', params);
      return;
    }
    const { routes } = navigation.getState();
    const routeIndex = routes.findLastIndex(
      (route) =>
        route.name === 'Browser' &&
        isSameLocation(route.params.scope && getScopeLocation(route.params.scope), location),
    );
    if (routeIndex === -1) {
      navigation.replace('Browser', params);
    } else {
      navigation.pop(routes.length - 1 - routeIndex);
    }
  }

  function setRecursive(isRecursive) {
    navigation.setParams({ scope: buildLocationScope(browser.location, { isRecursive }) });
  }

  async function deleteDirectory(location) {
    const isDeleted = (await fileActions.deleteDirectory(location)) === null;
    if (isDeleted && isSameLocation(location, browser.location)) {
      navigation.goBack();
    }
  }

  function buildCopyItem(location) {
    return {
      icon: 'content-copy',
      title: t('browser:actions.copy'),
      value: () => fileActions.copyDirectory(location),
    };
  }

  function buildSubdirectoryItems(location) {
    return [
      {
        icon: 'form-textbox',
        title: t('browser:actions.rename'),
        value: () => fileActions.renameDirectory(location),
      },
      {
        icon: 'folder-move-outline',
        title: t('browser:actions.move'),
        value: () => fileActions.moveDirectory(location),
      },
      buildCopyItem(location),
      {
        icon: 'trash-can-outline',
        title: t('browser:actions.delete'),
        isDanger: true,
        value: () => deleteDirectory(location),
      },
    ];
  }

  /** The root of a source is the directory that access was granted to, so it stays where it is. */
  async function showDirectoryMenu({ sourceId, path }) {
    const favoriteItem = {
      icon: 'bookmark-outline',
      title: t('browser:actions.favorite'),
      value: () => favoriteActions.assignFavorite({ targetType: 'directory', sourceId, path }),
    };
    const rescanItem = {
      icon: 'refresh',
      title: t('browser:actions.rescan'),
      value: () => sources.rescan(sourceId).catch(showError),
    };
    // A map has no chips, so its menu leads to the list.
    const listItem = {
      icon: 'file-tree',
      title: t('browser:directories.title'),
      value: showDirectoryList,
    };
    const hasListItem =
      isMapSort(browser.sort) && isSameLocation({ sourceId, path }, browser.location);
    const runAction = await showOverlay(MenuSheet, {
      title: getBaseName(path) || sources.getSource(sourceId)?.name,
      items: [
        ...(hasListItem ? [listItem] : []),
        favoriteItem,
        ...(path === ''
          ? [buildCopyItem({ sourceId, path }), rescanItem]
          : buildSubdirectoryItems({ sourceId, path })),
      ],
    });
    await runAction?.();
  }

  async function showDirectoryList() {
    const isRecursive = browser.scope.isRecursive !== false;
    const choice = await showOverlay(DirectorySheet, { location: browser.location, isRecursive });
    if (choice?.type === 'open') {
      openDirectory(choice.location);
    } else if (choice?.type === 'menu') {
      await showDirectoryMenu(choice.location);
    } else if (choice?.type === 'toggleRecursion') {
      setRecursive(!isRecursive);
    }
  }

  return { openDirectory, setRecursive, showDirectoryMenu, showDirectoryList };
}
