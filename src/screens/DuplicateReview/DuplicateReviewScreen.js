import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ButtonRow, ErrorState, LoadingState, ScreenHeader } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { useFormatSummary } from '@/screens/Duplicates/useFormatSummary';
import { useAppServices } from '@/store/AppContext';
import { useDuplicateGroupIds, useDuplicateSummary } from '@/store/queries/duplicateQueries';
import { GroupCard } from './GroupCard';
import { NoGroupsState } from './NoGroupsState';
import { ReviewNotices } from './ReviewNotices';
import { useStyles } from './styles';
import { useReviewActions } from './useReviewActions';

/** Below this width the full-size buttons crowd out the title and the groups. */
const MIN_REGULAR_WIDTH = 370;

const renderGroup = ({ item }) => <GroupCard groupId={item} />;

export function DuplicateReviewScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const formatSummary = useFormatSummary();
  const { duplicates } = useAppServices();
  const { showError } = useToast();
  const summaryQuery = useDuplicateSummary({ isEnabled: useIsFocused() });
  const orderQuery = useDuplicateGroupIds();
  const summary = summaryQuery.data;
  const actions = useReviewActions({ summary, onGroupsReordered: orderQuery.refetch });
  const error = summaryQuery.error ?? orderQuery.error;
  const isLoaded = !error && summaryQuery.isSuccess && orderQuery.isSuccess;
  const hasGroups = isLoaded && summary?.groupCount > 0;

  // A drive may have been unplugged since the search.
  useEffect(() => {
    duplicates.checkSources().catch(showError);
  }, [duplicates, showError]);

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
        ListHeaderComponent={<ReviewNotices summary={summary} actions={actions} />}
      />
    );
  }

  const header = hasGroups ? (
    <ScreenHeader
      title={t('duplicates:review.title', { count: summary.groupCount })}
      subtitle={formatSummary(summary)}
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
