import { View } from 'react-native';
import { useStyles } from './styles';

/** The switch alone; the row around it is the control. */
export function Toggle({ isOn }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.knob, isOn && styles.knobOn]} />
    </View>
  );
}
