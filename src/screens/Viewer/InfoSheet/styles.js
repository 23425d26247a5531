import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  searchableFact: { minHeight: TOUCH_TARGET_SIZE },
  factTexts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
