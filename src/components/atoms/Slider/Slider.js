import CommunitySlider from '@react-native-community/slider';
import { Platform } from 'react-native';
import { TOUCH_TARGET_SIZE, useTheme } from '@/theme';
import thumbImage from '../../../../assets/images/slider-thumb.png';

const THUMB_SIZE = 28;

/** The community slider in the app's colors. `valueText` is what a screen reader announces. */
export function Slider({ label, valueText, style, ...sliderProps }) {
  const { colors } = useTheme();
  return (
    <CommunitySlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuetext={valueText}
      minimumTrackTintColor={colors.foreground}
      maximumTrackTintColor={colors.foreground}
      thumbImage={thumbImage}
      // iOS cannot load thumbImage without the legacy bridge and draws a disc; Android would tint it.
      thumbTintColor={Platform.OS === 'ios' ? colors.accent : undefined}
      thumbSize={THUMB_SIZE}
      tapToSeek
      style={[{ height: TOUCH_TARGET_SIZE }, style]}
      {...sliderProps}
    />
  );
}
