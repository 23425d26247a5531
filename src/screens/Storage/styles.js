import { createStylesHook, GRID_GAP, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  flexible: { flex: 1 },
  scopeChip: { maxWidth: '36%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  rowTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  rowTitle: { flexShrink: 1 },
  bar: { height: 6, minWidth: 3, marginTop: SPACING.xs, backgroundColor: colors.foreground },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.md },
  link: { maxWidth: '55%', minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  linkTitle: { textAlign: 'right' },
  tiles: { flexDirection: 'row', gap: GRID_GAP },
  tile: { flexBasis: '25%', flexShrink: 1 },
  thumbnail: { aspectRatio: 1 },
  note: { paddingVertical: SPACING.sm },
}));
