import { darkColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = [
  'text',
  'textMuted',
  'textSubtle',
  'primary',
  'expense',
  'transfer',
  'warning',
];

const TOKEN_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background =>
    TEXT_TOKENS.map(text => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['primary', 'primaryContainer'],
  ['warning', 'warningContainer'],
  ['danger', 'dangerContainer'],
  ['onHeaderMuted', 'headerEnd'],
  ['onHeaderError', 'headerEnd'],
  ['toastAction', 'toast'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme has a contrast of at least 4.5', (_mode, colors) => {
  const failingPairs = TOKEN_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
