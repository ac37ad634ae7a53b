import { createBodyAxis } from '../animals/fish/bodyAxis';
import { createFishPlate } from '../animals/fish/createFishPlate';
import { drawFin } from '../animals/fish/fin';
import type { FinDefinition } from '../animals/fish/finDefinition';
import { parsePoints } from '../drawing/geometry';

const OUTLINE_COLOR = '#76845e';
const BLUE = '#58b4de';
const FIN_COLORS = { membraneColor: '#d6c3a0', rayColor: '#80704a', highlightColor: '#fbeedb' };
const AXIS = createBodyAxis(
  '600,160 760,158 920,188 1050,270 1096,396 1040,520 910,586 760,598 620,578 480,560',
  [70, 80, 86, 86, 82, 76, 66, 50, 32, 20],
);
const OPPOSED_FIN = {
  range: [0.74, 0.79],
  lengths: [116, 90, 68, 50, 37, 28, 22],
  anglesDeg: [40, 40, 34],
} as const;
const FINS: FinDefinition[] = [
  AXIS.buildFin({ ...OPPOSED_FIN, side: 'dorsal', rayCount: 15 }),
  AXIS.buildFin({ ...OPPOSED_FIN, side: 'ventral', rayCount: 14 }),
  {
    base: '490,553 488,569',
    tips: '392,492 396,522 420,553 388,576 378,606',
    rayCount: 14,
    bend: [-0.1, 0.1],
  },
];

export const plate = createFishPlate({
  palette: { shadow: '#222b18', highlight: '#f6fbe8', outline: OUTLINE_COLOR },
  body: {
    dorsalProfile: [
      ...parsePoints('46,205 54,196 90,194 220,178 350,160 430,144 478,128 530,126'),
      ...AXIS.buildContour(0),
    ],
    ventralProfile: [
      ...parsePoints('36,212 48,223 92,219 220,206 350,196 430,195 490,197 545,197'),
      ...AXIS.buildContour(1),
    ],
    countershading: [[0, '#8b915a']],
    sheenOpacity: 0,
    markings: [
      {
        kind: 'ribbons',
        paths: [[...parsePoints('50,196 350,160 480,130'), ...AXIS.buildContour(0.04)]],
        width: [8, 26, 44, 44, 36, 10],
        color: '#535b34',
        blur: 6,
      },
      {
        kind: 'spots',
        count: 300,
        radius: 5,
        color: '#39411f',
        opacity: 0.25,
        distortion: 'mottled',
        blur: 1.5,
      },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: [[...parsePoints('50,220 350,192 480,190'), ...AXIS.buildContour(0.86)]],
        width: [6, 16, 28, 28, 22, 6],
        color: '#e6e9da',
        opacity: 0.8,
        blur: 5,
      },
      { kind: 'ribbons', paths: [AXIS.buildContour(1)], width: 12, color: '#222b18', opacity: 0.3, blur: 4 },
      {
        kind: 'ribbons',
        paths: [[...parsePoints('70,203 350,172 480,150'), ...AXIS.buildContour(0.42)]],
        width: 12,
        color: '#f1f7cf',
        opacity: 0.35,
        blur: 4,
      },
      {
        kind: 'ribbons',
        paths: [AXIS.buildContour(0.16, [0, 0.94]), AXIS.buildContour(0.56, [0.06, 0.94])],
        width: 4.5,
        color: BLUE,
        opacity: 0.8,
        blur: 0.8,
      },
      {
        kind: 'spots',
        region: AXIS.buildBand(0.3, 0.42, [0.01, 0.92]),
        count: 400,
        radius: 4.6,
        spacing: 20,
        color: BLUE,
        opacity: 0.95,
        blur: 0.8,
      },
    ],
  },
  head: {
    eye: { center: [484, 156], radius: 19, irisColor: '#cfd29a', pupilScale: [0.64, 0.52] },
    operculum: '566,134 596,146 604,168 588,190 548,196',
    nostrils: '444,156',
    creases: ['84,206 240,189 440,172', '522,140 530,166 516,190'],
  },
  mouth: {
    corner: [68, 212],
    bend: 0,
    lips: { color: '#9aa26e', lowerColor: '#d2d6b4', upperWidth: 5, lowerWidth: 6 },
  },
  appendages: [
    {
      paths: ['484,560 400,552 300,560 200,590 110,596 40,566'],
      width: [11, 7.5, 6, 2.5],
      color: '#87966c',
      isBehindBody: true,
    },
  ],
  fins: {
    colors: FIN_COLORS,
    dorsal: [],
    anal: [],
    pectoral: {
      base: '612,164 614,176 610,188',
      tips: '684,172 686,200 668,224 640,226',
      rayCount: 15,
      opacity: 0.88,
    },
    pelvic: { base: '812,194 828,198', tips: '842,242 858,238 864,222', rayCount: 6 },
  },
  drawBackground: () => FINS.map((fin) => drawFin({ ...fin, ...FIN_COLORS }, OUTLINE_COLOR)),
});
