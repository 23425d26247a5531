import {
  createStylesHook,
  GRID_GAP,
  SPACING,
  TOUCH_TARGET_SIZE,
  UNAVAILABLE_OPACITY,
} from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  notes: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  sectionHeader: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  title: { flexShrink: 1 },
  textButton: { maxWidth: '50%', minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  textButtonTitle: { textAlign: 'right' },
  section: { paddingBottom: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GRID_GAP / 2 },
  tile: { aspectRatio: 1, padding: GRID_GAP / 2 },
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  unavailable: { opacity: UNAVAILABLE_OPACITY },
  tileName: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
  sheetContent: { gap: SPACING.md },
  sheetPreview: { height: 200 },
  smallSheetPreview: { height: 140 },
  gridNote: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
