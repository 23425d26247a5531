import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';
import { styles } from './styles';

/** A normal launch ends before this. One that migrates a large index takes several seconds. */
const APPEARANCE_DELAY_MS = 1000;

function SlowLaunchState() {
  const { t } = useTranslation();
  const title = t('common:launch.title');
  return (
    <View testID="slow-launch" style={styles.container}>
      <EmptyState icon="image-multiple-outline" title={title} message={t('common:launch.message')}>
        <ProgressBar label={title} progress={null} style={styles.progressBar} />
      </EmptyState>
    </View>
  );
}

/** Shown while the services start. It is empty at first, so that nothing flashes. */
export function LaunchScreen() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <ScreenLayout>{isSlow && <SlowLaunchState />}</ScreenLayout>;
}
