import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
  scrollingFooter: { marginTop: 'auto' },
  fixedFooter: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
