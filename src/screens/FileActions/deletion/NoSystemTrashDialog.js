import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { Dialog, ThumbnailRow } from '@/components/molecules';
import { useFormatters } from '@/translations/useFormatters';
import { CopyNotes } from './CopyNotes';
import { MethodButtons } from './MethodButtons';

/** Asks about the files that the system trash refused. Closes with trash, permanent or undefined. */
export function NoSystemTrashDialog({ summary, isDirectory, onClose }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();

  return (
    <Dialog title={t('trash:refused.title')} onDismiss={() => onClose()}>
      {summary.rowIds.length > 0 && <ThumbnailRow rowIds={summary.rowIds} />}
      <AppText>
        {isDirectory
          ? t('trash:refused.directory')
          : t('trash:refused.files', { count: summary.fileCount })}
      </AppText>
      {summary.fileCount > 0 && <CopyNotes summary={summary} />}
      <AppText variant="caption" color="secondaryText">
        {t('trash:method.choice', { size: formatBytes(summary.sizeBytes) })}
      </AppText>
      <MethodButtons permanentTitle={t('trash:method.permanent')} onChoose={onClose} />
    </Dialog>
  );
}
