import { autorun } from 'mobx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { useThrottledState } from '@/components/hooks';
import { useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';

/** The file that the running operation is working on, for its progress dialog. */
export function ActivityDetails() {
  const styles = useStyles();
  const { t } = useTranslation();
  const store = useAppStores().fileOperations;
  const [activity, setActivity] = useThrottledState(store.activity);
  useEffect(() => autorun(() => setActivity(store.activity)), [setActivity, store]);
  const { operation, progress } = activity ?? {};

  return (
    <View style={styles.activity}>
      <AppText variant="captionStrong" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {progress?.name ?? t('operations:progress.preparing')}
      </AppText>
      {progress && operation.totalCount > 1 && (
        <AppText variant="caption" color="secondaryText">
          {t('operations:progress.count', { ...progress, totalCount: operation.totalCount })}
        </AppText>
      )}
    </View>
  );
}
