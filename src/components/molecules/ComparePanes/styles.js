import { createStylesHook, GRID_GAP, SPACING, THEMES } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, gap: GRID_GAP, backgroundColor: colors.foreground },
  panesSideBySide: { flexDirection: 'row' },
  pane: { flex: 1, minWidth: 0, backgroundColor: colors.background },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: THEMES.viewer.colors.background },
  // Out of the flow, so that the picture's size follows the pane and not the reverse.
  frame: { position: 'absolute', top: 0, left: 0 },
  status: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, pointerEvents: 'none' },
  note: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.badge,
    pointerEvents: 'none',
  },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
