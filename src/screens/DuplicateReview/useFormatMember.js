import { useTranslation } from 'react-i18next';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useFormatters } from '@/translations/useFormatters';
import { useQueuedStatus } from './useQueuedStatus';

const STATUS_VARIANTS = { kept: 'accent', marked: 'danger', comparing: 'hatched' };

function getStatus({ isChanged, isOffline, isKept, isMarked }) {
  if (isOffline) {
    return 'offline';
  }
  if (isChanged) {
    return 'changed';
  }
  if (isKept) {
    return 'kept';
  }
  return isMarked ? 'marked' : 'unmarked';
}

function getReason({ isProtected, isDamaged, isUnmarkedByUser, isLeftAlone, reason }) {
  if (isProtected) {
    return 'protected';
  }
  if (isUnmarkedByUser) {
    return 'user';
  }
  if (isLeftAlone) {
    return 'leftAlone';
  }
  return isDamaged ? 'damaged' : (reason ?? 'unproven');
}

/**
 * Returns `formatMember`, which gives the texts of the review and Compare. Some may be null. Call it
 * in an observer.
 */
export function useFormatMember() {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const { formatLocation } = useOperationTexts();
  const queuedStatus = useQueuedStatus();

  return function formatMember({ member, file, groupState }) {
    const isInOpenGroup = groupState === 'open' && !member.isOffline;
    const isQueued = isInOpenGroup && getReason(member) === 'queued';
    const status = isQueued ? queuedStatus : getStatus(member);
    const reason = isInOpenGroup && status === 'unmarked' ? getReason(member) : null;
    const advantageList = member.advantages
      .map((advantage) => t(`duplicates:advantages.${advantage}`))
      .join(', ');

    return {
      status: t(`duplicates:statuses.${status}`),
      statusVariant: STATUS_VARIANTS[status] ?? 'plain',
      dimensions: file.width ? `${file.width} × ${file.height}` : null,
      size: formatBytes(file.sizeBytes),
      format: (file.format ?? file.ext).toUpperCase(),
      date: file.displayDate ? formatDate(file.displayDate, 'day') : null,
      directory: formatLocation({ sourceId: file.sourceId, path: file.directoryPath }),
      reason: reason && reason !== 'better' ? t(`duplicates:reasons.${reason}`) : null,
      advantages:
        isInOpenGroup && advantageList ? t('duplicates:reasons.better', { advantageList }) : null,
      pair: member.companionRowIds.length > 0 ? t('duplicates:member.pair') : null,
    };
  };
}
