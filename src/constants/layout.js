export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const SCREEN_MARGIN = SPACE.xl;

export const RADIUS = { tile: 12, control: 16, card: 22, panel: 34, pill: 999 };

export const SIZE = {
  touchTarget: 48,
  avatar: 48,
  row: 72,
  primaryButton: 56,
  callControl: 62,
  callAction: 78,
  tabBar: 68,
};

export const CARD_SHADOW = '0 2px 10px rgba(31, 20, 40, 0.05)';

/** Windows at most this high or wide get tighter layouts. */
export const COMPACT_WINDOW = { height: 680, width: 350 };

export const TEXT_STYLES = {
  display: { fontSize: 34, fontWeight: '700' },
  screenTitle: { fontSize: 28, fontWeight: '700' },
  figure: { fontSize: 26, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  button: { fontSize: 17, fontWeight: '500' },
  rowTitle: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 17 },
  caption: { fontSize: 12, fontWeight: '500' },
  section: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
