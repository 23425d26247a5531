import { Children } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

/** Buttons side by side, or one above the other when their titles do not fit. */
export function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

/** Cancel, then the action. Stacked, the action comes first, as in every other dialog. */
export function DialogButtonRow({ children }) {
  return <ButtonRow style={styles.reversedRows}>{children}</ButtonRow>;
}
