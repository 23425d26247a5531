import { BORDER, createStylesHook, SPACING } from '@/theme';

const SWATCH_MARGIN = 3;

export const useStyles = createStylesHook((colors) => ({
  content: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  prompt: { gap: SPACING.xs },
  counter: { textAlign: 'right' },
  spaced: { marginTop: SPACING.sm },
  section: { marginTop: SPACING.md },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 36 },
  sectionTitle: { flex: 1 },
  years: { flexDirection: 'row', gap: SPACING.sm },
  yearCell: { flex: 1 },
  yearCover: {
    aspectRatio: 1,
    marginBottom: SPACING.xs,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  // Leaves each swatch a 44-point target on a 320-point screen.
  offlineNotice: { paddingHorizontal: SPACING.md },
  hueGrid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SWATCH_MARGIN },
  // The width leaves a margin for rounding, so that six swatches always fit in a row.
  hueCell: { flexBasis: '16%', flexGrow: 1, padding: SWATCH_MARGIN },
  swatch: { height: 44, borderWidth: BORDER.thin, borderColor: colors.foreground },
}));
