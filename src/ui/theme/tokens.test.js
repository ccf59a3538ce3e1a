import { CATEGORIES } from '../../../functions/domain/categories.js';
import { CATEGORY_STYLES } from './categoryStyles.js';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './tokens.js';

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_PAIRS = [
  ...['text', 'textMuted', 'link', 'success', 'warning', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'card'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'snackbarAction', background: 'snackbar' },
  { foreground: 'textMuted', background: 'mapControl' },
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test.each(TEXT_COLOR_PAIRS)('$foreground on $background has a contrast of 4.5', (pair) => {
    expect(
      getContrastRatio(colors[pair.foreground], colors[pair.background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(CATEGORIES)('the white glyph of %s has a contrast of 4.5', (category) => {
  expect(getContrastRatio('#FFFFFF', CATEGORY_STYLES[category].color)).toBeGreaterThanOrEqual(4.5);
});
