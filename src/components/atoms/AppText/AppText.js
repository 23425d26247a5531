import { Text } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TYPOGRAPHY, useTheme } from '@/theme';

/** `variant` names a TYPOGRAPHY entry and `color` a theme color. */
export function AppText({ variant = 'body', color = 'foreground', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
