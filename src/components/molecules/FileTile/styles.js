import { BORDER, createStylesHook, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  thumbnail: { flex: 1 },
  selectedThumbnail: {
    margin: 1,
    borderWidth: BORDER.thin,
    borderColor: colors.onAccent,
    ...TILT.tile,
  },
  selectionFrame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    borderWidth: BORDER.thick,
    borderColor: colors.accent,
  },
  check: { paddingRight: 2, paddingBottom: 2, backgroundColor: colors.accent },
}));
