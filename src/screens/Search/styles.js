import { BORDER, createStylesHook, DISABLED_OPACITY, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  scopeChip: { maxWidth: '57%' },
  // Always one row: stacked buttons and the keyboard would hide the form on a small screen.
  buttonRow: { flexDirection: 'row', gap: SPACING.md },
  mainButton: { flex: 1, paddingHorizontal: SPACING.sm },
  inlineButton: { alignSelf: 'flex-start' },
  disabled: { opacity: DISABLED_OPACITY },
  progress: { gap: SPACING.sm },
  settingProgress: { paddingVertical: SPACING.md },
  banner: { borderBottomWidth: BORDER.thin, borderColor: colors.foreground },
  bannerBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  bannerTitle: { flex: 1 },
  bannerDetails: { borderTopWidth: BORDER.thin, borderColor: colors.foreground },
  bannerChips: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  bannerNote: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
