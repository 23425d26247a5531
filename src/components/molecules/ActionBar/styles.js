import { BORDER, createStylesHook, SPACING, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  border: {
    borderTopWidth: BORDER.thick,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  // An item grows from the width of its title, so that long titles keep a gap on a narrow screen.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 144,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  compactItem: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: 6,
  },
  title: { paddingHorizontal: 3 },
  iconFrame: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center' },
  compactIconFrame: { width: 36 },
  activeIconFrame: {
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.accent,
    ...TILT.label,
  },
}));
