import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MINIMUM_CONTRAST_RATIO = 4.5;
const TEXT_ON_BACKGROUND_PAIRS = [
  ['text', 'background'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['primary', 'surface'],
  ['primary', 'background'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['danger', 'dangerContainer'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  test.each(TEXT_ON_BACKGROUND_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST_RATIO,
    );
  });
});
