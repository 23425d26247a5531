import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { DEFAULT_MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme';
import { useStyles } from './styles';

const ICON_SIZE = 24;

/** A state or a warning inside a screen. `children` are its actions. */
export function Notice({
  icon = 'alert',
  iconColor = 'dangerText',
  title,
  message,
  hasOutline = true,
  style,
  children,
}) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE);
  const firstLineHeight = Math.max(ICON_SIZE, TYPOGRAPHY.bodyStrong.lineHeight * fontScale);
  return (
    <View aria-live="polite" style={[styles.notice, hasOutline && styles.outline, style]}>
      <View style={styles.titleRow}>
        <Icon
          name={icon}
          color={iconColor}
          size={ICON_SIZE}
          style={{ marginTop: (firstLineHeight - ICON_SIZE) / 2 }}
        />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      {message && (
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}
