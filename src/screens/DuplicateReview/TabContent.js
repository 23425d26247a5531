import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { GroupList, PairList } from './CardLists';
import { BetterFilesNotice, ReviewNotices } from './ReviewNotices';
import { useStyles } from './styles';

/** Leads to the tab that has the remaining groups. */
function EmptyTab({ tabName, queuedCount, onChangeTab }) {
  const { t } = useTranslation();
  const isUndecided = tabName === 'undecided';
  const otherTabName = isUndecided ? 'marked' : 'undecided';
  const keyPrefix = `duplicates:emptyTabs.${isUndecided ? 'undecided' : 'marked'}`;
  return (
    <EmptyState
      icon={isUndecided ? 'check-bold' : 'content-duplicate'}
      title={t(`${keyPrefix}.title`)}
      message={
        isUndecided && queuedCount > 0
          ? t('duplicates:comparison.emptyTab')
          : t(`${keyPrefix}.message`)
      }
    >
      <Button
        variant="primary"
        title={t(`${keyPrefix}.action`)}
        onPress={() => onChangeTab(otherTabName)}
      />
    </EmptyState>
  );
}

/** The list of one tab. `lists` is a result of getReviewLists. */
export function TabContent({ tabName, lists, summary, actions, onChangeTab, onSideKept }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const items = {
    pairs: lists.pairs,
    marked: lists.markedGroupIds,
    undecided: lists.undecidedGroupIds,
  }[tabName];

  if (items.length === 0) {
    return (
      <EmptyTab tabName={tabName} queuedCount={summary.queuedCount} onChangeTab={onChangeTab} />
    );
  }
  const header = (
    <View style={[styles.column, styles.notices]}>
      <ReviewNotices summary={summary} actions={actions} />
      {tabName === 'undecided' && <BetterFilesNotice summary={summary} actions={actions} />}
      {tabName === 'pairs' && (
        <AppText variant="caption" color="secondaryText">
          {t('duplicates:pairs.hint')}
        </AppText>
      )}
    </View>
  );
  return tabName === 'pairs' ? (
    <PairList pairs={items} header={header} onSideKept={onSideKept} />
  ) : (
    <GroupList
      key={tabName}
      groupIds={items}
      pairedGroupIds={lists.pairedGroupIds}
      header={header}
    />
  );
}
