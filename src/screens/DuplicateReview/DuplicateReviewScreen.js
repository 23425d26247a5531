import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import {
  ButtonBar,
  ButtonRow,
  ErrorState,
  LoadingState,
  ScreenHeader,
} from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { ComparisonBar } from '@/screens/Duplicates/ComparisonBar';
import { useFormatSummary } from '@/screens/Duplicates/useFormatSummary';
import { useAppServices } from '@/store/AppContext';
import { useDuplicateSummary, useReviewLists } from '@/store/queries/duplicateQueries';
import { NoGroupsState } from './NoGroupsState';
import { selectFirstTab } from './reviewTabs';
import { useStyles } from './styles';
import { TabContent } from './TabContent';
import { TabControl } from './TabControl';
import { useReviewActions } from './useReviewActions';

/** Below this width the full-size buttons crowd out the title and the groups. */
const MIN_REGULAR_WIDTH = 370;
/** Below this height the progress of the comparisons lies beside the buttons. */
const MIN_REGULAR_HEIGHT = 480;

export function DuplicateReviewScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const formatSummary = useFormatSummary();
  const { duplicates } = useAppServices();
  const { showError } = useToast();
  const summaryQuery = useDuplicateSummary({ isEnabled: useIsFocused() });
  const { listsQuery, reloadIfChanged } = useReviewLists();
  const [tabName, setTabName] = useState(null);
  const summary = summaryQuery.data;
  const error = summaryQuery.error ?? listsQuery.error;
  const hasGroups = !error && summary?.groupCount > 0;
  const isEmpty = !error && summaryQuery.isSuccess && !hasGroups;

  /** With null, the lists decide which tab opens. */
  function openTab(nextTabName) {
    reloadIfChanged();
    setTabName(nextTabName);
  }

  const actions = useReviewActions({
    summary,
    onGroupsChanged: () => openTab(null),
    onSourcesChecked: reloadIfChanged,
  });

  if (tabName === null && listsQuery.isSuccess) {
    setTabName(selectFirstTab(listsQuery.data));
  }

  // A drive may have been unplugged since the search.
  useEffect(() => {
    duplicates.checkSources().catch(showError);
  }, [duplicates, showError]);

  function renderBody() {
    if (error) {
      const retry = () => [summaryQuery, listsQuery].forEach((query) => query.refetch());
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (isEmpty) {
      return <NoGroupsState summary={summary} />;
    }
    if (!hasGroups || tabName === null) {
      return <LoadingState />;
    }
    return (
      <>
        <TabControl tabName={tabName} summary={summary} isNarrow={isNarrow} onChange={openTab} />
        {listsQuery.isSuccess ? (
          <TabContent
            tabName={tabName}
            lists={listsQuery.data}
            summary={summary}
            actions={actions}
            onChangeTab={openTab}
            onSideKept={listsQuery.refetch}
          />
        ) : (
          <LoadingState />
        )}
      </>
    );
  }

  const header = hasGroups ? (
    <ScreenHeader
      title={t('duplicates:review.title', { count: summary.groupCount })}
      subtitle={formatSummary(summary, { hasLevel: !isNarrow })}
      onBack={navigation.goBack}
    >
      {isNarrow ? (
        <IconButton
          icon="export-variant"
          label={t('duplicates:review.export')}
          onPress={actions.exportReport}
        />
      ) : (
        <Button
          size="small"
          icon="export-variant"
          title="CSV"
          label={t('duplicates:review.export')}
          onPress={actions.exportReport}
        />
      )}
      <IconButton
        icon="dots-vertical"
        label={t('duplicates:review.menu')}
        onPress={actions.openMenu}
      />
    </ScreenHeader>
  ) : (
    <ScreenHeader title={t('common:tabs.Duplicates')} onBack={navigation.goBack} />
  );

  const footerButtonProps = {
    size: isNarrow ? 'small' : 'regular',
    isDisabled: summary?.markedCount === 0,
    style: styles.footerButton,
  };
  const isFooterSplit = height < MIN_REGULAR_HEIGHT && summary?.queuedCount > 0;
  const reviewFooter = hasGroups && (
    <View style={[styles.footer, isFooterSplit && styles.splitFooter]}>
      <ComparisonBar
        queuedCount={summary.queuedCount}
        style={[styles.column, isFooterSplit ? styles.shrinking : styles.comparison]}
      />
      <ButtonRow style={[styles.footerButtons, isFooterSplit && styles.shrinking]}>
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
  // In the footer, Done stays clear of the toast of the operation that emptied the review.
  const doneFooter = (
    <ButtonBar>
      <Button variant="primary" title={t('common:done')} onPress={navigation.goBack} />
    </ButtonBar>
  );

  return (
    <ScreenLayout header={header} footer={isEmpty ? doneFooter : reviewFooter}>
      {renderBody()}
    </ScreenLayout>
  );
}
