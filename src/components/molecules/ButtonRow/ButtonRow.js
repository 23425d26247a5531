import { Children } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/theme';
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

/** The choices of a dialog, with Cancel last: one below the other, or in rows in a short window. */
export function DialogChoices({ children }) {
  return useIsShortWindow() ? (
    <ButtonRow style={styles.reversedCells}>{children}</ButtonRow>
  ) : (
    <View style={styles.column}>{children}</View>
  );
}
