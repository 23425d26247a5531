import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { Dialog, DialogChoices, ThumbnailRow } from '@/components/molecules';
import { getConflicts } from '@/services/fileOperations/planning/plans';
import { useFormatters } from '@/translations/useFormatters';

/** `copy` is a result of backups.planCopy. Closes with keepPaths, fileByDate or undefined. */
export function CopyMissingDialog({ copy, backupName, onClose }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { plan, fileCount, sizeBytes, rowIds, hasNewPhotos, repeatedCount } = copy;
  const conflictCount = getConflicts(plan).length;
  const notes = [
    repeatedCount > 0 && t('backup:copy.repeated', { number: repeatedCount }),
    conflictCount > 0 && t('backup:copy.conflicts', { number: conflictCount }),
  ].filter(Boolean);

  return (
    <Dialog title={t('backup:copy.title', { count: fileCount })} onDismiss={() => onClose()}>
      {rowIds.length > 0 && <ThumbnailRow rowIds={rowIds} />}
      <AppText>{t('backup:copy.message', { backupName, size: formatBytes(sizeBytes) })}</AppText>
      {notes.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {notes.join(' ')}
        </AppText>
      )}
      <DialogChoices>
        <Button
          variant="primary"
          title={t('backup:copy.keepPaths')}
          onPress={() => onClose('keepPaths')}
        />
        {hasNewPhotos && (
          <Button title={t('backup:copy.fileByDate')} onPress={() => onClose('fileByDate')} />
        )}
        <Button title={t('common:cancel')} onPress={() => onClose()} />
      </DialogChoices>
    </Dialog>
  );
}
