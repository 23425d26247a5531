import { PixelRatio, Platform, Text } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TYPOGRAPHY, useTheme } from '@/theme';

const MIN_FITTED_FONT_SIZE = 9;

/**
 * React Native 0.86 ignores `minimumFontScale` and lets `adjustsFontSizeToFit` shrink text to 4
 * points. It reads `minimumFontSize` instead (see patches/README.md), on Android in pixels.
 */
function getMinimumFontSize() {
  return Platform.OS === 'android'
    ? PixelRatio.getPixelSizeForLayoutSize(MIN_FITTED_FONT_SIZE)
    : MIN_FITTED_FONT_SIZE;
}

/** `variant` names a TYPOGRAPHY entry and `color` a theme color. */
export function AppText({ variant = 'body', color = 'foreground', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      minimumFontSize={textProps.adjustsFontSizeToFit ? getMinimumFontSize() : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
