import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useViewableUri } from '@/components/molecules/ZoomableImage/useViewableUri';
import { useTheme } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

const SPINNER_DELAY_MS = 600;

function DelayedSpinner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isShown && (
      <View style={styles.spinner}>
        <ActivityIndicator aria-label={t('common:loading')} color={colors.onBadge} />
      </View>
    )
  );
}

/** Says why the page shows only a thumbnail: the original is still loading or cannot be read. */
function FileStatusView({ file }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { uri, error, isRetrying, retry } = useViewableUri(file);
  if (!error) {
    return uri ? null : <DelayedSpinner />;
  }

  const isVideoUnplayable = file.mediaType === 'video' && error.code === 'DECODE_FAILED';
  return (
    <Notice
      title={isVideoUnplayable ? t('viewer:video.unplayable') : formatError(error)}
      message={file.thumbnailName && t('viewer:thumbnailOnly')}
      style={styles.notice}
    >
      <Button size="small" title={t('common:retry')} isBusy={isRetrying} onPress={retry} />
    </Notice>
  );
}

export const FileStatus = observer(FileStatusView);
