import { BORDER, createStylesHook, SPACING } from '@/theme';

const SWATCH_MARGIN = 3;

export const useStyles = createStylesHook((colors) => ({
  prompt: { gap: SPACING.xs },
  counter: { textAlign: 'right' },
  section: { marginTop: SPACING.xs },
  // Leaves each swatch a 44-point target on a 320-point screen.
  offlineNotice: { paddingHorizontal: SPACING.md },
  hueGrid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SWATCH_MARGIN },
  // The width leaves a margin for rounding, so that six swatches always fit in a row.
  hueCell: { flexBasis: '16%', flexGrow: 1, padding: SWATCH_MARGIN },
  swatch: { height: 44, borderWidth: BORDER.thin, borderColor: colors.foreground },
}));
