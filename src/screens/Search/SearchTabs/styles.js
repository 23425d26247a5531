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
  filterMark: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACING.sm },
  title: { letterSpacing: 0.6 },
}));
