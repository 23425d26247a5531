import { StyleSheet } from 'react-native';
import { BORDER, createStylesHook, SPACING, TILT } from '@/theme';

const REJECTED_OPACITY = 0.45;

export const useStyles = createStylesHook((colors) => ({
  square: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mount: { padding: SPACING.xs, backgroundColor: colors.surface },
  // The outline keeps a white screenshot apart from a white page.
  thumbnail: {
    width: '100%',
    height: '100%',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  rejected: { opacity: REJECTED_OPACITY },
  selected: {
    margin: 1,
    borderWidth: BORDER.thin,
    borderColor: colors.onAccent,
    ...TILT.tile,
  },
  selectionFrame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    borderWidth: BORDER.thick,
    borderColor: colors.accent,
  },
  check: { paddingRight: 2, paddingBottom: 2, backgroundColor: colors.accent },
  badges: { position: 'absolute', right: 0, bottom: 0, maxWidth: '100%', alignItems: 'flex-end' },
  stackedBadge: { position: 'relative', maxWidth: '100%' },
  caption: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: 0,
    height: 22,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  name: { flex: 1 },
  value: { maxWidth: '50%' },
}));
