import { BORDER, createStylesHook, SPACING, TILT, TOUCH_TARGET_SIZE } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  regular: { minHeight: 50, paddingHorizontal: SPACING.lg, borderWidth: BORDER.thick },
  small: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md, borderWidth: BORDER.thin },
  primary: { backgroundColor: colors.accent, ...TILT.button },
  danger: { backgroundColor: colors.danger, ...TILT.button },
  inverted: { backgroundColor: colors.foreground },
  dashed: { borderStyle: 'dashed' },
  title: { flexShrink: 1, textAlign: 'center' },
}));
