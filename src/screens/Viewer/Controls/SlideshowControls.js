import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, Slider } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { SLIDESHOW_SEC_RANGE } from '@/services/settings/createSettingsService';
import { useAppStores } from '@/store/AppContext';
import { MAX_OVERLAY_FONT_SCALE, useStyles } from './styles';

/** The controls of a paused slideshow. The interval is the one in Settings. */
function SlideshowControlsView({ session }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showError } = useToast();
  const { settings } = useAppStores();
  const [shownSec, setShownSec] = useState(settings.values.slideshowSec);
  const valueText = t('viewer:slideshow.seconds', { seconds: shownSec });

  function changeInterval(slideshowSec) {
    setShownSec(slideshowSec);
    settings.updateSettings({ slideshowSec }).catch(showError);
  }

  return (
    <View style={[styles.panel, styles.slideshowPanel]}>
      <View style={styles.sliderRow}>
        <Icon name="timer-outline" />
        <Slider
          label={t('viewer:slideshow.interval')}
          valueText={valueText}
          value={shownSec}
          minimumValue={SLIDESHOW_SEC_RANGE.minimum}
          maximumValue={SLIDESHOW_SEC_RANGE.maximum}
          step={1}
          onValueChange={changeInterval}
          style={styles.slider}
        />
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          style={styles.intervalText}
        >
          {valueText}
        </AppText>
      </View>
      <View style={styles.buttonRow}>
        <Button
          icon="stop"
          title={t('viewer:slideshow.stop')}
          onPress={() => session.setSlideshowState('stopped')}
        />
        <Button
          variant="primary"
          icon="play"
          title={t('viewer:slideshow.resume')}
          onPress={() => session.setSlideshowState('playing')}
          style={styles.growingButton}
        />
      </View>
    </View>
  );
}

export const SlideshowControls = observer(SlideshowControlsView);
