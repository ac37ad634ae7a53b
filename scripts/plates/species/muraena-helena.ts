import { createBodyAxis } from '../animals/fish/bodyAxis';
import { createFishPlate } from '../animals/fish/createFishPlate';
import { drawFin } from '../animals/fish/fin';
import { parsePoints } from '../drawing/geometry';

const OUTLINE_COLOR = '#85683f';
const AXIS = createBodyAxis(
  '330,192 480,160 650,140 830,144 970,192 1016,296 940,384 780,402 600,392 440,410 350,490 372,600 490,652 640,656 790,646 930,630 1050,600 1140,556',
  [164, 158, 150, 142, 132, 120, 106, 90, 72, 52, 8],
);
const TRUNK_REGION = AXIS.buildBand(-0.05, 1.05, [0.01, 1]);
const BLOTCH_PAINT = { color: '#e0bc5a', opacity: 0.9, distortion: 'mottled', blur: 1.4 } as const;
/** The last rays converge on the axis, so the two fins meet around the tip of the tail. */
const RAY_ANGLES_DEG = [...Array<number>(24).fill(62), -4];
const FINS = [
  AXIS.buildFin({
    side: 'dorsal',
    range: [0, 1],
    lengths: [2, 38, 42, 42, 42, 40, 38, 34, 36, 34, 26],
    anglesDeg: RAY_ANGLES_DEG,
    rayCount: 150,
  }),
  AXIS.buildFin({
    side: 'ventral',
    range: [0.44, 1],
    lengths: [2, 24, 26, 26, 26, 26, 26],
    anglesDeg: RAY_ANGLES_DEG,
    rayCount: 90,
  }),
];
const FIN_STYLE = {
  membraneColor: '#5a3f28',
  rayColor: '#1d120b',
  highlightColor: '#a88650',
  rayOpacity: 0.3,
  markings: [
    {
      kind: 'spots',
      count: 260,
      radius: 4,
      spacing: 13,
      color: '#d6b45c',
      opacity: 0.65,
      distortion: 'rough',
    },
  ],
  margins: [{ color: '#ecd792', width: 6, opacity: 0.8, dashes: '9 13' }],
} as const;

export const plate = createFishPlate({
  palette: { shadow: '#170e08', highlight: '#f3dfae', outline: OUTLINE_COLOR },
  body: {
    dorsalProfile: [...parsePoints('46,228 48,212 76,195 124,176 170,146 236,120'), ...AXIS.buildContour(0)],
    ventralProfile: [...parsePoints('58,276 68,289 124,294 200,299 276,292'), ...AXIS.buildContour(1)],
    countershading: [[0, '#4d3221']],
    sheenOpacity: 0,
    grainOpacity: 0.16,
    markings: [
      {
        kind: 'patch',
        outline: '30,220 160,140 280,110 270,200 190,250',
        color: '#26170f',
        opacity: 0.65,
        blur: 18,
      },
      {
        kind: 'patch',
        outline: '70,296 190,262 330,240 400,270 260,310',
        color: '#96744a',
        opacity: 0.7,
        blur: 14,
      },
      {
        kind: 'cells',
        region: TRUNK_REGION,
        cellSize: 15,
        gap: 8,
        color: '#b8934e',
        opacity: 0.5,
        distortion: 'mottled',
      },
      {
        kind: 'spots',
        region: AXIS.buildBand(-0.05, 1.05, [0.07, 1]),
        count: 150,
        radius: 18,
        spacing: 42,
        ...BLOTCH_PAINT,
      },
      { kind: 'spots', region: AXIS.buildBand(0, 1, [0, 0.07]), count: 22, radius: 9, ...BLOTCH_PAINT },
      {
        kind: 'spots',
        region: TRUNK_REGION,
        count: 1100,
        radius: 4,
        spacing: 12,
        color: '#331f14',
        opacity: 0.88,
        distortion: 'rough',
      },
      {
        kind: 'spots',
        region: TRUNK_REGION,
        count: 380,
        radius: 2,
        spacing: 12,
        color: '#f0dc9c',
        opacity: 0.6,
      },
      {
        kind: 'cells',
        region: '120,182 240,118 390,100 400,264 270,292 196,232',
        cellSize: 9,
        gap: 5.5,
        color: {
          start: [110, 0],
          end: [380, 0],
          stops: [
            [0, '#d9b65a', 0.08],
            [1, '#d9b65a', 0.66],
          ],
        },
        distortion: 'rough',
      },
    ],
    overlays: [
      { kind: 'ellipse', center: [186, 246], radius: [13, 10], color: '#0d0806', opacity: 0.8, blur: 4 },
      {
        kind: 'ribbons',
        paths: ['60,208 130,184 190,152 280,134'],
        width: 16,
        color: '#fff1cc',
        opacity: 0.22,
        blur: 6,
      },
      {
        kind: 'ribbons',
        paths: [AXIS.buildContour(0), AXIS.buildContour(1)],
        width: [0, 46, 46, 42, 38, 32, 24, 4],
        color: '#170e08',
        opacity: 0.5,
        blur: 10,
      },
      {
        kind: 'ribbons',
        paths: [[...parsePoints('90,204 210,172'), ...AXIS.buildContour(0.34)]],
        width: 26,
        color: '#fff1cc',
        opacity: 0.24,
        blur: 8,
      },
      { kind: 'ellipse', center: [346, 208], radius: [20, 16], color: '#0d0806', opacity: 0.9, blur: 4 },
      {
        kind: 'ribbons',
        paths: ['335,212 346,213 357,206'],
        width: 2.4,
        color: '#8a6c48',
        opacity: 0.6,
        blur: 0.8,
      },
    ],
  },
  head: {
    eye: { center: [118, 205], radius: 13, irisColor: '#d5cba4' },
    creases: ['214,250 262,250 312,236', '204,268 260,270 320,254', '186,226 202,246 192,270'],
  },
  mouth: {
    corner: [186, 246],
    bend: 0.04,
    lips: { color: '#553a26', lowerColor: '#7a5b3a', upperWidth: 8, lowerWidth: 8 },
    teeth: [{ shape: 'pointed', count: 10, length: 13, range: [0.05, 0.74] }],
  },
  appendages: [
    {
      paths: ['64,210 54,200 46,196', '114,188 112,178 108,171'],
      width: [9, 6, 5],
      color: '#5c3f29',
      isBehindBody: true,
    },
  ],
  fins: { colors: FIN_STYLE, dorsal: [], anal: [] },
  drawBackground: () => FINS.map((fin) => drawFin({ ...fin, ...FIN_STYLE }, OUTLINE_COLOR)),
});
