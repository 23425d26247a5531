import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Slider } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { SLIDESHOW_SEC_RANGE } from '@/services/settings/createSettingsService';
import { useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';

/** Shows and stores the slideshow interval. `textProps` go to the text of its value. */
function SlideshowIntervalSliderView({ label, textProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showError } = useToast();
  const { settings } = useAppStores();
  // The setting changes only after it is written, so local state holds the slider's position.
  const [shownSec, setShownSec] = useState(settings.values.slideshowSec);
  const valueText = t('settings:seconds', { seconds: shownSec });

  // A screen reader changes the value without the end of a drag, so every step is stored.
  function changeInterval(slideshowSec) {
    setShownSec(slideshowSec);
    settings.updateSettings({ slideshowSec }).catch((error) => {
      setShownSec(settings.values.slideshowSec);
      showError(error);
    });
  }

  return (
    <View style={styles.sliderGroup}>
      <Slider
        label={label}
        valueText={valueText}
        value={shownSec}
        minimumValue={SLIDESHOW_SEC_RANGE.minimum}
        maximumValue={SLIDESHOW_SEC_RANGE.maximum}
        step={1}
        onValueChange={changeInterval}
        style={styles.slider}
      />
      <AppText variant="caption" style={styles.sliderValue} {...textProps}>
        {valueText}
      </AppText>
    </View>
  );
}

export const SlideshowIntervalSlider = observer(SlideshowIntervalSliderView);
