import { BORDER, createStylesHook, FONTS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

const ROW_HEIGHT = 46;

export const useStyles = createStylesHook((colors) => ({
  operator: { alignSelf: 'flex-start', minWidth: 122 },
  rowWithHints: { gap: SPACING.xs },
  // On a narrow screen or with large text the value wraps below the field, which then takes the whole width.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  invalidRow: { borderColor: colors.dangerText },
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minWidth: 120,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    backgroundColor: colors.foreground,
  },
  fieldTitle: { flexShrink: 1 },
  negation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderLeftWidth: BORDER.thin,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
  },
  activeNegation: { backgroundColor: colors.danger },
  choice: { flex: 1, justifyContent: 'center', minHeight: ROW_HEIGHT, paddingLeft: SPACING.md },
  value: { flexGrow: 1000, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: ROW_HEIGHT,
    paddingLeft: SPACING.md,
    paddingRight: 0,
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    color: colors.foreground,
  },
  boundInput: { paddingLeft: 0, textAlign: 'center' },
  dates: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  dateBound: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  dateButton: {
    flex: 1,
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  suggestions: { marginHorizontal: -SPACING.lg },
  suggestionChips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
