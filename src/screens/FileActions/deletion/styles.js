import { createStylesHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

const THUMBNAIL_SIZE = 56;

export const useStyles = createStylesHook(() => ({
  option: { borderBottomWidth: 0, marginVertical: -SPACING.sm },
  copyNotes: { gap: SPACING.sm },
  copyRow: { flexDirection: 'row', gap: SPACING.md },
  copyWarning: { minHeight: TOUCH_TARGET_SIZE },
  copyText: { flex: 1, paddingTop: 1 },
  link: { textDecorationLine: 'underline' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
}));
