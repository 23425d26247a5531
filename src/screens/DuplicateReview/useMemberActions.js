import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { isMarkable } from '@/services/duplicates/createOverrides';
import { isKeepable } from '@/services/duplicates/keptFiles';
import { useAppServices } from '@/store/AppContext';
import { useRevealFile } from './useRevealFile';

/** The overrides of one group. None rejects. */
export function useMemberActions({ groupId, state, members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicates } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();
  const revealFile = useRevealFile();

  const canKeep = (member) => state === 'open' && !member.isKept && isKeepable(member, members);
  const canToggleMark = (member) => state === 'open' && isMarkable(member);
  const openCompare = ({ rowId }) => navigation.navigate('DuplicateCompare', { groupId, rowId });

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

  /** The `value` of an item is its action. Items that are false are left out. */
  async function openMenu({ path }, items) {
    const runAction = await showOverlay(MenuSheet, {
      title: getBaseName(path),
      titleVariant: 'fileHeading',
      items: items.filter(Boolean),
    });
    await runAction?.();
  }

  const buildCompareItem = (member) =>
    members.length > 1 && {
      icon: 'compare',
      title: t('duplicates:compare.title'),
      value: () => openCompare(member),
    };

  function openGroupMenu() {
    const isSkipped = state === 'skipped';
    return openMenu(members[0], [
      state !== 'stale' && {
        icon: isSkipped ? 'undo' : 'debug-step-over',
        title: isSkipped ? t('duplicates:group.include') : t('duplicates:group.skip'),
        value: () => setSkipped(!isSkipped),
      },
      buildCompareItem(members[1]),
    ]);
  }

  function openMemberMenu(member, directoryText) {
    return openMenu(member, [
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
      buildCompareItem(member),
      {
        icon: 'folder-outline',
        title: t('duplicates:member.showInFolder'),
        subtitle: directoryText,
        value: () => revealFile(member),
      },
    ]);
  }

  return {
    canKeep,
    canToggleMark,
    keepFile,
    toggleMark,
    setSkipped,
    openCompare,
    openGroupMenu,
    openMemberMenu,
  };
}
