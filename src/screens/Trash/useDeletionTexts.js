import { useTranslation } from 'react-i18next';
import { toWallClock } from '@/core/wallClock';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useFormatters } from '@/translations/useFormatters';

function getDayBeforeToday(dayCount) {
  const date = new Date();
  date.setDate(date.getDate() - dayCount);
  return toWallClock(date.getTime()).slice(0, 10);
}

/** The texts that name a deletion of trash.getDeletions. */
export function useDeletionTexts(deletion) {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const { formatLocation } = useOperationTexts();
  const { sourceId, deletionName, deletedAt, directoryPath, hasDuplicates } = deletion;

  function formatDay() {
    if (deletedAt.startsWith(getDayBeforeToday(0))) {
      return t('trash:today');
    }
    return deletedAt.startsWith(getDayBeforeToday(1))
      ? t('trash:yesterday')
      : formatDate(deletedAt, 'day');
  }

  const sourceName = formatLocation({ sourceId, path: '' });
  const count = deletion.fileCount;
  const countText = hasDuplicates
    ? t('trash:duplicateCount', { count })
    : t('common:fileCount', { count });

  return {
    title: deletedAt === null ? deletionName : formatDay(),
    sourceName,
    location: formatLocation({ sourceId, path: directoryPath }),
    totals: `${countText} · ${formatBytes(deletion.sizeBytes)}`,
  };
}
