const INK = '#1A1A1A';
const WHITE = '#FFFFFF';

const SHARED_COLORS = {
  accent: '#00FF00',
  onAccent: INK,
  danger: '#B44A35',
  onDanger: WHITE,
  scrim: 'rgba(0, 0, 0, 0.6)',
  // Badges lie on photos, so they are the same in every theme.
  badge: 'rgba(20, 20, 20, 0.86)',
  onBadge: WHITE,
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  foreground: '#F5F5F2',
  background: '#141414',
  dangerText: '#E0765F',
  secondaryText: '#A8A8A4',
  surface: '#242424',
  divider: '#3A3A3A',
  hatching: 'rgba(0, 255, 0, 0.26)',
  accentTint: 'rgba(0, 255, 0, 0.14)',
  water: '#22303A',
};

export const THEMES = {
  light: {
    isDark: false,
    colors: {
      ...SHARED_COLORS,
      foreground: INK,
      background: WHITE,
      dangerText: '#B44A35',
      secondaryText: '#5F5F5F',
      surface: '#F2F2F0',
      divider: '#D9D9D6',
      hatching: 'rgba(0, 255, 0, 0.42)',
      accentTint: 'rgba(0, 255, 0, 0.16)',
      water: '#DDE5EA',
    },
  },
  dark: { isDark: true, colors: DARK_COLORS },
  viewer: { isDark: true, colors: { ...DARK_COLORS, foreground: WHITE, background: '#000000' } },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const BORDER = { thin: 2, thick: 3 };
export const GRID_GAP = 2;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const DISABLED_OPACITY = 0.4;
export const UNAVAILABLE_OPACITY = 0.35;

const rotateBy = (degrees) => ({ transform: [{ rotate: `${degrees}deg` }] });

export const TILT = {
  button: rotateBy(-1),
  label: rotateBy(-2),
  dialog: rotateBy(1),
  tile: rotateBy(2),
};

export const FONTS = {
  slab: 'RobotoSlab-Black',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
};

const slab = { fontFamily: FONTS.slab, textTransform: 'uppercase', letterSpacing: 1 };

export const TYPOGRAPHY = {
  title: { ...slab, fontSize: 28, lineHeight: 36 },
  subtitle: { ...slab, fontSize: 22, lineHeight: 29 },
  heading: { ...slab, fontSize: 18, lineHeight: 24 },
  fileHeading: { fontFamily: FONTS.slab, fontSize: 18, lineHeight: 24 },
  button: { ...slab, fontSize: 15, lineHeight: 20, letterSpacing: 1.5 },
  label: { ...slab, fontSize: 13, lineHeight: 18 },
  smallLabel: { ...slab, fontSize: 11, lineHeight: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
};

/** Large type and text on photos grow less than running text, which grows to 200%. */
export const MAX_FONT_SCALES = {
  title: 1.2,
  subtitle: 1.3,
  heading: 1.4,
  fileHeading: 1.4,
  button: 1.5,
  label: 1.5,
  smallLabel: 1.4,
  badge: 1.25,
  input: 1.7,
};
export const DEFAULT_MAX_FONT_SCALE = 2;
