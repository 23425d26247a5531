import { createStylesHook } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 5,
    paddingVertical: 2,
    backgroundColor: colors.badge,
  },
  topCorner: { top: 0, bottom: 'auto', paddingHorizontal: 3 },
  rejected: { backgroundColor: colors.danger },
  title: { flexShrink: 1 },
}));
