import {
  BORDER,
  createStylesHook,
  DISABLED_OPACITY,
  MAX_CONTENT_WIDTH,
  SPACING,
  TILT,
  TOUCH_TARGET_SIZE,
} from '@/theme';

export const STRIP_TILE_SIZE = TOUCH_TARGET_SIZE;
/** Text over the photo grows less than running text, so that the photo stays visible. */
export const MAX_OVERLAY_FONT_SCALE = 1.4;
/** A narrower screen has no room for the date, and has Tag under More. */
export const MIN_REGULAR_WIDTH = 360;
const STRIP_HEIGHT = 64;
const MAX_PANEL_WIDTH = 480;

export const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { pointerEvents: 'none' },
  barBackground: {
    position: 'absolute',
    inset: 0,
    opacity: 0.84,
    backgroundColor: colors.background,
  },
  middle: { flex: 1, pointerEvents: 'box-none' },
  status: { alignSelf: 'center', width: '100%', maxWidth: MAX_PANEL_WIDTH },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  noticeWithoutButton: { paddingRight: SPACING.md },
  noticeText: { flex: 1, paddingVertical: SPACING.xs },
  spinner: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  chipRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  tagChip: { flexShrink: 1, maxWidth: '60%' },
  pairSwitch: {
    marginLeft: 'auto',
    marginVertical: SPACING.xs,
    backgroundColor: colors.background,
  },
  lowerControls: { pointerEvents: 'box-none' },
  handleHint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING.xs,
    maxWidth: '80%',
    marginTop: SPACING.xs,
    marginRight: SPACING.md,
    padding: SPACING.sm,
    backgroundColor: colors.foreground,
    pointerEvents: 'none',
  },
  handleHintText: { flexShrink: 1 },

  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 6,
  },
  titles: { flex: 1, marginHorizontal: SPACING.xs },
  hdrNote: { alignSelf: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },

  bottomBar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  wideBottomBar: { flexDirection: 'row', alignItems: 'flex-end' },
  widePanel: { flex: 1 },
  wideActions: { width: '48%', minWidth: 312, maxWidth: 420 },
  ratingRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  wideRatingRow: { height: STRIP_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.lg },

  stripRow: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  // The margin mirrors the drag handle, so that the current thumbnail is centered.
  strip: { flex: 1, height: STRIP_HEIGHT, marginLeft: TOUCH_TARGET_SIZE + 6, overflow: 'hidden' },
  stripTile: {
    position: 'absolute',
    left: '50%',
    top: (STRIP_HEIGHT - STRIP_TILE_SIZE) / 2,
    marginLeft: -STRIP_TILE_SIZE / 2,
  },
  stripThumbnail: { width: STRIP_TILE_SIZE, height: STRIP_TILE_SIZE },
  stripBadges: { position: 'absolute', inset: 0 },
  stripOutline: { borderWidth: BORDER.thin, borderColor: colors.accent },

  panel: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
  disabledSlider: { opacity: DISABLED_OPACITY },
  sliderText: { fontVariant: ['tabular-nums'] },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  growingButton: { flex: 1 },
  slideshowPanel: { gap: SPACING.xs, paddingBottom: SPACING.md },
  wideSlideshowPanel: {
    flexDirection: 'row',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  checkedControl: { backgroundColor: colors.foreground },
  controlTitle: { flexShrink: 1 },
  playButton: { minWidth: 56, height: 54, backgroundColor: colors.accent, ...TILT.button },
}));
