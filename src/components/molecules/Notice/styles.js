import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  notice: { gap: SPACING.md },
  outline: {
    padding: SPACING.lg,
    borderWidth: BORDER.thick,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1, paddingTop: 1 },
}));
