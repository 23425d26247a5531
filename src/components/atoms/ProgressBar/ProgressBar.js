import { View } from 'react-native';
import { Hatching } from '../Hatching/Hatching';
import { useStyles } from './styles';

/** `progress` is from 0 to 1, or null while the total is unknown. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percent = progress === null ? undefined : Math.floor(Math.min(1, progress) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      {progress === null && <Hatching color="accent" />}
      {percent > 0 && <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}
