import { createStylesHook, SPACING } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  sections: { gap: SPACING.xl },
  sliderRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  sliderTitle: { paddingVertical: SPACING.xs },
  sliderGroup: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  slider: { flex: 1 },
  sliderValue: { minWidth: 32, textAlign: 'right' },
  indexButtons: { marginTop: SPACING.lg },
}));
