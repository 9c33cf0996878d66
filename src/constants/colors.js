const SHARED_COLORS = {
  /** Fills that carry `onAccent` content in both themes. */
  accent: '#D12C4B',
  answer: '#12805C',
  decline: '#D92D20',
  blacklistFill: '#4A4458',
  onAccent: '#FFFFFF',
  /** Translucent layers on a gradient. */
  overlay: 'rgba(255, 255, 255, 0.14)',
  overlayDark: 'rgba(0, 0, 0, 0.18)',
  backdrop: '#000000',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  groupedBackground: '#F7F6F8',
  surface: '#FFFFFF',
  insetSurface: '#F3F1F5',
  /** A recessed area, and the keys or segments that stand on it. */
  track: '#F3F1F5',
  raisedSurface: '#FFFFFF',
  keypadPanel: '#F3F1F5',
  text: '#1F1F1F',
  secondaryText: '#6B6773',
  outline: '#ECEAEF',
  primary: '#CC2A49',
  primaryContainer: '#FFF0F3',
  primaryMuted: '#F3C4CD',
  whitelist: '#0F7552',
  whitelistContainer: '#E3F6EE',
  blacklist: '#4A4458',
  blacklistContainer: '#ECE9F1',
  warning: '#8A5200',
  warningContainer: '#FFF3DC',
  inverseSurface: '#2B292E',
  onInverseSurface: '#F5F3F7',
  inversePrimary: '#FF9AAA',
  ripple: 'rgba(31, 31, 31, 0.1)',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#1A1A1A',
  groupedBackground: '#1A1A1A',
  surface: '#262428',
  insetSurface: '#38353C',
  track: '#1A1A1A',
  raisedSurface: '#38353C',
  keypadPanel: '#262428',
  text: '#F5F3F7',
  secondaryText: '#A9A5B0',
  outline: '#38353C',
  primary: '#FF8095',
  primaryContainer: '#3A2229',
  primaryMuted: '#643D45',
  whitelist: '#5FD6A6',
  whitelistContainer: '#17342A',
  blacklist: '#CFC8DE',
  blacklistContainer: '#37323F',
  warning: '#FFC66B',
  warningContainer: '#3A2C12',
  inverseSurface: '#F5F3F7',
  onInverseSurface: '#1F1F1F',
  inversePrimary: '#B8203D',
  ripple: 'rgba(245, 243, 247, 0.12)',
};

/** Light and dark shades of one hue; a theme uses one as the fill and the other as the text. */
export const AVATAR_TINTS = [
  { light: '#FDE2E7', dark: '#A61E3A' },
  { light: '#DFF0FB', dark: '#135A86' },
  { light: '#EFE3F8', dark: '#6B2287' },
  { light: '#FFECD6', dark: '#8A4500' },
  { light: '#E0F4E9', dark: '#0F6B4B' },
];

export const BRAND_GRADIENT = ['#D12C4B', '#8A2387'];
export const CALL_GRADIENT = ['#2B0F35', '#6E1C6F', '#C22B55'];
export const INACTIVE_GRADIENT = ['#6B6773', '#4B4850'];

export const PROFILE_GRADIENTS = {
  available: ['#12805C', '#0B5E6B'],
  meeting: ['#1F6FD0', '#4338A8'],
  focus: BRAND_GRADIENT,
  blacklistOnly: ['#5B5470', '#2E2A3B'],
  blockAll: ['#B3261E', '#5F1018'],
};
