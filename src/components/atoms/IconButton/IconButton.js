import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

export function IconButton({ icon, size, color, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
