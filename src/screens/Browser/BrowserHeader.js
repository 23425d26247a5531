import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { ScreenHeader } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { isFieldSort, RANK_SORT } from '@/services/browsing/sorts';
import { useAppStores } from '@/store/AppContext';
import { useDirectoryActions } from './Directories/useDirectoryActions';

function useTitle({ resultSet, location, scope }) {
  const { t } = useTranslation();
  const { sources } = useAppStores();
  if (resultSet) {
    return t('browser:results');
  }
  if (location) {
    return getBaseName(location.path) || (sources.getSource(location.sourceId)?.name ?? '');
  }
  return scope.type === 'tag' ? scope.tag : t('common:allSources');
}

function useSubtitle({ listing, sort }) {
  const { t } = useTranslation();
  if (sort.key === RANK_SORT.key) {
    return listing ? t('browser:matchCount', { count: listing.fileCount }) : t('common:loading');
  }
  const sortName = isFieldSort(sort) ? `${sort.key}.${sort.direction}` : sort.key;
  const order = t(`browser:orders.${sortName}`);
  return listing ? `${t('common:fileCount', { count: listing.fileCount })} · ${order}` : order;
}

function BrowserHeaderView({ browser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useTitle(browser);
  const subtitle = useSubtitle(browser);
  const { showDirectoryMenu } = useDirectoryActions(browser);

  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      titleLabel={t('browser:directories.actions', { name: title })}
      onPressTitle={browser.directory ? () => showDirectoryMenu(browser.location) : undefined}
      onBack={() => navigation.goBack()}
    >
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label={t('browser:selection.start')}
        isDisabled={browser.rowIds.length === 0}
        onPress={() => browser.selection.startSelecting()}
      />
    </ScreenHeader>
  );
}

export const BrowserHeader = observer(BrowserHeaderView);
