import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { getBaseName, getParentPath } from '@/core/paths';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { NoteRow } from './NoteRow';
import { useRevealFile } from './useRevealFile';

const MAX_NAME_COUNT = 3;

/** The files that the search left out: those that a later search can compare, and broken ones. */
export function UncomparedFiles({ summary: { pendingCount, unreadableCount, unreadableFiles } }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { formatLocation } = useOperationTexts();
  const revealFile = useRevealFile();
  const names = unreadableFiles.slice(0, MAX_NAME_COUNT).map(({ path }) => getBaseName(path));
  const nameList = (unreadableCount > names.length ? [...names, '…'] : names).join(', ');

  async function showUnreadableFiles() {
    const file = await showOverlay(MenuSheet, {
      title: t('duplicates:review.unreadableTitle'),
      items: unreadableFiles.map((value) => ({
        value,
        icon: 'image-broken-variant',
        title: getBaseName(value.path),
        subtitle: formatLocation({ ...value, path: getParentPath(value.path) }),
      })),
    });
    if (file) {
      revealFile(file);
    }
  }

  return (
    <>
      {pendingCount > 0 && (
        <NoteRow
          icon="timer-sand"
          text={`${t('duplicates:review.uncompared', { count: pendingCount })} ${t('duplicates:review.uncomparedHint')}`}
        />
      )}
      {unreadableCount > 0 && (
        <NoteRow
          icon="image-broken-variant"
          text={t('duplicates:review.unreadable', { count: unreadableCount, nameList })}
          onPress={showUnreadableFiles}
        />
      )}
    </>
  );
}
