import { BORDER, createStylesHook, SPACING, TILT } from '@/theme';

export const useStyles = createStylesHook((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.background },
  drawing: { position: 'absolute', inset: 0 },
  marker: { position: 'absolute', borderWidth: BORDER.thin, borderColor: colors.foreground },
  referenceMarker: { padding: BORDER.thick, backgroundColor: colors.accent, ...TILT.label },
  markerImage: { flex: 1 },
  markerBadge: { paddingHorizontal: 3, paddingVertical: 0 },
  scale: { position: 'absolute', left: SPACING.md, bottom: SPACING.md },
  scaleBar: {
    height: 6,
    borderWidth: BORDER.thin,
    borderTopWidth: 0,
    borderColor: colors.foreground,
  },
  place: { top: 0, left: 0, right: 'auto', bottom: 'auto', maxWidth: '80%' },
  changeButton: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderWidth: BORDER.thin,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
}));
