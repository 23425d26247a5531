import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText, Icon } from '@/components/atoms';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { useAppStores } from '@/store/AppContext';
import { ReviewRow } from './ReviewRow';
import { useStyles } from './styles';
import { joinTexts } from './texts';
import { useQueuedStatus } from './useQueuedStatus';

const STATUS_VARIANTS = {
  kept: 'accent',
  marked: 'danger',
  partlyMarked: 'danger',
  comparing: 'hatched',
};

function getStatus({ isOffline, isProtected, sharedCount, copyCount, markedCount }) {
  if (isOffline) {
    return 'offline';
  }
  if (markedCount > 0) {
    return markedCount === sharedCount ? 'marked' : 'partlyMarked';
  }
  if (copyCount === 0) {
    return 'kept';
  }
  return isProtected ? 'protected' : 'unmarked';
}

/** One directory of a pair. With `onKeep` it is a choice, and the user can keep its copies. */
function PairSideRowView({ side, pathText, onKeep }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatLocation } = useOperationTexts();
  const source = useAppStores().sources.getSource(side.sourceId);
  const { sharedCount, fileCount, copyCount, markedCount } = side;
  const queuedStatus = useQueuedStatus();
  const queuedCount =
    side.isOffline || side.isProtected || side.leftAloneCount > 0 ? 0 : side.queuedCount;
  const status = queuedCount > 0 && markedCount === 0 ? queuedStatus : getStatus(side);
  const statusText = t(`duplicates:statuses.${status}`, { number: markedCount });
  const shareText =
    sharedCount === fileCount && fileCount > 1
      ? t('duplicates:pairs.all', { number: sharedCount })
      : t('duplicates:pairs.some', { number: sharedCount, total: fileCount });
  const stayingCount = onKeep && !side.isProtected ? copyCount - markedCount - queuedCount : 0;
  const stayingKey = stayingCount === side.betterCount ? 'better' : 'staying';
  const stayingText =
    stayingCount > 0 && t(`duplicates:pairs.${stayingKey}`, { count: stayingCount });
  const queuedText =
    queuedCount > 0 && markedCount > 0 && t('duplicates:pairs.queued', { number: queuedCount });

  return (
    <ReviewRow
      role="radio"
      aria-checked={copyCount === 0}
      leading={<Icon name={SOURCE_KIND_ICONS[source?.kind ?? 'local']} style={styles.sourceIcon} />}
      pathText={pathText || (source?.name ?? '')}
      captions={[joinTexts([pathText && source?.name, shareText]), queuedText]}
      status={statusText}
      statusVariant={STATUS_VARIANTS[status] ?? 'plain'}
      label={joinTexts(
        [formatLocation(side), statusText, shareText, queuedText, stayingText],
        ', ',
      )}
      onPress={onKeep}
    >
      {stayingText && <AppText variant="captionStrong">{stayingText}</AppText>}
    </ReviewRow>
  );
}

export const PairSideRow = observer(PairSideRowView);
