import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { useTotalSizeQuery } from '@/store/queries/storageQueries';
import { useFormatters } from '@/translations/useFormatters';

/** The links to Check a backup and Storage. */
function StorageToolRowsView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const { sources } = useAppStores();
  const { data: sizeBytes, isSuccess } = useTotalSizeQuery();

  return (
    <>
      <ListRow
        icon="compare-horizontal"
        title={t('backup:title')}
        subtitle={t('backup:toolSubtitle')}
        hasChevron
        onPress={() => navigation.navigate('BackupCheck')}
      />
      <ListRow
        icon="chart-bar"
        title={t('storage:title')}
        subtitle={
          isSuccess &&
          t('storage:toolSubtitle', { count: sources.sources.length, size: formatBytes(sizeBytes) })
        }
        hasChevron
        onPress={() => navigation.navigate('Storage')}
      />
    </>
  );
}

export const StorageToolRows = observer(StorageToolRowsView);
