import { skies } from './skies';
import { colors, swatches } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(swatches))('text reads on a %s badge', (_, { fill, ink }) => {
  expect(contrast(fill, colors[ink])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(skies))('white text reads on the upper %s sky', (_, { sky }) => {
  for (const shade of sky.slice(0, 2))
    expect(contrast(shade, colors.white)).toBeGreaterThanOrEqual(4.5);
});
