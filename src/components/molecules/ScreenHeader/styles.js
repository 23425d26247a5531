import { BORDER, createStylesHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 61,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: BORDER.thick,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  headerWithBack: { paddingLeft: 6, paddingRight: SPACING.md },
  titles: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
}));
