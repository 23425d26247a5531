import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, StatusLabel } from '@/components/atoms';
import { ThumbnailRow } from '@/components/molecules';
import { isTransferOperation } from '@/services/fileOperations/operationRecords';
import { useStyles } from './styles';
import { useOperationSummary } from './useOperationSummary';

const KIND_ICONS = {
  rename: 'form-textbox',
  move: 'folder-move-outline',
  copy: 'content-copy',
  delete: 'trash-can-outline',
  restore: 'delete-restore',
  purge: 'delete-forever-outline',
  sidecars: 'content-save-outline',
};

const STATUS_VARIANTS = { unfinished: 'danger', running: 'hatched' };

/** Says what an operation did. `children` are placed below that. */
export function OperationCard({ operation, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { status, title, subject, location, counts, time } = useOperationSummary(operation);
  const { kind, state, directory, previewRowIds, totalCount, undoneId } = operation;
  const hasPreview = isTransferOperation(operation) && !directory && previewRowIds.length > 0;

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={undoneId === null ? KIND_ICONS[kind] : 'undo'} size={20} />
        <AppText role="heading" variant="label" style={styles.kind}>
          {title}
        </AppText>
        {status !== 'done' && (
          <StatusLabel
            title={t(`operations:recent.status.${status}`)}
            variant={STATUS_VARIANTS[status]}
          />
        )}
      </View>
      {hasPreview && (
        <View style={styles.thumbnails}>
          <ThumbnailRow
            rowIds={previewRowIds}
            totalCount={state === 'done' ? operation.counts.done : totalCount}
          />
        </View>
      )}
      <View>
        <AppText variant="bodyStrong">{subject}</AppText>
        <AppText variant="caption">{location}</AppText>
        {counts && <AppText variant="captionStrong">{counts}</AppText>}
        <AppText variant="caption" color="secondaryText">
          {time}
        </AppText>
      </View>
      {children}
    </View>
  );
}
