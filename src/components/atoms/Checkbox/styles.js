import { BORDER, createStylesHook, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
    ...TILT.label,
  },
  checked: { backgroundColor: colors.accent },
}));
