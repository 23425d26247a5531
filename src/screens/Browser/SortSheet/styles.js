import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  direction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 35,
    paddingHorizontal: 10,
    backgroundColor: colors.foreground,
  },
  directionTitle: { flexShrink: 1 },
  layoutGroups: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.sm },
  layoutGroup: { flex: 1, gap: SPACING.xs },
  layoutChoices: { flexDirection: 'row', gap: 6 },
  layoutChoice: { flex: 1, borderWidth: BORDER.thin, borderColor: colors.foreground },
  layoutPicture: { padding: 2, backgroundColor: colors.surface },
  layoutName: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
  currentLayoutName: { backgroundColor: colors.foreground },
}));
