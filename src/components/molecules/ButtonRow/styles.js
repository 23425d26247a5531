import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  reversedRows: { flexWrap: 'wrap-reverse' },
  reversedCells: { flexDirection: 'row-reverse' },
  column: { gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
