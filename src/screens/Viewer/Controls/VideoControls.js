import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, IconButton, Slider, Touchable } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { PLAYBACK_SPEEDS } from '@/store/VideoPlayback';
import { useFormatters } from '@/translations/useFormatters';
import { MAX_OVERLAY_FONT_SCALE, useStyles } from './styles';

/** On a narrower screen, Reverse has room only for its icon. */
const MIN_TITLED_WIDTH = 360;

/** An outlined button; with `isChecked` it is a switch that is filled while on. */
function ControlButton({ icon, title, isChecked, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isChecked ? 'background' : 'foreground';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      style={[styles.control, isChecked && styles.checkedControl, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={20} color={color} />
      {title && (
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.controlTitle}
        >
          {title}
        </AppText>
      )}
    </Touchable>
  );
}

function ScrubberView({ playback, indexedDurationSec }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const durationSec = playback.durationSec || (indexedDurationSec ?? 0);
  const position = formatDuration(playback.positionSec);
  const duration = formatDuration(durationSec);

  return (
    <View style={styles.sliderRow}>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        style={styles.sliderText}
      >
        {position}
      </AppText>
      <Slider
        label={t('viewer:video.position')}
        valueText={t('viewer:video.elapsed', { position, duration })}
        value={playback.positionSec}
        maximumValue={durationSec || 1}
        disabled={!playback.isLoaded}
        onSlidingStart={() => playback.setScrubbing(true)}
        onValueChange={playback.seekTo}
        onSlidingComplete={() => playback.setScrubbing(false)}
        style={[styles.slider, !playback.isLoaded && styles.disabledSlider]}
      />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        style={styles.sliderText}
      >
        {duration}
      </AppText>
    </View>
  );
}

const Scrubber = observer(ScrubberView);

function VideoControlsView({ playback, indexedDurationSec }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { showOverlay } = useOverlays();
  const { width } = useWindowDimensions();
  const { isPlaying, isReversed, isLooping, isLoaded, speed, maxSpeed } = playback;
  const hasTitle = width >= MIN_TITLED_WIDTH;
  const formatSpeed = (value) => `${formatNumber(value, 2)}×`;

  async function chooseSpeed() {
    const chosenSpeed = await showOverlay(MenuSheet, {
      title: t('viewer:video.speed'),
      selectedValue: speed,
      items: PLAYBACK_SPEEDS.map((value) => ({
        value,
        title: formatSpeed(value),
        isDisabled: value > maxSpeed,
      })),
    });
    if (chosenSpeed !== undefined) {
      playback.setSpeed(chosenSpeed);
    }
  }

  return (
    <View style={styles.panel}>
      <Scrubber playback={playback} indexedDurationSec={indexedDurationSec} />
      <View style={styles.buttonRow}>
        <ControlButton
          icon="speedometer"
          title={formatSpeed(speed)}
          label={`${t('viewer:video.speed')}, ${formatSpeed(speed)}`}
          isDisabled={!isLoaded}
          onPress={chooseSpeed}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="onAccent"
          label={isPlaying ? t('viewer:video.pause') : t('viewer:video.play')}
          isDisabled={!isLoaded}
          onPress={isPlaying ? playback.pause : playback.play}
          style={[styles.playButton, styles.growingButton]}
        />
        <ControlButton
          icon="rewind"
          title={hasTitle && t('viewer:video.reverse')}
          label={t('viewer:video.reverse')}
          isChecked={isReversed}
          isDisabled={!isLoaded}
          onPress={() => playback.setReversed(!isReversed)}
        />
        <ControlButton
          icon="repeat"
          label={t('viewer:video.loop')}
          isChecked={isLooping}
          isDisabled={!isLoaded}
          onPress={() => playback.setLooping(!isLooping)}
        />
      </View>
    </View>
  );
}

export const VideoControls = observer(VideoControlsView);
