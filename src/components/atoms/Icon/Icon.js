import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '@/theme';

/** A decorative Material Design icon; the control around it carries the label. */
export function Icon({ name, size = 24, color = 'foreground', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
