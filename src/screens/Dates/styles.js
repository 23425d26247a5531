import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  form: { gap: SPACING.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexShrink: 1, gap: 2 },
  monthButton: {
    justifyContent: 'center',
    minHeight: 54,
    paddingLeft: 10,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  invalidMonth: { borderWidth: BORDER.thick, borderColor: colors.dangerText },
  monthText: { fontSize: 17 },
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  thumbnail: { width: 48, height: 48 },
  changeTexts: { flex: 1 },
}));
