import { PRIMARY_GRADIENT, THEME_COLORS } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['neutral', 'info', 'warning', 'primary', 'success', 'danger'];
const SURFACES = ['background', 'card', 'cardStrong', 'sheet', 'invalid'];

const TEXT_AND_FILL_PAIRS = [
  ...['foreground', 'muted', 'primary', 'danger'].flatMap((text) =>
    SURFACES.map((fill) => [text, fill]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Soft`],
    ['neutral', `${tone}Soft`],
    [tone, 'card'],
  ]),
  ['onFill', 'primaryFill'],
  ['onFill', 'dangerFill'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isLegible(textColor, fillColor) {
  const luminances = [textColor, fillColor].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) >= MIN_TEXT_CONTRAST;
}

test.each(['light', 'dark'])('text has 4.5:1 contrast on its fills in the %s theme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  expect(
    TEXT_AND_FILL_PAIRS.filter(([text, fill]) => !isLegible(colors[text], colors[fill])),
  ).toEqual([]);
});

test('a button label has 4.5:1 contrast on each gradient stop', () => {
  expect(PRIMARY_GRADIENT.filter((stop) => !isLegible(THEME_COLORS.light.onFill, stop))).toEqual(
    [],
  );
});
