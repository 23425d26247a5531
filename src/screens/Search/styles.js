import { BORDER, createStylesHook, DISABLED_OPACITY, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  scopeChip: { maxWidth: '60%' },
  // One row: stacked buttons and the keyboard would hide the form on a small screen.
  buttonRow: { flexDirection: 'row', gap: SPACING.md },
  buttonColumn: { flexDirection: 'column-reverse', gap: SPACING.md },
  mainButton: { paddingHorizontal: SPACING.sm },
  wideButton: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  progress: { gap: SPACING.sm },
  statusProgress: { paddingTop: SPACING.sm },
  settingProgress: { paddingVertical: SPACING.md },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  statusText: { flex: 1 },
  textButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
  banner: { borderBottomWidth: BORDER.thin, borderColor: colors.foreground },
  bannerChips: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  chipSwatch: { width: 18, height: 18, borderWidth: BORDER.thin, borderColor: colors.foreground },
  bannerNote: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
