import { BORDER, createStylesHook } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  track: { height: 12, borderWidth: BORDER.thin, borderColor: colors.foreground },
  fill: {
    height: '100%',
    backgroundColor: colors.accent,
    borderRightWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
}));
