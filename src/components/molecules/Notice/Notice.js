import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useStyles } from './styles';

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
  return (
    <View aria-live="polite" style={[styles.notice, hasOutline && styles.outline, style]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={iconColor} />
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
