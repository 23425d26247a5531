import { BORDER, createStylesHook } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  track: { width: 52, padding: 2, borderWidth: BORDER.thin, borderColor: colors.foreground },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 22, height: 22, backgroundColor: colors.foreground },
  knobOn: { backgroundColor: colors.onAccent },
}));
