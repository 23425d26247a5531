import { StyleSheet } from 'react-native';
import { GRID_GAP } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP },
  smallRow: { maxWidth: 280 },
  cell: { flexBasis: '20%', flexShrink: 1, aspectRatio: 1 },
  fillingCell: { flexGrow: 1 },
});
