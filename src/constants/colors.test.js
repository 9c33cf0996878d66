import {
  AVATAR_TINTS,
  CALL_GRADIENT,
  DARK_COLORS,
  INACTIVE_GRADIENT,
  LIGHT_COLORS,
  PROFILE_GRADIENTS,
} from './colors';

const MIN_CONTRAST = 4.5;

const SURFACES = [
  'background',
  'groupedBackground',
  'surface',
  'insetSurface',
  'track',
  'raisedSurface',
  'keypadPanel',
];

/** Each text color, with the fills that it is drawn on. */
const FILLS_BY_TEXT = {
  text: [...SURFACES, 'primaryContainer'],
  secondaryText: [...SURFACES, 'primaryContainer', 'outline'],
  primary: [...SURFACES, 'primaryContainer'],
  whitelist: ['background', 'surface', 'whitelistContainer'],
  blacklist: ['surface', 'blacklistContainer'],
  warning: ['groupedBackground', 'surface', 'warningContainer'],
  onAccent: ['accent', 'answer', 'decline', 'blacklistFill'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

const parseHex = hex =>
  [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));

// The formulas of WCAG 2.
const getLuminance = channels => {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (first, second) => {
  const luminances = [first, second].map(parseHex).map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(
    Object.entries(FILLS_BY_TEXT).flatMap(([text, fills]) =>
      fills.map(fill => [text, fill]),
    ),
  )('%s is readable on %s', (text, fill) => {
    expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

test.each([
  ...CALL_GRADIENT,
  ...INACTIVE_GRADIENT,
  ...Object.values(PROFILE_GRADIENTS).flat(),
])('white is readable on the gradient stop %s', stop => {
  expect(getContrast(LIGHT_COLORS.onAccent, stop)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

test.each(AVATAR_TINTS)('initials are readable in $dark', ({ light, dark }) => {
  expect(getContrast(light, dark)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
