import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDER.thick,
    borderColor: colors.foreground,
  },
}));
