import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { isMarkable } from '@/services/duplicates/createOverrides';
import { useAppServices } from '@/store/AppContext';

/** The overrides of one group. None rejects. */
export function useMemberActions({ groupId, state, members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicates } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();

  const canKeep = (member) => state === 'open' && !member.isKept;
  const canToggleMark = (member) => state === 'open' && isMarkable(member);

  function keepFile({ rowId }) {
    return runWithProgress(t('duplicates:member.comparing'), (options) =>
      duplicates.keepFile(groupId, rowId, options),
    ).catch(showError);
  }

  function toggleMark({ rowId, isMarked }) {
    return duplicates.setMarked(groupId, rowId, !isMarked).catch(showError);
  }

  function setSkipped(isSkipped) {
    return duplicates.setSkipped(groupId, isSkipped).catch(showError);
  }

  async function openMemberMenu(member, { rowId, name, sourceId, directoryPath }) {
    const scope = { type: 'directory', sourceId, path: directoryPath, isRecursive: false };
    const items = [
      canKeep(member) && {
        icon: 'check-bold',
        title: t('duplicates:member.keep'),
        value: () => keepFile(member),
      },
      canToggleMark(member) && {
        icon: member.isMarked ? 'delete-off-outline' : 'delete-outline',
        title: member.isMarked ? t('duplicates:member.unmark') : t('duplicates:member.mark'),
        value: () => toggleMark(member),
      },
      members.length > 1 && {
        icon: 'compare',
        title: t('duplicates:compare.title'),
        value: () => navigation.navigate('DuplicateCompare', { groupId, rowId }),
      },
      {
        icon: 'folder-outline',
        title: t('duplicates:member.showInFolder'),
        value: () => navigation.push('Browser', { scope, revealRowId: rowId }),
      },
    ];
    const runAction = await showOverlay(MenuSheet, {
      title: name,
      titleVariant: 'fileHeading',
      items: items.filter(Boolean),
    });
    await runAction?.();
  }

  return { canKeep, canToggleMark, keepFile, toggleMark, setSkipped, openMemberMenu };
}
