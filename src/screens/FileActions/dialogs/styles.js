import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  panel: { gap: SPACING.sm, padding: SPACING.md, backgroundColor: colors.surface },
  nameChange: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  field: { gap: SPACING.xs },
  recentRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  recentDestinations: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  activity: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  reason: { gap: SPACING.xs },
  pathBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    borderBottomWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  path: { flex: 1, paddingVertical: SPACING.xs },
  upButton: { marginLeft: -10 },
  newDirectoryButton: { marginRight: -10 },
  directoryList: { flex: 1, marginBottom: SPACING.sm },
  note: { paddingVertical: SPACING.lg },
}));
