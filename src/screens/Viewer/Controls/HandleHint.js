import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { MAX_OVERLAY_FONT_SCALE, useStyles } from './styles';

/** Explains the drag handle below it, on the first photo that the app ever shows. */
export function HandleHint({ file }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { settings } = useAppServices();
  const { showError } = useToast();
  const [hintedRowId] = useState(() =>
    settings.getSettings().hasSeenDragHint || file.mediaType !== 'image' ? null : file.rowId,
  );

  useEffect(() => {
    if (hintedRowId !== null) {
      settings.updateSettings({ hasSeenDragHint: true }).catch(showError);
    }
  }, [hintedRowId, settings, showError]);

  return (
    file.rowId === hintedRowId && (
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
