import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  area: {
    justifyContent: 'center',
    minHeight: 220,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  shortArea: { minHeight: 0 },
  emptyArea: { borderStyle: 'dashed' },
  hoveredArea: {
    borderStyle: 'solid',
    borderWidth: BORDER.thick,
    backgroundColor: colors.surface,
  },
  hint: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  hintText: { textAlign: 'center' },
  image: { height: 200, backgroundColor: colors.surface },
  shortImage: { height: 96 },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderTopWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  name: { flex: 1 },
}));
