import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, StatusLabel } from '@/components/atoms';
import { ButtonRow, ThumbnailRow } from '@/components/molecules';
import { toWallClock } from '@/core/wallClock';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { getParent } from '@/services/fileOperations/locations';
import { canUndoOperation } from '@/services/fileOperations/operationRecords';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

const KIND_ICONS = {
  rename: 'form-textbox',
  move: 'folder-move-outline',
  copy: 'content-copy',
  delete: 'trash-can-outline',
};

const STATUS_VARIANTS = { unfinished: 'danger', running: 'hatched' };

function getStatus({ state, error, isUndone }) {
  if (isUndone) {
    return 'undone';
  }
  if (state === 'failed') {
    return error === 'CANCELLED' ? 'stopped' : 'unfinished';
  }
  return state === 'done' ? 'done' : 'running';
}

export function OperationCard({ operation, onUndo, onShowDetails }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatLocation, formatName, describeCounts } = useOperationTexts();
  const { kind, destination, directory, firstItem, previewRowIds, totalCount } = operation;
  const status = getStatus(operation);
  const isUndo = operation.undoneId !== null;
  const isIncomplete = status === 'unfinished' || status === 'stopped';
  const createdAt = toWallClock(operation.createdAt);

  function describeSubject() {
    if (!directory && totalCount > 1) {
      return t('common:fileCount', { count: totalCount });
    }
    const oldName = formatName(firstItem.from);
    return kind === 'rename'
      ? t('operations:nameChange', { oldName, newName: formatName(firstItem.to) })
      : oldName;
  }

  const subject = describeSubject();
  const directoryText =
    kind === 'move' || kind === 'copy'
      ? t('operations:recent.to', { path: formatLocation(destination ?? getParent(firstItem.to)) })
      : t('operations:recent.in', { path: formatLocation(getParent(firstItem.from)) });

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={isUndo ? 'undo' : KIND_ICONS[kind]} size={20} />
        <AppText role="heading" variant="label" style={styles.kind}>
          {isUndo ? t('operations:undo') : t(`operations:kinds.${kind}`)}
        </AppText>
        <StatusLabel
          title={t(`operations:recent.status.${status}`)}
          variant={STATUS_VARIANTS[status]}
        />
      </View>
      {kind !== 'delete' && !directory && previewRowIds.length > 0 && (
        <View style={styles.thumbnails}>
          <ThumbnailRow rowIds={previewRowIds} totalCount={totalCount} />
        </View>
      )}
      <View>
        <AppText variant="bodyStrong">{subject}</AppText>
        <AppText variant="caption">{directoryText}</AppText>
        {isIncomplete && totalCount > 1 && (
          <AppText variant="captionStrong">{describeCounts(operation)}</AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {`${formatDate(createdAt, 'day')} · ${formatDate(createdAt, 'time')}`}
        </AppText>
      </View>
      {(isIncomplete || canUndoOperation(operation)) && (
        <ButtonRow>
          {isIncomplete && (
            <Button
              size="small"
              title={t('operations:recent.details')}
              label={`${t('operations:recent.details')}: ${subject}`}
              onPress={onShowDetails}
            />
          )}
          {canUndoOperation(operation) && (
            <Button
              size="small"
              icon="undo"
              title={t('operations:undo')}
              label={`${t('operations:undo')}: ${subject}`}
              onPress={onUndo}
            />
          )}
        </ButtonRow>
      )}
    </View>
  );
}
