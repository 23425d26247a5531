import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { MAX_OVERLAY_FONT_SCALE, useStyles } from './styles';

/** Explains the drag handle below it, the first time that it is ever mounted. */
export function HandleHint() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { settings } = useAppServices();
  const { showError } = useToast();
  const [isShown] = useState(() => !settings.getSettings().hasSeenDragHint);

  useEffect(() => {
    if (isShown) {
      settings.updateSettings({ hasSeenDragHint: true }).catch(showError);
    }
  }, [isShown, settings, showError]);

  return (
    isShown && (
      <View style={styles.handleHint}>
        <AppText
          variant="captionStrong"
          color="background"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          style={styles.handleHintText}
        >
          {t('viewer:drag.firstUse')}
        </AppText>
        <Icon name="arrow-down-bold" size={18} color="background" />
      </View>
    )
  );
}
