import { createFishPlate } from '../animals/fish/createFishPlate';
import { createRange } from '../drawing/geometry';
import { buildContour, type Profile } from '../drawing/profile';
import { strokePolylines } from '../drawing/shapes';
import type { Markup } from '../drawing/svg';

const FIN_MOTTLING = { color: '#5c5a30', radius: 3.4, spacing: 22, opacity: 0.45 };

/** The lines are faint and broken, unlike the continuous stripes of Sarpa salpa. */
function drawWavyLines(profile: Profile): Markup {
  const lines = createRange(11, 0.3, 0.85).map((depth, lineIndex) =>
    buildContour(profile, depth, 270 + (lineIndex % 3) * 26, 830 - (lineIndex % 2) * 70).map(
      ([x, y]) => [x, y + 2.2 * Math.sin(x / 13 + lineIndex * 2)] as const,
    ),
  );
  return strokePolylines(lines, {
    color: '#b8912a',
    width: 4,
    opacity: 0.74,
    dashes: '96 11 44 9 130 13',
    distortion: 'wavy',
    blur: 1.1,
  });
}

export const plate = createFishPlate({
  palette: { shadow: '#2b2f20', highlight: '#fbfcef', outline: '#83886a' },
  body: {
    dorsalProfile:
      '72,384 75,362 98,332 140,301 190,272 260,244 360,224 470,220 590,234 700,266 790,310 858,347 900,354 945,348',
    ventralProfile:
      '77,389 86,408 124,432 190,466 270,500 370,523 480,529 590,516 700,484 790,440 858,405 900,398 945,404',
    countershading: [
      [0, '#5a5f48'],
      [0.14, '#878b72'],
      [0.42, '#b2b5a4'],
      [0.72, '#e9eade'],
    ],
    grainOpacity: 0.2,
    sheenOpacity: 0.22,
    lateralLine: { path: '250,300 360,270 490,264 630,286 760,332 860,372 940,376', opacity: 0.22 },
    markings: [
      {
        kind: 'spots',
        region: '180,280 460,220 760,296 840,360 520,330 280,330',
        count: 46,
        radius: 13,
        color: '#454d30',
        opacity: 0.3,
        distortion: 'mottled',
        blur: 3,
      },
      {
        kind: 'spots',
        region: '200,280 460,220 760,296 840,360 520,340 280,330',
        count: 150,
        radius: 3,
        spacing: 13,
        color: '#e3e8d2',
        opacity: 0.35,
        blur: 1,
      },
      { kind: 'custom', draw: drawWavyLines },
      {
        kind: 'patch',
        outline: '70,370 130,296 220,262 220,316 150,368',
        color: '#666c44',
        opacity: 0.55,
        blur: 13,
      },
      { kind: 'ellipse', center: [226, 384], radius: [20, 38], color: '#e6dc9c', opacity: 0.5, blur: 10 },
    ],
  },
  head: {
    eye: { center: [164, 330], radius: 23, irisColor: '#d6c47c' },
    operculum: '220,304 248,334 262,374 250,416 222,450 184,456',
    preoperculum: '202,346 206,386 190,418 150,426',
    nostrils: '112,340 126,331',
    creases: ['86,354 106,368 114,390 108,404'],
  },
  mouth: {
    corner: [104, 390],
    lips: { color: '#a9a984', lowerColor: '#dcdcc6', upperWidth: 17, lowerWidth: 10 },
    teeth: [{ shape: 'incisor', count: 4, length: 4, range: [0.05, 0.5] }],
  },
  appendages: [{ paths: ['272,246 238,243'], width: [7, 0], color: '#a5a678', isBehindBody: true }],
  fins: {
    colors: { membraneColor: '#b0aa80', rayColor: '#595b34', highlightColor: '#f1f0cf' },
    dorsal: [
      {
        startX: 274,
        endX: 696,
        spineCount: 13,
        rayCount: 1,
        notchDepth: 0.27,
        raySpots: FIN_MOTTLING,
        tips: '306,184 384,146 490,134 620,152 748,200',
      },
      {
        startX: 694,
        endX: 848,
        rayCount: 9,
        raySpots: FIN_MOTTLING,
        tips: '746,200 804,218 858,266 886,324',
      },
    ],
    anal: [
      {
        startX: 490,
        endX: 704,
        spineCount: 7,
        rayCount: 1,
        notchDepth: 0.27,
        raySpots: FIN_MOTTLING,
        tips: '530,584 600,594 680,576 752,544',
      },
      {
        startX: 702,
        endX: 848,
        rayCount: 8,
        raySpots: FIN_MOTTLING,
        tips: '750,544 806,526 858,482 884,428',
      },
    ],
    caudal: {
      rayCount: 17,
      tips: '1134,246 1112,300 1074,352 1064,376 1074,400 1110,452 1130,504',
      membraneColor: '#9c9c78',
      raySpots: FIN_MOTTLING,
    },
    pectoral: {
      base: '266,384 270,400 266,416',
      tips: '402,362 398,396 366,428 316,440',
      rayCount: 16,
      membraneColor: '#d6d2a0',
      opacity: 0.62,
    },
    pelvic: {
      base: '318,502 346,508',
      tips: '398,584 412,562 412,536',
      spineCount: 1,
      rayCount: 4,
      membraneColor: '#cfcda6',
    },
  },
});
