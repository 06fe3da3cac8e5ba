import { darkColors, hues, inkOf, lightColors, washOf } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(share =>
      share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

const textPairs = [
  ...pairs(
    ['ink', 'inkSoft', ...hues.map(inkOf)],
    ['canvas', 'card', 'well', 'lane', 'brandWash'],
  ),
  ...pairs(['ink', 'inkSoft'], ['goodWash', 'amberWash', 'badWash']),
  ...pairs(['onBrand'], ['brand', 'brandPress', ...hues.map(inkOf)]),
  ...pairs(['toastInk', 'toastAction'], ['toast']),
  ...hues.map(hue => [inkOf(hue), washOf(hue)]),
  ['ink', 'match'],
];
const outlinePairs = pairs(
  ['edge', 'amberEdge', 'brand', 'badInk'],
  ['canvas', 'card'],
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  const weakerThan =
    ratio =>
    ([ink, ground]) =>
      contrast(colors[ink], colors[ground]) < ratio;

  it('gives all text a contrast of 4.5', () => {
    expect(textPairs.filter(weakerThan(4.5))).toEqual([]);
  });

  it('gives the outlines of controls a contrast of 3', () => {
    expect(outlinePairs.filter(weakerThan(3))).toEqual([]);
  });
});
