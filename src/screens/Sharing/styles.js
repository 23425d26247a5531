import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  names: { gap: SPACING.xs },
});
