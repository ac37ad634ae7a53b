import { createFishPlate } from '../animals/fish/createFishPlate';
import type { FinColors } from '../animals/fish/finDefinition';
import type { BodyDefinition, Palette } from '../animals/fish/fishDefinition';
import { groupLayers } from '../drawing/compositing';
import type { Plate } from '../plate';

interface Coloration extends Pick<BodyDefinition, 'countershading' | 'markings' | 'overlays'> {
  palette: Palette;
  finColors: FinColors;
  lipColor: string;
}

const FEMALE: Coloration = {
  palette: { shadow: '#3d0f10', highlight: '#ffd9c4', outline: '#9c4038' },
  finColors: { membraneColor: '#c23c2e', rayColor: '#771816', highlightColor: '#f7a27e' },
  lipColor: '#cd4a3a',
  countershading: [
    [0, '#92201f'],
    [0.2, '#c42d27'],
    [0.72, '#e25a3c'],
  ],
  markings: [
    {
      kind: 'patch',
      outline: '246,230 400,190 530,220 532,330 462,412 350,420 290,372 250,310',
      color: '#f2c230',
      distortion: 'wavy',
      blur: 5,
    },
    {
      kind: 'patch',
      outline: '266,226 400,180 536,214 534,326 460,400 360,402 308,362 272,306',
      color: '#707881',
      distortion: 'wavy',
      blur: 5,
    },
    {
      kind: 'patch',
      outline: '790,280 884,304 886,352 846,372 800,352',
      color: '#fbd02c',
      distortion: 'wavy',
      blur: 4,
    },
  ],
};

const MALE: Coloration = {
  palette: { shadow: '#272224', highlight: '#f0e9e4', outline: '#7d7472' },
  finColors: { membraneColor: '#8b7b7a', rayColor: '#453a3c', highlightColor: '#d8c8c4' },
  lipColor: '#93877f',
  countershading: [
    [0, '#5a514d'],
    [0.22, '#857a73'],
    [0.7, '#c0b7b0'],
  ],
  overlays: [
    { kind: 'ellipse', center: [356, 352], radius: [22, 32], color: '#151215', opacity: 0.9, blur: 5 },
  ],
};

function createParrotfishPlate({ palette, finColors, lipColor, ...skin }: Coloration): Plate {
  return createFishPlate({
    palette,
    body: {
      ...skin,
      dorsalProfile:
        '98,379 106,357 150,320 212,281 290,251 380,236 480,234 590,246 700,274 790,304 860,319 930,316',
      ventralProfile:
        '100,399 111,420 165,452 245,485 345,506 460,513 575,504 685,480 780,449 860,430 930,434',
      scales: { rowCount: 8, length: 54, opacity: 0.72 },
      sheenOpacity: 0.18,
      grainOpacity: 0.22,
      lateralLine: { path: '335,300 450,284 590,294 760,332', dashes: '30 14', opacity: 0.2 },
    },
    head: {
      eye: { center: [212, 328], radius: 19, irisColor: '#eab23c' },
      operculum: '274,286 310,318 332,360 320,402 290,446 252,474 208,470',
      preoperculum: '252,326 262,374 250,416 220,438 184,440',
      scaledRegion: '190,380 240,358 272,298 304,322 322,360 310,402 280,444 220,432',
      nostrils: '164,338 175,332',
    },
    mouth: {
      corner: [146, 394],
      bend: 0,
      lips: { color: lipColor, upperWidth: 10, lowerWidth: 10 },
      teeth: [{ shape: 'beak', count: 1, length: 12, range: [0, 0.8] }],
    },
    fins: {
      colors: finColors,
      dorsal: [
        {
          startX: 336,
          endX: 826,
          spineCount: 9,
          rayCount: 10,
          spineWidth: 3.5,
          notchDepth: 0.04,
          tips: { lengths: [40, 54, 56, 56, 58, 58, 48], anglesDeg: [52, 56, 44] },
        },
      ],
      anal: [
        {
          startX: 622,
          endX: 822,
          spineCount: 3,
          rayCount: 9,
          spineWidth: 3.5,
          notchDepth: 0.04,
          tips: { lengths: [36, 56, 56, 54, 44], anglesDeg: [52, 54, 42] },
        },
      ],
      caudal: {
        rayCount: 13,
        tips: '1076,276 1106,306 1120,375 1106,444 1076,474',
        margins: [{ color: palette.highlight, width: 18, opacity: 0.6, blur: 4 }],
      },
      pectoral: {
        base: '332,394 333,412 328,430',
        tips: '492,384 490,420 452,456 390,466',
        rayCount: 12,
        opacity: 0.85,
      },
      pelvic: { base: '346,495 382,492', tips: '444,574 460,548 450,518', spineCount: 1, rayCount: 5 },
    },
  });
}

/** The sexes differ in colour, so a smaller male is shown above the female. */
export const plate: Plate = {
  draw: () => [
    groupLayers({ transform: 'translate(540 -30) scale(0.5)' }, createParrotfishPlate(MALE).draw()),
    groupLayers({ transform: 'translate(0 80)' }, createParrotfishPlate(FEMALE).draw()),
  ],
};
