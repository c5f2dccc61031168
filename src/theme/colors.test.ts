import { applyAlpha, blendColors, DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = [
  'background',
  'editorBackground',
  'sheet',
  'raised',
  'card',
  'sheetCard',
  'fill',
  'accentTint',
  'recordTint',
];

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accentText', 'recordText'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['onFill', 'accentFill'],
  ['onFill', 'recordFill'],
  ['onLoop', 'loop'],
];

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  test('has a contrast of 4.5 for every text color on every surface', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) => getContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  test('has a contrast of 4.5 for text on every track fill', () => {
    const failingFills = colors.trackFills.filter(
      (fill) => getContrast(colors.onTrackFill, fill) < MIN_TEXT_CONTRAST,
    );
    expect(failingFills).toEqual([]);
  });
});

test('applyAlpha appends two hexadecimal digits', () => {
  expect(applyAlpha('#007AFF', 0.05)).toBe('#007AFF0d');
});

test('blendColors mixes each channel by alpha', () => {
  expect(blendColors('#FF0064', '#00FF00', 0.2)).toBe('rgb(204, 51, 80)');
});
