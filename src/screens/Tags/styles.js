import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';

export const styles = StyleSheet.create({
  editorList: { flex: 1, marginBottom: SPACING.sm },
  searchField: { marginVertical: SPACING.sm },
  note: { paddingVertical: SPACING.lg },
});
