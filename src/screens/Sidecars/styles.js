import { createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  body: { gap: SPACING.lg },
  summary: { gap: SPACING.xs, padding: SPACING.md, backgroundColor: colors.surface },
}));
