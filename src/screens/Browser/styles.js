import { BORDER, createStylesHook, SPACING, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  body: { flex: 1, overflow: 'hidden' },
  floatingButtons: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
  // The outline keeps the button apart from a photo of its own color.
  sortButton: {
    flexShrink: 1,
    outlineWidth: BORDER.thin,
    outlineStyle: 'solid',
    outlineColor: colors.background,
    ...TILT.tile,
  },
  rearrangeChip: { position: 'absolute', top: SPACING.sm, alignSelf: 'center' },
}));
