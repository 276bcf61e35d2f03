import { blackColors, darkColors, lightColors } from '../../src/design-system/colors';

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_FILL = [
  ...['background', 'card', 'softFill', 'track'].flatMap((fill) => [
    ['text', fill],
    ['textSecondary', fill],
  ]),
  ...['success', 'warning', 'info', 'error'].flatMap((tone) => [
    [tone, `${tone}Fill`],
    [tone, 'card'],
  ]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onDarkSecondary', 'navy'],
];

test.each(Object.entries({ light: lightColors, dark: darkColors, black: blackColors }))(
  'text in the %s theme has a contrast of at least 4.5',
  (_name, colors) => {
    const failingPairs = TEXT_ON_FILL.filter(
      ([text, fill]) => computeContrast(colors[text], colors[fill]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
