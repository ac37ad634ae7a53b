import { createOctopusPlate } from '../animals/cephalopods/createOctopusPlate';

const SHADOW_COLOR = '#3a1710';
const NEAR_WIDTHS = [96, 82, 66, 50, 34, 18, 1];
const FAR_WIDTHS = [76, 66, 54, 41, 28, 15, 1];

export const plate = createOctopusPlate({
  body: '502,236 488,200 496,168 520,158 546,164 572,144 610,142 644,146 690,104 762,62 850,50 928,80 962,150 936,224 862,270 776,278 706,262 668,284 676,335 690,390 590,430 460,385 470,322 500,284',
  protrusions: [
    '640,250 690,268 734,288 744,304 728,320 684,316 640,316',
    '572,156 582,137 590,131 598,138 612,152',
    '712,100 724,77 746,84',
    '796,62 814,46 834,60',
    '886,70 909,63 920,88',
  ],
  nearArms: [
    {
      path: '550,325 450,368 345,368 258,320 218,238 224,158 192,96 132,84 94,122 106,166 136,176 156,158 152,138 140,134',
      widths: NEAR_WIDTHS,
      rollDeg: [170, 115, 75, 30, -35, -75, -80],
      suckerStart: 0.22,
    },
    {
      path: '555,350 468,445 375,508 272,526 172,500 90,514 54,574 82,630 136,630 154,600 142,576 122,574 114,586',
      widths: NEAR_WIDTHS,
      rollDeg: [170, 130, 75, 25, -45, -75, -80],
      suckerStart: 0.24,
    },
    {
      path: '580,350 556,470 516,572 450,655 364,696 282,690 240,648 256,604 298,600 314,622 306,642 290,644',
      widths: NEAR_WIDTHS,
      rollDeg: [180, 150, 88, 62, 58, 70, 80],
      suckerStart: 0.28,
    },
    {
      path: '605,350 646,470 694,572 764,654 856,694 944,682 986,628 962,580 916,580 902,604 910,624 926,626',
      widths: NEAR_WIDTHS,
      rollDeg: [-180, -150, -88, -58, -50, -68, -80],
      suckerStart: 0.28,
    },
    {
      path: '620,325 716,410 818,474 930,500 1044,488 1124,432 1144,358 1106,308 1056,318 1048,360 1066,374 1084,368 1088,354',
      widths: NEAR_WIDTHS,
      rollDeg: [-180, -125, -72, -42, -40, -65, -80],
      suckerStart: 0.24,
    },
  ],
  farArms: [
    {
      path: '560,335 460,312 388,258 366,186 386,118 366,60 320,48 296,78 306,100 324,102 333,90',
      widths: FAR_WIDTHS,
      rollDeg: [90, 70, 35, 0, -45, -75, -80],
      suckerStart: 0.2,
    },
    {
      path: '630,320 740,342 840,372 932,358 994,296 1026,216 1072,168 1124,174 1136,214 1120,232 1102,226 1097,212',
      widths: FAR_WIDTHS,
      rollDeg: [-130, -90, -50, -15, 30, 70, 80],
      suckerStart: 0.15,
    },
    {
      path: '590,400 604,510 596,600 574,664 592,714 644,722 672,690 664,666 646,662 635,672',
      widths: FAR_WIDTHS,
      rollDeg: [0, 0, 5, -10, -45, -70, -80],
    },
  ],
  skin: { color: '#9e6344', shadowColor: SHADOW_COLOR, gloss: 0.09, grainOpacity: 0.12 },
  mottling: [
    { color: '#a39782', opacity: 0.7, wavelength: 91 },
    { color: '#6c2c1b', opacity: 0.7, wavelength: 45 },
    { color: '#d8bc98', opacity: 0.4, wavelength: 29 },
    { pattern: 'veins', color: '#4a1d12', opacity: 0.3, wavelength: 13 },
  ],
  tubercles: {
    count: 420,
    radius: 4,
    color: '#b67a54',
    tipColor: '#f6dfc0',
    shadowColor: SHADOW_COLOR,
    opacity: 0.6,
  },
  oralColor: '#e2b08e',
  suckerColors: { rim: '#f5e3cc', cup: '#d09c7e', shadow: '#62301f' },
  markings: [
    {
      kind: 'ribbons',
      paths: ['650,280 690,286 732,302'],
      width: [4, 34, 26],
      color: '#dba57c',
      opacity: 0.75,
      blur: 5,
    },
    {
      kind: 'ribbons',
      paths: ['640,304 684,319 730,322', '650,250 696,266 750,286'],
      width: 7,
      color: SHADOW_COLOR,
      opacity: 0.7,
      blur: 2.5,
    },
    { kind: 'patch', outline: '734,292 740,304 728,317 724,304', color: '#2a100b', blur: 0.8 },
    { kind: 'ribbons', paths: ['496,174 494,196 500,220'], width: 13, color: '#a8844e', blur: 0.6 },
    {
      kind: 'ribbons',
      paths: ['496,170 503,196 501,224', '486,196 499,196'],
      width: 5,
      color: '#1c0f0a',
      blur: 0.5,
    },
    {
      kind: 'ribbons',
      paths: ['640,146 662,190 672,240 664,296'],
      width: 20,
      color: SHADOW_COLOR,
      opacity: 0.5,
      blur: 8,
    },
    {
      kind: 'ribbons',
      paths: ['540,158 532,195 540,240'],
      width: 14,
      color: SHADOW_COLOR,
      opacity: 0.4,
      blur: 6,
    },
    {
      kind: 'ribbons',
      paths: ['668,128 692,180 698,236', '696,104 718,146 726,190'],
      width: 3,
      color: SHADOW_COLOR,
      opacity: 0.4,
      distortion: 'rough',
    },
  ],
  eye: {
    center: [594, 188],
    radius: 25,
    pupil: 'bar',
    irisColor: '#d8b476',
    lidColor: '#c49670',
    shadowColor: SHADOW_COLOR,
  },
});
