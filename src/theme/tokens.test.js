import tokens from './tokens.json';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'surfaceMuted', 'accentMuted'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accentText', 'danger'].flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ['danger', 'dangerMuted'],
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['onInverse', 'danger'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(tokens.colors))('the %s palette', (_colorScheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets the contrast minimum for text', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'surface'])('inputBorder on %s meets the contrast minimum for controls', (background) => {
    expect(getContrast(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
