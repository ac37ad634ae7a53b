import { createRayPlate } from '../animals/rays/createRayPlate';

export const plate = createRayPlate({
  axis: '450,40 520,215 590,390 640,515 660,565 715,650 820,700 960,690 1080,630 1180,560',
  halfOutline:
    '92,0 91,30 88,54 88,54 56,56 22,54 4,60 14,76 50,92 96,100 130,98 158,104 182,150 208,240 246,340 304,440 372,516 420,548 420,548 386,478 372,400 380,310 412,220 462,140 520,84 540,62 528,48 505,40 505,40 545,24 590,11 660,6.5 740,5 820,4.2 900,3.6 980,3 1060,2.2 1160,0 1160,0',
  colors: { skin: '#3c506e', fin: '#3a4c66', shadow: '#080c15', highlight: '#a3b8d2', outline: '#6f839d' },
  trunk: { halfOutline: '380,0 440,30 510,32 590,11 740,5 900,0', heightScale: 0.5 },
  forms: [
    {
      outline: '92,0 106,76 200,112 310,134 420,92 520,0 420,-92 310,-134 200,-112 106,-76',
      heightScale: 0.48,
      blur: 15,
    },
    { path: '8,62 60,76 110,80 170,76', width: 38, heightScale: 0.8, blur: 4 },
    { path: '230,90 252,230 304,380 396,520', width: [130, 100, 60, 6], heightScale: 0.38, blur: 15 },
    { path: '200,0 360,0 540,0', width: 34, heightScale: 0.35, blur: 8 },
    { outline: '185,56 230,30 290,44 286,96 226,96', heightScale: 0.2, blur: 10 },
  ],
  patches: [
    {
      path: '190,150 250,330 320,450 420,548',
      width: [20, 60, 90, 70],
      color: '#161f33',
      opacity: 0.75,
      blur: 18,
    },
    { path: '386,470 376,330 420,200 520,76', width: 50, color: '#1c2840', opacity: 0.6, blur: 14 },
    { outline: '92,-6 92,56 126,74 132,-6', color: '#6f86a5', opacity: 0.7, blur: 7 },
    { outline: '236,-8 204,100 226,180 290,130 320,-8', color: '#5b7496', opacity: 0.55, blur: 20 },
    {
      outline: '134,-10 132,50 126,100 166,116 190,90 204,48 226,8 220,-14',
      color: '#0f1526',
      opacity: 0.92,
      blur: 4,
    },
    { path: '2,62 22,80 58,94 104,100 150,104', width: [12, 22, 17, 12, 0], color: '#eef2f4', blur: 1.5 },
    { path: '4,58 40,58 90,58', width: 18, color: '#0d1320', opacity: 0.8, blur: 3 },
  ],
  texture: [
    { kind: 'mottling', color: '#101828', opacity: 0.22, wavelength: 70, threshold: 0.52, contrast: 3 },
    { kind: 'mottling', color: '#a3b8d2', opacity: 0.06, wavelength: 8, threshold: 0.58, contrast: 5 },
  ],
  details: [
    {
      outline: '138,-10 136,50 138,84 168,90 188,76 200,46 220,8 216,-14',
      color: '#0f1526',
      opacity: 0.5,
      blur: 4,
    },
  ],
  pectoralRadials: {
    bases: '200,110 290,136 380,112 470,60',
    tips: '208,240 304,440 390,520 372,400 380,310 412,220 520,84',
    count: 64,
  },
  pelvicFin: {
    outline: '490,16 510,50 556,48 578,32 566,12',
    radials: { bases: '510,36 516,16', tips: '560,46 576,22', count: 6 },
  },
  underside: {
    transform: 'translate(748 332) scale(0.33)',
    color: '#eef1f3',
    patches: [
      {
        path: '200,210 246,340 304,440 372,516 420,548',
        width: [0, 30, 50, 60],
        color: '#56677f',
        opacity: 0.8,
        blur: 12,
      },
      {
        path: '400,510 372,400 380,310 412,220 462,140 530,76',
        width: 44,
        color: '#7d8ca1',
        opacity: 0.7,
        blur: 12,
      },
      { path: '4,58 40,56 92,54', width: 26, color: '#1c2840', blur: 3 },
      {
        path: '560,0 660,0 740,0 820,0 900,0 980,0 1060,0 1160,0',
        width: [30, 30],
        color: '#56677f',
        blur: 4,
      },
    ],
    mouth: '122,-62 114,-30 114,30 122,62',
    gillSlits: { firstPath: '186,94 196,66 196,34', step: [27, -3], width: 8 },
  },
  dorsalFins: ['496,0 526,20 562,32 562,32 554,14 556,1'],
  eye: { center: [112, 90], radius: 8, irisColor: '#66707a' },
  spiracle: { outline: '142,88 148,87 155,90 148,90' },
});
