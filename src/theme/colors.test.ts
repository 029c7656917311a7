import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { TONE_COLORS } from './tones';

// The relative luminance and contrast ratio of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tones = Object.values(TONE_COLORS);
const textColorNames = ['text', ...tones.map(({ foreground }) => foreground)];
const TEXT_PAIRS = [
  ...textColorNames.flatMap((name) =>
    ['background', 'surface', 'muted'].map((fill) => [name, fill]),
  ),
  ...tones.map(({ foreground, fill }) => [foreground, fill]),
  ['text', 'raisedSurface'],
  ['placeholder', 'surface'],
  ['onAccent', 'accent'],
];
const GRAPHIC_COLOR_NAMES = [
  'controlOutline',
  ...Object.keys(LIGHT_COLORS).filter((name) => name.startsWith('chart')),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (foreground, fill) => {
    expect(getContrastRatio(colors[foreground], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_COLOR_NAMES)('gives %s on a card a contrast of 3', (name) => {
    expect(getContrastRatio(colors[name], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
