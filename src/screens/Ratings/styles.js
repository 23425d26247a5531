import { BORDER, createStylesHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

const MAX_BAR_WIDTH = 420;

export const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
  },
  reject: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  rejected: { backgroundColor: colors.danger },
  rejectTitle: { flexShrink: 1 },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
  starOutline: { position: 'absolute' },
  sheetContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));
