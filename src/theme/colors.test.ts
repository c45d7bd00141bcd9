import {COLORS_BY_SCHEME, GRADIENTS} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const PAGE_FILLS = ['background', 'surface', 'primaryTint', 'accentTint', 'errorTint'];
const HERO_TEXT_COLORS = ['onHero', 'onHeroMuted', 'onHeroAccent'];

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'accentText', 'error'].flatMap(text =>
    PAGE_FILLS.map(fill => [text, fill]),
  ),
  ...HERO_TEXT_COLORS.map(text => [text, 'inverseSurface']),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('%s theme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s is legible on %s', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(HERO_TEXT_COLORS)('%s is legible on every gradient stop', text => {
    const contrasts = Object.values(GRADIENTS)
      .flat()
      .map(stop => calculateContrast(colors[text], stop));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('outlines are visible on a surface', () => {
    expect(calculateContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});
