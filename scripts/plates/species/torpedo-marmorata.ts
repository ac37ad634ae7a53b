import { createRayPlate } from '../animals/rays/createRayPlate';

export const plate = createRayPlate({
  axis: '40,375 300,375 640,375 720,375 860,380 1000,372 1160,345',
  halfOutline:
    '4,0 4,60 18,135 62,215 135,282 225,320 320,326 415,298 495,240 550,168 568,118 556,92 530,82 530,82 600,76 680,63 760,49 840,36 920,25 980,16 1030,7 1062,0 1062,0',
  colors: { skin: '#d8bd8c', fin: '#b48f5e', shadow: '#2a180c', highlight: '#f1e0b8', outline: '#664728' },
  trunk: { halfOutline: '330,0 400,48 500,76 600,72 680,60 760,47 840,34 920,23 1050,0', heightScale: 0.55 },
  forms: [
    {
      outline: '95,130 140,88 220,100 300,96 375,112 388,170 325,232 225,244 135,204',
      heightScale: 0.46,
      blur: 10,
    },
    {
      outline: '30,0 60,150 200,260 400,230 500,100 500,-100 400,-230 200,-260 60,-150',
      heightScale: 0.12,
      blur: 16,
    },
    { path: '60,0 280,0 520,0', width: 112, heightScale: 0.42, blur: 11 },
    { outline: '84,42 102,26 122,42 102,60', heightScale: 1, blur: 3 },
    { outline: '124,46 150,21 176,46 150,72', heightScale: 0.55, blur: 3 },
    { path: '410,200 450,245 480,285', width: [5, 40, 56], heightScale: 0.45, blur: 11 },
    { path: '470,130 520,160 570,185', width: [5, 30, 44], heightScale: 0.4, blur: 10 },
  ],
  patches: [
    {
      outline: '40,0 110,190 300,250 480,140 700,40 950,0 500,-20',
      color: '#a47c48',
      opacity: 0.5,
      blur: 30,
    },
  ],
  texture: [
    { kind: 'cells', cellSize: 19, gap: 6, color: '#6a4222', opacity: 0.62, distortion: 'mottled' },
    { kind: 'mottling', color: '#3d2312', opacity: 0.42, wavelength: 30, threshold: 0.56, contrast: 10 },
    { kind: 'mottling', color: '#eedcb0', opacity: 0.55, wavelength: 26, threshold: 0.62, contrast: 9 },
    { kind: 'mottling', color: '#5a3216', opacity: 0.25, wavelength: 120, threshold: 0.5, contrast: 4 },
  ],
  pectoralRadials: {
    bases: '110,190 225,250 330,238 410,170 470,100',
    tips: '62,215 135,282 225,320 320,326 415,298 495,240 566,120',
    count: 60,
  },
  pelvicFin: {
    outline: '510,60 545,140 600,172 655,156 706,112 744,62 730,30',
    radials: { bases: '540,60 700,40', tips: '580,166 655,156 706,112 740,64', count: 20 },
  },
  dorsalFins: ['822,0 850,46 890,80 916,76 912,38 884,2', '706,0 738,62 786,112 820,110 818,58 786,2'],
  caudalFin: '915,0 945,34 1000,80 1055,104 1088,86 1100,30 1098,-30 1084,-80 1050,-96 998,-74 945,-32',
  eye: { center: [101, 45], radius: 11.5, irisColor: '#9c7c40' },
  spiracle: { outline: '138,46 141,33 151,30 160,37 162,52 154,62 143,59', papillaCount: 7 },
});
