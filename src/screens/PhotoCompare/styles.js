import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  ratingRow: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
