import { BORDER, createStylesHook, FONTS, SPACING } from '@/theme';

const patternText = { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 };

export const useStyles = createStylesHook((colors) => ({
  form: { gap: SPACING.md },
  body: { flex: 1 },
  scrollingForm: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.divider },
  preview: { gap: 2, minHeight: 78, padding: 10, backgroundColor: colors.surface },
  progress: { marginTop: SPACING.xs },
  retryButton: { marginTop: SPACING.sm },
  pattern: { gap: SPACING.xs },
  patternField: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  invalidField: { borderWidth: BORDER.thick, borderColor: colors.dangerText },
  textPart: { justifyContent: 'center', minWidth: SPACING.sm, maxWidth: '100%', minHeight: 48 },
  lastTextPart: { flexGrow: 1 },
  textSizer: { ...patternText, paddingHorizontal: 5, opacity: 0 },
  textInput: {
    ...patternText,
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: '100%',
    padding: 0,
    paddingLeft: SPACING.xs,
    color: colors.foreground,
  },
  tokenButtons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
