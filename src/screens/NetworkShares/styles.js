import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  sheetContent: { gap: SPACING.lg, paddingTop: SPACING.xs },
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.surface,
  },
  addressText: { flex: 1, minWidth: 0 },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: { minWidth: SPACING.lg },
  stepText: { flex: 1 },
}));
