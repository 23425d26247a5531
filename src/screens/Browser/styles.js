import { createStylesHook, SPACING, TILT } from '@/theme';
import { CHIP_ROW_HEIGHT } from './Directories/styles';

export const useStyles = createStylesHook((colors) => ({
  body: { flex: 1, overflow: 'hidden' },
  floatingButtons: {
    position: 'absolute',
    right: SPACING.lg,
    alignItems: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
  floatingRow: { flexDirection: 'row' },
  sortButton: { borderColor: colors.background, ...TILT.tile },
  searchButton: { borderColor: colors.onAccent },
  rearrangeChip: { position: 'absolute', top: SPACING.sm, alignSelf: 'center' },
  belowDirectoryChips: { marginTop: CHIP_ROW_HEIGHT },
}));
