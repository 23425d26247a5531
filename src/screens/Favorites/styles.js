import { BORDER, createStylesHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

const HALF_COLUMN_GAP = 5;

export const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -HALF_COLUMN_GAP,
  },
  tile: { gap: 2, paddingHorizontal: HALF_COLUMN_GAP },
  picture: { aspectRatio: 3 / 2, borderWidth: BORDER.thin, borderColor: colors.foreground },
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
  content: { gap: SPACING.xs },
  hint: { marginBottom: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  headingTitle: { flex: 1 },
  // The row scrolls to the edges of the screen, past the padding of the page.
  coverRow: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  coverRowContent: { gap: 2 * HALF_COLUMN_GAP, paddingHorizontal: SPACING.lg },
  cover: { gap: SPACING.xs },
  coverPicture: { aspectRatio: 1, borderWidth: BORDER.thin, borderColor: colors.foreground },
  stars: { flexDirection: 'row', alignItems: 'center', minHeight: 18 },
  clearButton: { marginTop: SPACING.lg },
}));
