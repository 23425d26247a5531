import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar } from '@/components/atoms';
import { useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';

function CheckProgressView({ pair, rescans, comparisonProgress, onSkipScan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const scannedSource = [pair.directory, pair.backup]
    .map(({ sourceId }) => sources.getSource(sourceId))
    .find((source) => rescans && source?.status === 'indexing');
  const title = scannedSource
    ? t('backup:scanning', { name: scannedSource.name })
    : t('backup:comparing');
  const progress = scannedSource ? (scannedSource.progress?.fraction ?? null) : comparisonProgress;

  return (
    <View style={styles.progress}>
      <AppText variant="label">{title}</AppText>
      <ProgressBar label={title} progress={progress} />
      {scannedSource && scannedSource.lastScan !== null && (
        <Button size="small" title={t('backup:skipScan')} onPress={onSkipScan} />
      )}
    </View>
  );
}

export const CheckProgress = observer(CheckProgressView);
