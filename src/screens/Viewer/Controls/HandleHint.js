import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { useViewableUri } from '@/store/queries/useViewableUri';
import { MAX_OVERLAY_FONT_SCALE, useStyles } from './styles';

/** Explains the drag handle below it, on the first page whose file can be dragged. */
function HandleHintView({ file }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { settings } = useAppServices();
  const { showError } = useToast();
  const [isFirstUse] = useState(() => !settings.getSettings().hasSeenDragHint);
  const isReadable = Boolean(useViewableUri(file, { isEnabled: isFirstUse }).uri);
  const isShown = isFirstUse && isReadable;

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

export const HandleHint = observer(HandleHintView);
