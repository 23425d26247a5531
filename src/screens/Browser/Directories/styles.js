import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';

export const CHIP_ROW_HEIGHT = 56;

export const styles = StyleSheet.create({
  chipRow: { flexGrow: 0, flexShrink: 0, height: CHIP_ROW_HEIGHT },
  chips: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { maxWidth: 240 },
  breadcrumb: { flexGrow: 0, marginBottom: SPACING.xs },
  crumbs: { alignItems: 'center', gap: SPACING.xs, minHeight: TOUCH_TARGET_SIZE },
  crumb: { justifyContent: 'center', minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  ancestorName: { textDecorationLine: 'underline' },
  placeholder: { paddingVertical: SPACING.xl, textAlign: 'center' },
});
