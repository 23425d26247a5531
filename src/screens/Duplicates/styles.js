import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  lastSearch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.accentTint,
  },
  lastSearchTexts: { flex: 1 },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  comparisonTexts: { flex: 1, gap: SPACING.xs },
  lastComparison: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER.thin,
    borderTopWidth: 0,
    borderColor: colors.foreground,
  },
  panel: { gap: SPACING.md },
  progress: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  progressTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
