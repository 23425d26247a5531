import { BORDER, createStylesHook, SPACING, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    gap: SPACING.lg,
    padding: 20,
    borderWidth: BORDER.thick,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
    ...TILT.dialog,
  },
  wideDialog: { maxWidth: 600, gap: SPACING.md },
}));
