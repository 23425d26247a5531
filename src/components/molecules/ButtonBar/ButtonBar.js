import { View } from 'react-native';
import { useStyles } from './styles';

/** The footer of a screen with its main buttons, which are as wide as its content. */
export function ButtonBar({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}
