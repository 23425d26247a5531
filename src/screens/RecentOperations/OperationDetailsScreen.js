import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import {
  ButtonRow,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  ScreenHeader,
} from '@/components/molecules';
import { ScreenLayout, useListContentStyle } from '@/components/templates';
import { useOperationRunner } from '@/screens/FileActions/useOperationRunner';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { hasFailed } from '@/services/fileOperations/items';
import { canRetryOperation, canUndoOperation } from '@/services/fileOperations/operationRecords';
import { useOperationDetailsQuery } from '@/store/queries/operationQueries';
import { FileResultRow } from './FileResultRow';
import { OperationCard } from './OperationCard';
import { useStyles } from './styles';

function OperationActions({ operation }) {
  const { t } = useTranslation();
  const { formatUndoTitle } = useOperationTexts();
  const { retryOperation, undoOperation, showOperationError } = useOperationRunner();

  return (
    <ButtonRow>
      {canUndoOperation(operation) && (
        <Button
          title={formatUndoTitle(operation)}
          onPress={() => undoOperation(operation).catch(showOperationError)}
        />
      )}
      {canRetryOperation(operation) && (
        <Button
          variant="primary"
          title={t('operations:retry')}
          onPress={() => retryOperation(operation)}
        />
      )}
    </ButtonRow>
  );
}

/** The files that failed come first. */
function FileResults({ operation, items }) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const { formatFailure } = useOperationTexts();
  const rows = useMemo(
    () => items.filter(hasFailed).concat(items.filter((item) => !hasFailed(item))),
    [items],
  );
  const hasActions = canUndoOperation(operation) || canRetryOperation(operation);
  const hasFailedBesideFiles =
    operation.counts.failed === 0 && ![null, 'CANCELLED'].includes(operation.error);

  const header = (
    <View style={styles.detailsHeader}>
      <OperationCard operation={operation}>
        {hasFailedBesideFiles && (
          <Notice title={formatFailure({ errorCode: operation.error })} hasOutline={false} />
        )}
        {hasActions && <OperationActions operation={operation} />}
      </OperationCard>
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(item) => String(item.position)}
      renderItem={({ item }) => <FileResultRow item={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function OperationDetails({ operationId }) {
  const { t } = useTranslation();
  const query = useOperationDetailsQuery(operationId);

  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.data.operation === null) {
    return <EmptyState icon="history" title={t('operations:recent.unlisted')} />;
  }
  return <FileResults {...query.data} />;
}

export function OperationDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('operations:recent.details')} onBack={navigation.goBack} />}
    >
      <OperationDetails operationId={route.params.operationId} />
    </ScreenLayout>
  );
}
