import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useOverlays, useToast } from '@/components/hooks';
import { ActionBar, MenuSheet } from '@/components/molecules';
import { useDateActions } from '@/screens/Dates/useDateActions';
import { useFavoriteActions } from '@/screens/Favorites/useFavoriteActions';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { useRatingActions } from '@/screens/Ratings/useRatingActions';
import { useSearchActions } from '@/screens/Search/useSearchActions';
import { useShareFiles } from '@/screens/Sharing/useShareFiles';
import { useSaveSidecars } from '@/screens/Sidecars/useSaveSidecars';
import { useTagActions } from '@/screens/Tags/useTagActions';
import { useAppServices } from '@/store/AppContext';

function SelectionBarView({ browser }) {
  const { selection } = browser;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const shareFiles = useShareFiles();
  const saveSidecars = useSaveSidecars();
  const tagActions = useTagActions();
  const fileActions = useFileActions();
  const ratingActions = useRatingActions();
  const dateActions = useDateActions();
  const favoriteActions = useFavoriteActions();
  const searchActions = useSearchActions();

  /** Calls `action` with the row ids of all files of the selected tiles. */
  function runAction(action) {
    return browser.getSelectedFileRowIds().then(action).catch(showError);
  }

  /** The selection stays when the user cancels, so that it need not be made again. */
  async function runFileAction(fileAction) {
    if (await runAction(fileAction)) {
      selection.stopSelecting();
    }
  }

  async function runSingleFileAction(singleFileAction) {
    const [file] = await files.getFiles(selection.getSelectedRowIds());
    selection.stopSelecting();
    if (file) {
      await singleFileAction(file);
    }
  }

  const assignFavorite = ({ sourceId, path }) =>
    favoriteActions.assignFavorite({ targetType: 'file', sourceId, path });

  async function showMoreActions() {
    const singleFileFields = selection.count > 1 && {
      isDisabled: true,
      subtitle: t('browser:actions.needsOneFile'),
    };
    const runChosenAction = await showOverlay(MenuSheet, {
      title: t('browser:selection.count', { count: selection.count }),
      items: [
        {
          icon: 'star-half-full',
          title: t('ratings:action'),
          value: () => runAction(ratingActions.rateFiles),
        },
        {
          icon: 'compare',
          title: t('ratings:compare.action'),
          value: () =>
            navigation.push('PhotoCompare', { rowIds: [...selection.getSelectedRowIds()] }),
          ...(selection.count !== 2 && {
            isDisabled: true,
            subtitle: t('browser:actions.needsTwoPhotos'),
          }),
        },
        {
          icon: 'form-textbox',
          title: t('browser:actions.rename'),
          value: () => runFileAction(fileActions.renameFiles),
        },
        {
          icon: 'calendar-edit',
          title: t('dates:action'),
          value: () => runAction(dateActions.changeDate),
        },
        {
          icon: 'content-save-outline',
          title: t('sidecars:action'),
          value: () => runAction((rowIds) => saveSidecars({ type: 'rows', rowIds })),
        },
        {
          icon: 'bookmark-outline',
          title: t('browser:actions.favorite'),
          value: () => runSingleFileAction(assignFavorite),
          ...singleFileFields,
        },
        {
          icon: 'image-search-outline',
          title: t('browser:actions.findSimilar'),
          value: () => runSingleFileAction(searchActions.findSimilar),
          ...singleFileFields,
        },
      ],
    });
    await runChosenAction?.();
  }

  const items = [
    {
      icon: 'share-variant',
      title: t('browser:shortActions.share'),
      onPress: () => runAction(shareFiles),
    },
    {
      icon: 'tag-outline',
      title: t('browser:actions.tag'),
      onPress: () => runAction(tagActions.editTags),
    },
    {
      icon: 'folder-move-outline',
      title: t('browser:shortActions.move'),
      onPress: () => runFileAction(fileActions.moveFiles),
    },
    {
      icon: 'content-copy',
      title: t('browser:shortActions.copy'),
      onPress: () => runFileAction(fileActions.copyFiles),
    },
    {
      icon: 'trash-can-outline',
      title: t('browser:actions.delete'),
      isDanger: true,
      onPress: () => runFileAction(fileActions.deleteFiles),
    },
    {
      icon: 'dots-horizontal',
      title: t('browser:actions.more'),
      onPress: () => showMoreActions().catch(showError),
    },
  ];

  return <ActionBar items={items.map((item) => ({ ...item, isDisabled: selection.isEmpty }))} />;
}

export const SelectionBar = observer(SelectionBarView);
