import { BORDER, createStylesHook, SPACING, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: BORDER.thick, borderColor: colors.foreground },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.xs,
  },
  activeTab: { backgroundColor: colors.foreground, ...TILT.button },
  title: { letterSpacing: 0.6 },
}));
