import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/atoms';
import {
  ButtonRow,
  EmptyState,
  ErrorState,
  LoadingState,
  ScreenHeader,
} from '@/components/molecules';
import { ScreenLayout, useListContentStyle } from '@/components/templates';
import { useOperationRunner } from '@/screens/FileActions/useOperationRunner';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { canUndoOperation } from '@/services/fileOperations/operationRecords';
import { useRecentOperationsQuery } from '@/store/queries/operationQueries';
import { OperationCard } from './OperationCard';
import { useStyles } from './styles';
import { useOperationSummary } from './useOperationSummary';

function OperationEntry({ operation, onOpen, onUndo }) {
  const { t } = useTranslation();
  const { subject } = useOperationSummary(operation);
  const undoTitle = useOperationTexts().formatUndoTitle(operation);

  return (
    <OperationCard operation={operation}>
      <ButtonRow>
        <Button
          size="small"
          title={t('operations:recent.details')}
          label={`${t('operations:recent.details')}: ${subject}`}
          onPress={onOpen}
        />
        {canUndoOperation(operation) && (
          <Button
            size="small"
            title={undoTitle}
            label={`${undoTitle}: ${subject}`}
            onPress={onUndo}
          />
        )}
      </ButtonRow>
    </OperationCard>
  );
}

function OperationList({ onOpen }) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const { t } = useTranslation();
  const { undoOperation, showOperationError } = useOperationRunner();
  const query = useRecentOperationsQuery();

  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('operations:recent.emptyTitle')}
        message={t('operations:recent.emptyMessage')}
      />
    );
  }
  const renderOperation = ({ item: operation }) => (
    <OperationEntry
      operation={operation}
      onOpen={() => onOpen(operation.id)}
      onUndo={() => undoOperation(operation).catch(showOperationError)}
    />
  );

  return (
    <FlatList
      data={query.data}
      keyExtractor={(operation) => operation.id}
      renderItem={renderOperation}
      contentContainerStyle={[contentStyle, styles.list]}
    />
  );
}

export function RecentOperationsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('operations:recent.title')} onBack={navigation.goBack} />}
    >
      <OperationList
        onOpen={(operationId) => navigation.push('OperationDetails', { operationId })}
      />
    </ScreenLayout>
  );
}
