import { BORDER, createStylesHook, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  label: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
    ...TILT.label,
  },
  accent: { backgroundColor: colors.accent },
  hatched: { paddingLeft: 21 },
  hatchedEdge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 16 },
  danger: { backgroundColor: colors.danger },
}));
