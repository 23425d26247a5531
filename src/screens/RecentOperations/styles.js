import { BORDER, createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.md, paddingTop: SPACING.lg },
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  kind: { flexGrow: 1, flexShrink: 1 },
  thumbnails: { maxWidth: 360 },
  detailsHeader: { paddingVertical: SPACING.sm },
  fileRow: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  fileTexts: { flex: 1 },
}));
