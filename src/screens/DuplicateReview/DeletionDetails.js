import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useStyles } from './styles';

/** The part of the delete confirmation that says where the files are and what is left. */
export function DeletionDetails({ plan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatLocation } = useOperationTexts();
  const sourceCounts = Object.entries(plan.fileCountsBySourceId);

  return (
    <>
      {sourceCounts.length > 1 && (
        <View>
          {sourceCounts.map(([sourceId, count]) => (
            <View key={sourceId} accessible style={styles.sourceCount}>
              <AppText variant="chip" style={styles.shrinking}>
                {formatLocation({ sourceId, path: '' })}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {t('common:fileCount', { count })}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {plan.singleSourceCount > 0 && (
        <Notice
          title={t('duplicates:deletion.singleDrive', { count: plan.singleSourceCount })}
          hasOutline={false}
        />
      )}
      {plan.queuedCount > 0 && (
        <AppText color="secondaryText">
          {t('duplicates:deletion.queued', { count: plan.queuedCount })}
        </AppText>
      )}
      {plan.staleCount > 0 && (
        <AppText color="secondaryText">
          {t('duplicates:deletion.stale', { count: plan.staleCount })}
        </AppText>
      )}
      {plan.offlineCount > 0 && (
        <AppText color="secondaryText">
          {`${t('duplicates:review.offline', { count: plan.offlineCount })}. ${t('duplicates:review.offlineHint')}`}
        </AppText>
      )}
    </>
  );
}
