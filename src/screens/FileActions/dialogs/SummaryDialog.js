import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { Dialog, Notice } from '@/components/molecules';
import { canRetryOperation, canUndoOperation } from '@/services/fileOperations/operationRecords';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';
import { useStyles } from './styles';

const INITIAL_PATH_COUNT = 3;
const PATH_PAGE_SIZE = 50;

function FailureReason({ code, failures }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { formatLocation } = useOperationTexts();
  const [shownCount, setShownCount] = useState(INITIAL_PATH_COUNT);

  return (
    <View style={styles.panel}>
      <Notice title={formatError({ code })} hasOutline={false} />
      <View style={styles.reason}>
        {failures.slice(0, shownCount).map((failure, index) => (
          <AppText key={index} variant="caption">
            {formatLocation(failure.from)}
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

/** Lists the `failures` of an operation by reason. Closes with retry, undo or undefined. */
export function SummaryDialog({ operation, failures, onClose }) {
  const { t } = useTranslation();
  const { describeCounts } = useOperationTexts();
  const codes = [...new Set(failures.map((failure) => failure.errorCode))];
  const isDirectoryMove = operation.directory !== null && operation.kind === 'move';

  return (
    <Dialog title={t(`operations:summary.title.${operation.kind}`)} onDismiss={onClose}>
      {operation.totalCount > 1 && <AppText>{describeCounts(operation)}</AppText>}
      {codes.map((code) => (
        <FailureReason
          key={code}
          code={code}
          failures={failures.filter((failure) => failure.errorCode === code)}
        />
      ))}
      {isDirectoryMove && <AppText>{t('operations:summary.originalKept')}</AppText>}
      {canRetryOperation(operation) && (
        <Button variant="primary" title={t('operations:retry')} onPress={() => onClose('retry')} />
      )}
      {canUndoOperation(operation) && (
        <Button title={t('operations:undo')} onPress={() => onClose('undo')} />
      )}
      <Button title={t('common:close')} onPress={() => onClose()} />
    </Dialog>
  );
}
