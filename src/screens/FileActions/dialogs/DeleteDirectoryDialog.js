import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { ConfirmDialog } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { useFormatters } from '@/translations/useFormatters';

/** Confirms the delete of a directory with all its files, also those that the app does not show. */
export function DeleteDirectoryDialog({ plan, onClose }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { contents, directory, rowIds } = plan;
  const [{ isPermanent }] = plan.items;
  const hiddenCount = contents.fileCount - rowIds.length;

  return (
    <ConfirmDialog
      title={t('operations:deleteDirectory.title')}
      rowIds={rowIds}
      message={t('operations:deleteDirectory.contents', {
        name: getBaseName(directory.from.path),
        count: contents.fileCount,
        size: formatBytes(contents.sizeBytes),
      })}
      warning={isPermanent ? t('operations:deleteDirectory.permanent') : undefined}
      confirmTitle={t(`operations:delete.confirm.${isPermanent ? 'permanent' : 'trash'}`)}
      isDestructive
      onClose={onClose}
    >
      {hiddenCount > 0 && (
        <AppText variant="bodyStrong">
          {t('operations:deleteDirectory.hidden', { count: hiddenCount })}
        </AppText>
      )}
      {!isPermanent && <AppText>{t('operations:deleteDirectory.trash')}</AppText>}
    </ConfirmDialog>
  );
}
