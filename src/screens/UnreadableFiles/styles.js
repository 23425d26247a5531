import { createStylesHook, MAX_CONTENT_WIDTH, SPACING } from '@/theme';

const ICON_FRAME_SIZE = 52;

export const useStyles = createStylesHook((colors) => ({
  list: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  introduction: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 82,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  iconFrame: {
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
