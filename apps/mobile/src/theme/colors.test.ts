import { darkColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'warning', 'danger'].flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ['textSecondary', 'surfaceMuted'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHero', 'heroEnd'],
  ['onHeroSecondary', 'heroEnd'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors meet WCAG AA', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(colors.tones))('%s tone', (_name, tone) => {
    expect(getContrastRatio(tone.foreground, tone.background)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('control border on %s', (background) => {
    expect(getContrastRatio(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
