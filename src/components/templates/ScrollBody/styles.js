import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
});
