import { useTranslation } from 'react-i18next';
import { useFormatLocation } from '@/screens/Duplicates/useFormatLocation';
import { useFormatters } from '@/translations/useFormatters';

const STATUS_VARIANTS = { kept: 'accent', marked: 'danger', unmarked: 'plain', changed: 'plain' };

function getStatus({ isChanged, isKept, isMarked }) {
  if (isChanged) {
    return 'changed';
  }
  if (isKept) {
    return 'kept';
  }
  return isMarked ? 'marked' : 'unmarked';
}

function getReason({ isProtected, reason }) {
  return isProtected ? 'protected' : (reason ?? 'user');
}

/** Returns `describeMember({ member, file, groupState })`: the texts that both screens show. */
export function useDescribeMember() {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const formatLocation = useFormatLocation();

  return function describeMember({ member, file, groupState }) {
    const status = getStatus(member);
    const hasReason = status === 'unmarked' && groupState === 'open';
    return {
      status: t(`duplicates:statuses.${status}`),
      statusVariant: STATUS_VARIANTS[status],
      dimensions: file.width ? `${file.width} × ${file.height}` : null,
      sizeAndFormat: `${formatBytes(file.sizeBytes)} · ${(file.format ?? file.ext).toUpperCase()}`,
      date: file.displayDate ? formatDate(file.displayDate, 'day') : null,
      directory: formatLocation({ sourceId: file.sourceId, path: file.directoryPath }),
      reason: hasReason ? t(`duplicates:reasons.${getReason(member)}`) : null,
    };
  };
}
