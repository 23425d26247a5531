import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import {
  ButtonRow,
  EmptyState,
  ErrorState,
  LoadingState,
  ScreenHeader,
} from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { EVENTS } from '@/core/events';
import { useDuplicateSummary } from '@/screens/Duplicates/queries';
import { useDescribeSearch } from '@/screens/Duplicates/useDescribeSearch';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';
import { GroupCard } from './GroupCard';
import { ReviewNotices } from './ReviewNotices';
import { useStyles } from './styles';
import { useReviewActions } from './useReviewActions';

/** Below this width the full-size buttons crowd out the title and the groups. */
const MIN_REGULAR_WIDTH = 370;

const renderGroup = ({ item }) => <GroupCard groupId={item} />;

function NoGroupsState({ summary, onBack }) {
  const { t } = useTranslation();
  const { duplicates, sources } = useAppStores();
  const hasOmittedSources = duplicates.selectedSourceIds.length < sources.sources.length;
  const isCleared = summary === null || summary.resolvedCount > 0;
  const sentences = isCleared
    ? [t('duplicates:cleared.message')]
    : [
        t('duplicates:noGroups.compared', { count: summary.comparedCount }),
        summary.uncomparedCount > 0 &&
          t('duplicates:review.uncompared', { count: summary.uncomparedCount }),
        hasOmittedSources && t('duplicates:noGroups.sourcesLeftOut'),
        summary.level !== 'loose' && t('duplicates:noGroups.tryLooser'),
      ];

  return (
    <EmptyState
      icon="check-bold"
      title={isCleared ? t('duplicates:cleared.title') : t('duplicates:noGroups.title')}
      message={sentences.filter(Boolean).join(' ')}
    >
      <Button variant="primary" title={t('common:done')} onPress={onBack} />
    </EmptyState>
  );
}

export function DuplicateReviewScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const describeSearch = useDescribeSearch();
  const { duplicates } = useAppServices();
  const summaryQuery = useDuplicateSummary();
  // A single override does not load the order again, so no card moves away under the finger.
  const orderQuery = useServiceQuery({
    queryKey: ['duplicateGroupIds'],
    queryFn: duplicates.getGroupIds,
    refetchOn: [EVENTS.operationFinished],
  });
  const actions = useReviewActions({ onGroupsReordered: orderQuery.refetch });
  const summary = summaryQuery.data;
  const error = summaryQuery.error ?? orderQuery.error;
  const isLoaded = !error && summaryQuery.isSuccess && orderQuery.isSuccess;
  const hasGroups = isLoaded && summary?.groupCount > 0;

  function renderBody() {
    if (error) {
      const retry = () => [summaryQuery, orderQuery].forEach((query) => query.refetch());
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (!isLoaded) {
      return <LoadingState />;
    }
    if (!hasGroups) {
      return <NoGroupsState summary={summary} onBack={navigation.goBack} />;
    }
    return (
      <FlashList
        data={orderQuery.data}
        keyExtractor={String}
        renderItem={renderGroup}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<ReviewNotices summary={summary} onPrefer={actions.preferDirectory} />}
      />
    );
  }

  const header = hasGroups ? (
    <ScreenHeader
      title={t('duplicates:review.title', { count: summary.groupCount })}
      subtitle={describeSearch(summary)}
      onBack={navigation.goBack}
    >
      {isNarrow ? (
        <IconButton
          icon="export-variant"
          label={t('duplicates:review.export')}
          onPress={actions.exportReport}
        />
      ) : (
        <Button size="small" title={t('duplicates:review.export')} onPress={actions.exportReport} />
      )}
    </ScreenHeader>
  ) : (
    <ScreenHeader title={t('common:tabs.Duplicates')} onBack={navigation.goBack} />
  );

  const footerButtonProps = {
    size: isNarrow ? 'small' : 'regular',
    isDisabled: summary?.markedCount === 0,
    style: styles.footerButton,
  };
  const footer = hasGroups && (
    <View style={styles.footer}>
      <ButtonRow style={styles.footerButtons}>
        <Button
          title={isNarrow ? t('operations:kinds.move') : t('duplicates:review.move')}
          label={t('duplicates:review.move')}
          {...footerButtonProps}
          onPress={actions.moveMarked}
        />
        <Button
          variant="danger"
          title={isNarrow ? t('operations:kinds.delete') : t('duplicates:review.delete')}
          label={t('duplicates:review.delete')}
          {...footerButtonProps}
          onPress={actions.deleteMarked}
        />
      </ButtonRow>
    </View>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {renderBody()}
    </ScreenLayout>
  );
}
