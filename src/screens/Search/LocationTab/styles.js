import { BORDER, createStylesHook, GRID_GAP, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  chooserHeader: { gap: SPACING.xs, padding: SPACING.lg },
  chooserRow: { gap: GRID_GAP, marginBottom: GRID_GAP },
  columns: { flex: 1, flexDirection: 'row' },
  topMap: { borderBottomWidth: BORDER.thin, borderColor: colors.foreground },
  sideMap: { flex: 1, borderRightWidth: BORDER.thin, borderColor: colors.foreground },
  radiusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  slider: { flex: 1 },
  radiusValue: { minWidth: 52, textAlign: 'right' },
  matchGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  note: { padding: SPACING.lg },
  resultsButton: { margin: SPACING.lg },
}));
