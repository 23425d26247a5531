import { BORDER, createStylesHook, SPACING } from '@/theme';
import { MOSAIC_SIZE } from './encodeMosaic';

export const OVERVIEW_SIZE = 96;

const FILL = { position: 'absolute', inset: 0 };
const TOP_LEFT = { position: 'absolute', left: 0, top: 0 };

export const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  viewport: { flex: 1 },
  accessibilityControl: FILL,
  untouchable: { pointerEvents: 'none' },

  backdrop: { ...TOP_LEFT, width: MOSAIC_SIZE, overflow: 'hidden', pointerEvents: 'none' },
  mosaicImage: { ...TOP_LEFT, width: '100%', aspectRatio: 1, pointerEvents: 'none' },
  layer: FILL,
  block: TOP_LEFT,
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  // Widens FileTile's own frame, which is thin on a zoomed-out map.
  selectedTile: { backgroundColor: colors.accent },

  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  hintText: { textAlign: 'center' },

  overview: {
    position: 'absolute',
    left: SPACING.lg,
    borderWidth: BORDER.thick,
    borderColor: colors.foreground,
    backgroundColor: colors.surface,
  },
  sampleRatio: {
    width: OVERVIEW_SIZE,
    paddingBottom: BORDER.thin,
    textAlign: 'center',
    backgroundColor: colors.foreground,
  },
  overviewContent: { width: OVERVIEW_SIZE, overflow: 'hidden' },
  marker: { ...TOP_LEFT, borderWidth: 1, borderColor: colors.onAccent },
  markerAccent: { flex: 1, borderWidth: BORDER.thin, borderColor: colors.accent },
}));
