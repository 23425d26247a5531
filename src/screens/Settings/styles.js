import { createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  sections: { gap: SPACING.xl },
  sliderRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  sliderGroup: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  slider: { flex: 1 },
  sliderValue: { minWidth: 32, textAlign: 'right' },
  indexButtons: { marginTop: SPACING.lg },
}));
