import { BORDER, createStylesHook, SPACING } from '@/theme';

const HALF_COLUMN_GAP = 5;

export const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -HALF_COLUMN_GAP,
  },
  tile: { gap: SPACING.xs, paddingHorizontal: HALF_COLUMN_GAP },
  picture: { aspectRatio: 1, borderWidth: BORDER.thin, borderColor: colors.foreground },
  emptyPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
  number: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onAccent,
  },
  directoryBadge: { paddingHorizontal: 6, paddingVertical: 5 },
  clearButton: { marginTop: SPACING.lg },
}));
