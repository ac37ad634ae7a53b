import { PALETTES, type Palette, type Tone } from '../../src/theme/palettes';
import { computeContrastRatio } from '../support/contrastRatio';

const TONES: Tone[] = ['neutral', 'accent', 'good', 'fair', 'poor', 'invasive'];

/** Every text colour with each background that it is used on. */
function listTextPairs(palette: Palette): [string, string][] {
  const pageColors = [palette.background, palette.surface];
  const pairWith = (text: string, backgrounds: readonly string[]) =>
    backgrounds.map((background): [string, string] => [text, background]);
  return [
    ...pairWith(palette.text, [...pageColors, ...TONES.map((tone) => palette[tone].soft), palette.sea]),
    ...pairWith(palette.textMuted, [...pageColors, palette.neutral.soft]),
    ...pairWith(palette.onInverse, [palette.inverse]),
    ...pairWith(palette.onHero, palette.heroGradient),
    ...pairWith(palette.onHeroMuted, palette.heroGradient),
    ...pairWith(palette.onPlate, palette.plateGradient),
    ...TONES.flatMap((tone) => pairWith(palette[tone].onSolid, [palette[tone].solid])),
    ...TONES.flatMap((tone) => pairWith(palette[tone].text, [...pageColors, palette[tone].soft])),
  ];
}

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['sunlight', 7],
] as const)('the %s palette', (themeName, minRatio) => {
  const palette = PALETTES[themeName];

  it(`has a text contrast of at least ${minRatio}`, () => {
    const failingPairs = listTextPairs(palette).filter(
      ([text, background]) => computeContrastRatio(text, background) < minRatio,
    );

    expect(failingPairs).toEqual([]);
  });

  it('outlines inputs with a contrast of at least 3', () => {
    expect(computeContrastRatio(palette.controlBorder, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
