import { BORDER, createStylesHook, MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

// The height of a card with one row of members on a phone.
const TYPICAL_CARD_HEIGHT = 310;

export const useStyles = createStylesHook((colors) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  shrinking: { flexShrink: 1 },
  notices: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  uncompared: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: colors.surface,
  },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  placeholder: {
    height: TYPICAL_CARD_HEIGHT,
    marginBottom: SPACING.md,
    backgroundColor: colors.surface,
  },
  card: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  inactiveCard: { borderStyle: 'dashed', backgroundColor: colors.surface },
  cardRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  cardTitle: { flex: 1, minWidth: 120, paddingVertical: SPACING.md },
  cardNotice: { marginBottom: SPACING.md, marginHorizontal: SPACING.xs },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
  },
  members: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  member: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  thumbnail: {
    width: '100%',
    aspectRatio: 1,
    marginBottom: SPACING.xs,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  status: { position: 'absolute', top: SPACING.xs, left: SPACING.xs, maxWidth: '94%' },
  reason: {
    marginTop: SPACING.xs,
    paddingLeft: SPACING.xs,
    borderLeftWidth: BORDER.thick,
    borderColor: colors.danger,
  },
  footer: { borderTopWidth: BORDER.thick, borderColor: colors.foreground },
  footerButtons: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footerButton: { paddingHorizontal: SPACING.xs },
  sourceCount: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
