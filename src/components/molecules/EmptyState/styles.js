import { BORDER, createStylesHook, SPACING } from '@/theme';

const MAX_WIDTH = 400;

export const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  illustration: { width: 280, height: 186, marginBottom: SPACING.lg },
  print: {
    position: 'absolute',
    width: 150,
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER.thick,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  leftPrint: { left: 6, top: 22, transform: [{ rotate: '-9deg' }] },
  rightPrint: {
    right: 4,
    top: 14,
    backgroundColor: colors.foreground,
    transform: [{ rotate: '8deg' }],
  },
  frontPrint: { left: 65, top: 0, transform: [{ rotate: '-1deg' }] },
  text: { maxWidth: MAX_WIDTH, paddingHorizontal: SPACING.sm, textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_WIDTH, gap: SPACING.lg, marginTop: SPACING.md },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
}));
