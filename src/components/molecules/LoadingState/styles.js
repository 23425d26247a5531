import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: 260,
    paddingVertical: SPACING.xl,
  },
  title: { textAlign: 'center' },
});
