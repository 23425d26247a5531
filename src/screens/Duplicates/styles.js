import { BORDER, createStylesHook, MAX_CONTENT_WIDTH, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  lastSearch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.accentTint,
  },
  lastSearchTexts: { flex: 1 },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  progress: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  progressTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
