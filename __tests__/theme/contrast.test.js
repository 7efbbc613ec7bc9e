import { themes } from '../../src/theme/themes';

const MIN_CONTRAST_RATIO = 4.5;
const BODY_TEXT_COLORS = ['onSurface', 'onSurfaceVariant'];
const ALL_TEXT_COLORS = [...BODY_TEXT_COLORS, 'primary', 'secondary', 'error'];

const TEXT_COLORS_BY_BACKGROUND = {
  background: ALL_TEXT_COLORS,
  surface: ALL_TEXT_COLORS,
  primaryContainer: [...BODY_TEXT_COLORS, 'primary'],
  secondaryContainer: [...BODY_TEXT_COLORS, 'secondary'],
  primary: ['onPrimary'],
  error: ['onError'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
};

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(
  ([background, textColors]) => textColors.map(text => [text, background]),
);

describe.each(Object.keys(themes))('the %s theme', themeName => {
  const { colors } = themes[themeName];

  test.each(colorPairs)('%s text on %s reaches 4.5:1', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
