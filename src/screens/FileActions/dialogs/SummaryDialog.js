import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { Dialog, DialogChoices, Notice } from '@/components/molecules';
import { canRetryOperation, canUndoOperation } from '@/services/fileOperations/operationRecords';
import { useOperationTexts } from '../useOperationTexts';
import { useStyles } from './styles';

const INITIAL_PATH_COUNT = 3;
const PATH_PAGE_SIZE = 50;

const getReason = ({ errorCode, errorSourceId }) => [errorCode, errorSourceId].join();

function FailureReason({ failures }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFailure, formatLocation } = useOperationTexts();
  const [shownCount, setShownCount] = useState(INITIAL_PATH_COUNT);

  return (
    <View style={styles.panel}>
      <Notice title={formatFailure(failures[0])} hasOutline={false} />
      <View style={styles.reason}>
        {failures.slice(0, shownCount).map((failure, index) => (
          <AppText key={index} variant="caption">
            {formatLocation(failure.plannedFrom ?? failure.from)}
          </AppText>
        ))}
      </View>
      {failures.length > shownCount && (
        <Button
          size="small"
          variant="dashed"
          title={t('operations:more', { moreCount: failures.length - shownCount })}
          onPress={() => setShownCount(shownCount + PATH_PAGE_SIZE)}
        />
      )}
    </View>
  );
}

/** Shows each reason among `failures`, which have `from` and `errorCode`, with its files. */
export function FailureList({ failures }) {
  return [...new Set(failures.map(getReason))].map((reason) => (
    <FailureReason key={reason} failures={failures.filter((item) => getReason(item) === reason)} />
  ));
}

/** Lists the `failures` of an operation by reason. Closes with retry, undo or undefined. */
export function SummaryDialog({ operation, failures, onClose }) {
  const { t } = useTranslation();
  const { formatCounts, formatUndoTitle } = useOperationTexts();
  const { kind, directory, undoneId } = operation;
  const keepsOriginals = kind === 'move' && directory?.from.sourceId !== directory?.to.sourceId;

  return (
    <Dialog
      title={t(`operations:summary.title.${undoneId === null ? kind : 'undo'}`)}
      onDismiss={onClose}
    >
      {operation.totalCount > 1 && <AppText>{formatCounts(operation)}</AppText>}
      <FailureList failures={failures} />
      {keepsOriginals && <AppText>{t('operations:summary.originalKept')}</AppText>}
      <DialogChoices>
        {canRetryOperation(operation) && (
          <Button
            variant="primary"
            title={t('operations:retry')}
            onPress={() => onClose('retry')}
          />
        )}
        {canUndoOperation(operation) && (
          <Button title={formatUndoTitle(operation)} onPress={() => onClose('undo')} />
        )}
        <Button title={t('common:close')} onPress={() => onClose()} />
      </DialogChoices>
    </Dialog>
  );
}
