import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  factTexts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
