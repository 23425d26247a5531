import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  reversedRows: { flexWrap: 'wrap-reverse' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
