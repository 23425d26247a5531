import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Icon, IconButton } from '@/components/atoms';
import { useViewableUri } from '@/store/queries/useViewableUri';
import { useTheme } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { MAX_OVERLAY_FONT_SCALE, useStyles } from './styles';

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
        <ActivityIndicator aria-label={t('common:loading')} color={colors.foreground} />
        <AppText aria-hidden variant="captionStrong" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {t('common:loading')}
        </AppText>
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

  const isUnsupported = error.code === 'DECODE_FAILED' && file.isUndecodable;

  function getMessage() {
    if (error.code !== 'DECODE_FAILED') {
      return formatError(error);
    }
    if (isUnsupported) {
      return t('viewer:undecodable', { format: file.ext.toUpperCase() });
    }
    return file.mediaType === 'video' ? t('viewer:video.unplayable') : formatError(error);
  }

  return (
    <View aria-live="polite" style={[styles.notice, isUnsupported && styles.noticeWithoutButton]}>
      {isUnsupported ? (
        <Icon name="information-outline" />
      ) : (
        <Icon name="alert" color="dangerText" />
      )}
      <View style={styles.noticeText}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {getMessage()}
        </AppText>
        {file.thumbnailName && (
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            {t('viewer:thumbnailOnly')}
          </AppText>
        )}
      </View>
      {!isUnsupported && (
        <IconButton
          icon="refresh"
          label={t('common:retry')}
          isDisabled={isRetrying}
          onPress={retry}
        />
      )}
    </View>
  );
}

export const FileStatus = observer(FileStatusView);
