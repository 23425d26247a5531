import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon } from '@/components/atoms';
import { SlideshowIntervalSlider } from '@/screens/Settings/SlideshowIntervalSlider';
import { MAX_OVERLAY_FONT_SCALE, useStyles } from './styles';

/** The controls of a paused slideshow. The interval is the one in Settings. */
export function SlideshowControls({ session, isSingleRow }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={isSingleRow ? styles.wideSlideshowPanel : [styles.panel, styles.slideshowPanel]}>
      <View style={[styles.sliderRow, isSingleRow && styles.widePanel]}>
        <Icon name="timer-outline" />
        <SlideshowIntervalSlider
          label={t('viewer:slideshow.interval')}
          textProps={{ maxFontSizeMultiplier: MAX_OVERLAY_FONT_SCALE }}
        />
      </View>
      <View style={styles.buttonRow}>
        <Button
          size="small"
          icon="stop"
          title={t('viewer:slideshow.stop')}
          onPress={() => session.setSlideshowState('stopped')}
        />
        <Button
          size="small"
          variant="primary"
          icon="play"
          title={t('viewer:slideshow.resume')}
          onPress={() => session.setSlideshowState('playing')}
          style={!isSingleRow && styles.growingButton}
        />
      </View>
    </View>
  );
}
