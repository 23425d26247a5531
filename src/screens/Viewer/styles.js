import { createStylesHook } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
