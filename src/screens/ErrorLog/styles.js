import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  list: { gap: 0 },
  buttons: { marginVertical: SPACING.lg },
});
