import { createCaudalKeel } from '../animals/fish/caudalKeel';
import { createFishPlate } from '../animals/fish/createFishPlate';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createFinSheen, createMetallicSheen } from '../animals/fish/sheen';
import { createRange } from '../drawing/geometry';
import type { Profile } from '../drawing/profile';
import { createRandom } from '../drawing/random';
import { drawRibbons } from '../drawing/ribbon';
import type { Markup } from '../drawing/svg';

const head = {
  eye: { center: [122, 360], radius: 13, irisColor: '#d2d2bd' },
  operculum: '204,326 234,346 250,378 242,408 218,432 182,440',
  preoperculum: '178,340 196,370 196,400 178,418 150,422',
  nostrils: '82,362 99,358',
  creases: ['56,409 102,412 148,411'],
} satisfies HeadDefinition;

const BAR_COUNT = 34;

function drawWavyBars(profile: Profile): Markup {
  const random = createRandom(BAR_COUNT);
  const paths = createRange(BAR_COUNT, 284, 930).map((x) => {
    const phaseRad = x / 70 + random(-0.7, 0.7);
    return createRange(9, random(0.12, 0.26), random(0.82, 0.96)).map((depth) =>
      profile.getPoint(x + 3.6 * Math.sin(depth * 17 + phaseRad) + random(-1.2, 1.2), depth),
    );
  });
  return drawRibbons(paths, { width: [1, 6, 7.5, 5, 7, 5, 1], color: '#263a52', opacity: 0.74, blur: 1.1 });
}

export const plate = createFishPlate({
  palette: { shadow: '#16222e', highlight: '#fafdff', outline: '#6b8192' },
  body: {
    dorsalProfile:
      '28,378 56,361 124,331 210,308 330,294 470,288 590,290 720,308 840,336 940,359 996,364 1036,354',
    ventralProfile:
      '31,401 54,414 124,433 210,447 330,460 470,467 590,466 720,447 840,418 940,394 996,389 1036,399',
    countershading: [
      [0, '#26465f'],
      [0.11, '#4c7d98'],
      [0.28, '#9bb8c4'],
      [0.46, '#c6d2d8'],
      [0.74, '#e9edee'],
    ],
    sheenOpacity: 0.26,
    lateralLine: {
      path: '222,338 350,330 480,334 590,344 640,356 668,392 704,406 770,396 840,388 940,377',
      width: 2.6,
      opacity: 0.8,
    },
    markings: [
      { kind: 'stripes', depths: [0.22], startX: 200, width: 14, color: '#62c6c0', opacity: 0.4, blur: 5 },
      ...createMetallicSheen(head),
      { kind: 'custom', draw: drawWavyBars },
      {
        kind: 'spots',
        region: '320,436 520,442 720,426 720,440 520,460 320,452',
        count: 26,
        radius: 3,
        spacing: 14,
        color: '#3a4d61',
        opacity: 0.45,
        blur: 0.8,
      },
      { kind: 'ellipse', center: [1040, 376], radius: [50, 40], color: '#35495c', opacity: 0.85, blur: 14 },
    ],
    overlays: createCaudalKeel([950, 377], [1040, 377], 10, '#223242'),
  },
  head,
  mouth: {
    corner: [138, 396],
    bend: 0.01,
    lips: { color: '#64849a', lowerColor: '#c2ccd2', upperWidth: 4, lowerWidth: 5 },
    maxilla: { outline: '60,376 104,380 142,386 145,399 104,389', color: '#adbcc6' },
    teeth: [{ shape: 'pointed', count: 10, length: 9, range: [0.05, 0.72] }],
  },
  fins: {
    colors: { membraneColor: '#52677a', rayColor: '#1c2a39', highlightColor: '#b2c4d3' },
    dorsal: [
      {
        startX: 276,
        endX: 548,
        spineCount: 16,
        rayCount: 0,
        spineWidth: 3,
        notchDepth: 0.14,
        tips: { lengths: [54, 48, 38, 32, 24, 10], anglesDeg: [54, 52, 42] },
        membraneColor: '#34527c',
      },
      {
        startX: 558,
        endX: 664,
        rayCount: 17,
        tips: '648,198 638,238 648,272 678,292',
        bend: [0.1, 0],
        rayOpacity: 0.5,
      },
    ],
    anal: [
      {
        startX: 594,
        endX: 690,
        rayCount: 18,
        tips: '678,550 668,514 678,480 704,460',
        bend: [-0.1, 0],
        rayOpacity: 0.45,
        membraneColor: '#bcc7ce',
        rayColor: '#62727f',
        highlightColor: '#ffffff',
      },
    ],
    finlets: [
      {
        side: 'dorsal',
        startX: 686,
        endX: 980,
        count: 10,
        height: 15,
        color: '#4c6377',
        edgeColor: '#6b8192',
      },
      {
        side: 'ventral',
        startX: 712,
        endX: 980,
        count: 9,
        height: 15,
        color: '#a2b0ba',
        edgeColor: '#5b6e7e',
      },
    ],
    caudal: {
      rayCount: 30,
      tips: '1168,214 1130,282 1100,338 1088,376 1100,414 1130,470 1168,538',
      bend: [0.1, -0.1],
      rayOpacity: 0.6,
      markings: createFinSheen(['1046,356 1084,290 1148,230', '1046,396 1084,462 1148,522'], 16),
    },
    pectoral: {
      base: '252,374 254,387 252,401',
      tips: '372,384 328,396 298,410 270,411',
      rayCount: 16,
      bend: [0.1, -0.02],
      rayOpacity: 0.55,
      markings: createFinSheen(['260,381 308,377 358,383'], 9),
    },
    pelvic: {
      base: '270,445 292,448',
      tips: '330,480 318,470 310,458',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#c2ccd2',
      rayColor: '#667684',
    },
  },
});
