import { createStylesHook, MAX_CONTENT_WIDTH, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
  sideFooter: { width: '32%', paddingTop: SPACING.lg, paddingRight: SPACING.lg },
  fixedFooter: { borderTopWidth: 1, borderColor: colors.divider },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
