import { BORDER, createStylesHook, FONTS, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  invalidField: { borderWidth: BORDER.thick, borderColor: colors.dangerText },
  icon: { marginLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    fontFamily: FONTS.semiBold,
    fontSize: 17,
    color: colors.foreground,
  },
  suffix: { marginRight: SPACING.md },
  error: { flexDirection: 'row', gap: SPACING.sm },
  errorText: { flex: 1 },
}));
