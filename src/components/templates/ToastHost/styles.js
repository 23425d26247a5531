import { BORDER, createStylesHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    padding: SPACING.xs,
    borderWidth: BORDER.thin,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
  },
  errorToast: { borderColor: colors.foreground, backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.accent,
  },
}));
