import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(colors) {
  const tones = Object.entries(colors.tones);
  const foregrounds = [
    ['text', colors.text],
    ['secondaryText', colors.secondaryText],
    ...tones.map(([name, tone]) => [name, tone.foreground]),
  ];
  return [
    ...foregrounds.flatMap(([name, color]) => [
      [`${name} on page`, color, colors.page],
      [`${name} on card`, color, colors.card],
    ]),
    ...tones.map(([name, tone]) => [`${name} on its tint`, tone.foreground, tone.background]),
    ['secondaryText on the accent tint', colors.secondaryText, colors.tones.accent.background],
    ['secondaryText on a disabled button', colors.secondaryText, colors.track],
  ];
}

test('the contrast ratio of black on white is 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_, colors) => {
  test.each(listPairs(colors))('%s has sufficient contrast', (_, foreground, background) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each([...BRAND_COLORS.primaryGradient, ...BRAND_COLORS.avatars])(
  'onPrimary has sufficient contrast on %s',
  (background) => {
    const ratio = getContrastRatio(BRAND_COLORS.onPrimary, background);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
