import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/atoms';
import { useToastClearance } from '@/components/hooks';
import { EmptyState, LoadingState } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';

const ICONS = {
  results: 'image-search-outline',
  tag: 'tag-outline',
  rows: 'check-all',
  rating: 'star-outline',
  unindexed: 'database-off-outline',
  missing: 'folder-remove-outline',
  unavailable: 'folder-alert-outline',
  direct: 'folder-multiple-outline',
  files: 'folder-image',
};

function getReason(browser, sources) {
  const { resultSet, scope, location, directory } = browser;
  if (scope.rating) {
    return 'rating';
  }
  if (resultSet) {
    return 'results';
  }
  if (scope.type === 'tag' || scope.type === 'rows') {
    return scope.type;
  }
  const includedSources = sources.sources.filter(({ id }) => browser.includesSource(id));
  if (includedSources.some(({ status }) => status === 'indexing')) {
    return 'indexing';
  }
  if (includedSources.some(({ status, lastScan }) => status === 'idle' && lastScan === null)) {
    return 'unindexed';
  }
  if (includedSources.some(({ id, fileCount }) => fileCount === 0 && !sources.isAvailable(id))) {
    return 'unavailable';
  }
  if (location && (!directory || !sources.getSource(location.sourceId))) {
    return 'missing';
  }
  if (location && !sources.isAvailable(location.sourceId)) {
    return 'unavailable';
  }
  return scope.isRecursive === false && directory.subdirectories.length > 0 ? 'direct' : 'files';
}

/** Says why the list has no files and what to do about it. */
function EmptyScopeView({ browser, refresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = getReason(browser, useAppStores().sources);
  // There is no bar to clear, and Undo must not lie over this state's button.
  useToastClearance(useSafeAreaInsets().bottom);

  if (reason === 'indexing') {
    return <LoadingState title={t('browser:lookingForPhotos')} />;
  }
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`browser:emptyTitles.${reason}`)}
      message={t(`browser:emptyMessages.${reason}`)}
    >
      {['files', 'unindexed'].includes(reason) && (
        <Button
          variant="primary"
          title={reason === 'files' ? t('browser:actions.rescan') : t('sources:actions.index')}
          isBusy={refresh.isRefreshing}
          onPress={refresh.startRefresh}
        />
      )}
      {['results', 'tag', 'rows', 'missing'].includes(reason) && (
        <Button title={t('browser:goBack')} onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  );
}

export const EmptyScope = observer(EmptyScopeView);
