import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useToast } from '@/components/hooks';
import { EmptyState, ErrorState, LoadingState, ScreenHeader } from '@/components/molecules';
import { ScreenLayout, useListContentStyle } from '@/components/templates';
import { EVENTS } from '@/core/events';
import { useOperationRunner } from '@/screens/FileActions/useOperationRunner';
import { useAppServices } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';
import { OperationCard } from './OperationCard';
import { useStyles } from './styles';

function OperationList() {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const { t } = useTranslation();
  const { fileOperations } = useAppServices();
  const { showError } = useToast();
  const { undoOperation, showSummary } = useOperationRunner();
  const query = useServiceQuery({
    queryKey: ['recentOperations'],
    queryFn: fileOperations.getRecentOperations,
    refetchOn: [EVENTS.operationsChanged],
  });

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
    <OperationCard
      operation={operation}
      onUndo={() => undoOperation(operation).catch(showError)}
      onShowDetails={() => showSummary(operation).catch(showError)}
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
      <OperationList />
    </ScreenLayout>
  );
}
