import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const SURFACES = ['background', 'surface', 'surfaceVariant', 'pressed'];
const ACCENTS = [
  'primary',
  'highlight',
  'statusTooGreen',
  'statusSafe',
  'statusTooBrown',
  'statusEmpty',
  'tagNeutral',
];

/** Each text colour, and every background that it is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: SURFACES,
  onSurfaceVariant: SURFACES,
  primaryText: SURFACES,
  error: SURFACES,
  onAccent: [...ACCENTS, 'onAccentInverse'],
  onAccentInverse: ['onAccent'],
  onWarningContainer: ['warningContainer'],
  onErrorContainer: ['errorContainer', 'pressed'],
  onError: ['error'],
  onInverseSurface: ['inverseSurface'],
  highlight: ['inverseSurface'],
  onTabBar: ['tabBar'],
  primary: ['tabBar'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);
const OUTLINE_PAIRS = ['fieldOutline', 'controlOutline', 'highlightOutline'].flatMap((outline) => [
  [outline, 'background'],
  [outline, 'surface'],
]);

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('lists every "on" colour as a text colour', () => {
  const onColors = Object.keys(LIGHT_PALETTE).filter((name) => /^on[A-Z]/.test(name));
  expect(Object.keys(BACKGROUNDS_BY_TEXT_COLOR)).toEqual(expect.arrayContaining(onColors));
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_mode, palette) => {
  it.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(OUTLINE_PAIRS)('%s on %s has a contrast of at least 3', (outline, background) => {
    expect(calculateContrast(palette[outline], palette[background])).toBeGreaterThanOrEqual(3);
  });
});
