import { BORDER, createStylesHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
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
  icon: { marginRight: SPACING.md },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.accent,
  },
}));
