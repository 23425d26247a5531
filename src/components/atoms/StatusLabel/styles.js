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
  danger: { backgroundColor: colors.danger },
}));
