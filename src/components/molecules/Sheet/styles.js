import { BORDER, createStylesHook, MAX_CONTENT_WIDTH, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopWidth: BORDER.thick,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  handle: { paddingTop: 13, paddingBottom: 0 },
  handleIndicator: { width: 44, height: 4, borderRadius: 0, backgroundColor: colors.foreground },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  fullHeight: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginVertical: SPACING.sm },
  close: { marginRight: -10 },
}));
