import { BORDER, createStylesHook, TOUCH_TARGET_SIZE } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  control: { flexDirection: 'row', borderWidth: BORDER.thin, borderColor: colors.foreground },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: TOUCH_TARGET_SIZE - 2 * BORDER.thin,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divided: { borderLeftWidth: BORDER.thin, borderColor: colors.foreground },
  selected: { backgroundColor: colors.foreground },
}));
