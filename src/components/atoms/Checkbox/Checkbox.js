import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** The box alone; the row around it is the control. `checked` is true, false or "mixed". */
export function Checkbox({ checked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && (
        <Icon
          name={checked === 'mixed' ? 'minus-thick' : 'check-bold'}
          size={20}
          color="onAccent"
        />
      )}
    </View>
  );
}
