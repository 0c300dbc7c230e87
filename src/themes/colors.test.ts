import { darkColors, lightColors } from './colors';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'info',
  'warning',
  'error',
];
const BACKGROUND_COLORS = [
  'background',
  'surface',
  'surfaceRaised',
  'inputBackground',
  'sheetBackground',
];

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_COLORS)(
    '%s has a contrast of 4.5 on every background',
    textColor => {
      const contrasts = BACKGROUND_COLORS.map(background =>
        getContrast(colors[textColor], colors[background]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
