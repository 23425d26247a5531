import { BORDER, createStylesHook, SPACING, TILT, TOUCH_TARGET_SIZE } from '@/theme';
import { SECTION_HEADER_HEIGHT } from './gridGeometry';

export const HANDLE_HEIGHT = 48;
const MAX_LABEL_WIDTH = 260;

export const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  tile: { position: 'absolute' },
  highlightedTile: {
    borderWidth: 2 * BORDER.thick,
    borderColor: colors.accent,
    outlineWidth: BORDER.thin,
    outlineOffset: -BORDER.thin,
    outlineStyle: 'solid',
    outlineColor: colors.foreground,
  },
  sectionHeader: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SECTION_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  sectionTitle: { flex: 1 },
  scroller: { position: 'absolute', top: SPACING.sm, right: 0 },
  labelFrame: {
    position: 'absolute',
    right: TOUCH_TARGET_SIZE,
    width: MAX_LABEL_WIDTH,
    height: HANDLE_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  handleTarget: { width: TOUCH_TARGET_SIZE, alignItems: 'flex-end' },
  untouchable: { pointerEvents: 'none' },
  handle: {
    width: 28,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER.thin,
    borderRightWidth: 0,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
  },
  scrollerLabel: {
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: BORDER.thin,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    ...TILT.label,
  },
}));
