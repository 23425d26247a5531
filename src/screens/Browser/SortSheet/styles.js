import { BORDER, createStylesHook } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  direction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '58%',
    minHeight: 35,
    paddingHorizontal: 10,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  directionTitle: { flexShrink: 1 },
}));
