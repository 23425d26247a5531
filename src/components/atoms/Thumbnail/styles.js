import { createStylesHook, UNAVAILABLE_OPACITY } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  kindLabel: { maxHeight: '100%', alignItems: 'center', gap: 2, overflow: 'hidden' },
  unavailable: { opacity: UNAVAILABLE_OPACITY },
}));
