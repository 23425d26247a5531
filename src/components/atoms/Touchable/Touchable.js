import { Pressable } from 'react-native';
import { styles } from './styles';

/** The base of every control: a role, a pressed state and a disabled state. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  hasPressedStyle = true,
  hasDisabledStyle = true,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && hasPressedStyle && styles.pressed,
        isDisabled && hasDisabledStyle && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
