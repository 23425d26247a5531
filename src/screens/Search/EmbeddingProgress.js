import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar } from '@/components/atoms';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';

/** How far the `embedded` step is. It shows nothing while AI search is off or has every file. */
function EmbeddingProgressView({ style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const services = useAppServices();
  const { isEnabled, progress } = useAppStores().embeddings;
  const { status, embeddedCount, totalCount } = progress;

  if (!isEnabled || embeddedCount >= totalCount) {
    return null;
  }
  const title = t('search:progress.ready', { embeddedCount, count: totalCount });
  return (
    <View style={[styles.progress, style]}>
      <AppText variant="captionStrong">{title}</AppText>
      <ProgressBar label={title} progress={embeddedCount / totalCount} />
      {status === 'interrupted' && (
        <AppText variant="caption" color="secondaryText">
          {t('search:progress.interrupted')}
        </AppText>
      )}
      {status !== 'running' && (
        <Button
          size="small"
          title={t('search:progress.continue')}
          onPress={() => services.embeddings.embedQueuedFiles()}
        />
      )}
    </View>
  );
}

export const EmbeddingProgress = observer(EmbeddingProgressView);
