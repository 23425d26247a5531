import { BORDER, createStylesHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

const SWATCH_SIZE = 18;

export const useStyles = createStylesHook((colors) => ({
  flexible: { flex: 1 },
  pair: { borderWidth: BORDER.thin, borderColor: colors.foreground },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  secondSide: { borderTopWidth: BORDER.thin, borderColor: colors.foreground },
  sideLabel: { width: '28%', maxWidth: 120 },
  directoryList: { flex: 1, marginBottom: SPACING.sm },
  summary: { gap: SPACING.md },
  headline: { flexDirection: 'row', alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    gap: BORDER.thin,
    height: 22,
    padding: BORDER.thin,
    backgroundColor: colors.foreground,
  },
  barPart: { flexBasis: 0, minWidth: SPACING.xs },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    marginHorizontal: 3,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  missing: { backgroundColor: colors.danger },
  backedUp: { backgroundColor: colors.accent },
  unchecked: { backgroundColor: colors.secondaryText },
  backupUnchecked: { backgroundColor: colors.divider },
  progress: { gap: SPACING.md, paddingVertical: SPACING.lg },
  copies: { flexDirection: 'row', gap: SPACING.md },
  copyLink: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
}));
