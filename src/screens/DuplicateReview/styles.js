import { BORDER, createStylesHook, MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

// The height of a card with two identical files on a phone.
const TYPICAL_CARD_HEIGHT = 190;
const THUMBNAIL_SIZE = 56;
const MIN_STATUS_WIDTH = 84;

export const useStyles = createStylesHook((colors) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  shrinking: { flexShrink: 1 },
  notices: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.sm,
    backgroundColor: colors.surface,
  },
  noteText: { flex: 1 },
  placeholder: {
    height: TYPICAL_CARD_HEIGHT,
    marginBottom: SPACING.md,
    backgroundColor: colors.surface,
  },
  card: {
    marginBottom: SPACING.md,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
  },
  inactiveCard: { borderStyle: 'dashed', backgroundColor: colors.surface },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  cardTitles: { flex: 1, paddingLeft: SPACING.xs },
  cardButtons: { flexDirection: 'row' },
  cardNotice: { marginBottom: SPACING.sm, marginHorizontal: SPACING.sm },
  cardAction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE + SPACING.sm,
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  memberBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
  },
  memberTexts: { flexGrow: 1, flexShrink: 1 },
  path: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, marginRight: SPACING.sm },
  sourceIcon: { marginRight: SPACING.sm },
  status: { alignItems: 'center', minWidth: MIN_STATUS_WIDTH },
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
