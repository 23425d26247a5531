import { BORDER, createStylesHook, MAX_CONTENT_WIDTH, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: BORDER.thick, borderColor: colors.foreground },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
