import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  target: { paddingVertical: SPACING.xs, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 10,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  inverted: { backgroundColor: colors.foreground },
  hatchedEdge: { alignSelf: 'stretch', width: 16, marginLeft: -10 },
  title: { flexShrink: 1 },
}));
