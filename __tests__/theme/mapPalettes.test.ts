import { MAP_PALETTES, PIN_COLORS } from '../../src/theme/mapPalettes';
import { computeContrastRatio } from '../support/contrastRatio';

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['sunlight', 7],
] as const)('the %s map palette', (themeName, minRatio) => {
  const { label, minorLabel, seaLabel, land, depthBands, zones } = MAP_PALETTES[themeName];

  it(`keeps labels at ${minRatio}:1 on land and at every depth`, () => {
    const pairs = [[label, land], [minorLabel, land], ...depthBands.map((band) => [seaLabel, band])];
    expect(pairs.filter(([text, background]) => computeContrastRatio(text, background) < minRatio)).toEqual(
      [],
    );
  });

  it('keeps zone outlines at 3:1 between the 10 m and 50 m contours', () => {
    const pairs = Object.values(zones).flatMap((color) =>
      depthBands.slice(1, 4).map((band) => [color, band]),
    );
    expect(pairs.filter(([line, background]) => computeContrastRatio(line, background) < 3)).toEqual([]);
  });
});

it.each(Object.entries(PIN_COLORS))('keeps the score on a %s pin at 7:1', (_, { text, fill }) => {
  expect(computeContrastRatio(text, fill)).toBeGreaterThanOrEqual(7);
});
