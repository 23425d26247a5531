import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar } from '@/components/atoms';
import { styles } from './styles';

/** Fills the space of content that is loading. */
export function LoadingState({ title, progress = null, onCancel }) {
  const { t } = useTranslation();
  const shownTitle = title ?? t('common:loading');
  return (
    <View style={styles.container}>
      <AppText variant="label" style={styles.title}>
        {shownTitle}
      </AppText>
      <ProgressBar label={shownTitle} progress={progress} />
      {onCancel && <Button size="small" title={t('common:cancel')} onPress={onCancel} />}
    </View>
  );
}
