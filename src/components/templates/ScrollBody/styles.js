import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

export const styles = StyleSheet.create({
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.lg },
});
