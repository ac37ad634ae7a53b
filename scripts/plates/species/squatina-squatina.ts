import { createRayPlate } from '../animals/rays/createRayPlate';

export const plate = createRayPlate({
  axis: '15,375 300,375 620,375 700,375 830,384 960,384 1080,362 1190,325',
  halfOutline:
    '18,0 23,42 40,86 72,124 116,146 166,148 204,130 232,102 232,102 219,136 176,174 176,174 246,225 322,282 378,314 400,308 420,262 452,208 484,168 484,138 452,114 412,104 412,104 480,98 560,86 640,68 720,53 800,42 880,32 960,23 1030,16 1080,9 1118,0 1118,0',
  colors: { skin: '#ad9a77', fin: '#a8946f', shadow: '#2a2116', highlight: '#ebdfc4', outline: '#726349' },
  trunk: {
    halfOutline: '34,0 50,66 120,104 220,94 320,104 420,100 560,82 720,51 880,30 1030,14 1100,0',
    heightScale: 0.52,
  },
  forms: [
    { outline: '62,66 80,46 110,50 118,72 92,86', heightScale: 0.75, blur: 4 },
    { outline: '50,0 76,30 126,28 146,0 126,-28 76,-30', heightScale: -0.25, blur: 8 },
    { outline: '150,60 185,32 222,50 204,104 165,116', heightScale: 0.25, blur: 8 },
    { path: '230,34 400,40 640,24', width: 52, heightScale: 0.25, blur: 9 },
    { path: '240,130 310,190 380,280', width: 66, heightScale: 0.25, blur: 14 },
    { path: '31,-40 29,0 33,46 50,92', width: 13, heightScale: 0.7, blur: 2.5 },
  ],
  patches: [
    { path: '180,150 228,105 256,88', width: 12, color: '#2a2116', opacity: 0.6, blur: 3 },
    { outline: '70,0 130,84 300,100 520,70 960,10 960,-4 500,-10', color: '#75664c', opacity: 0.6, blur: 20 },
    { path: '190,172 322,278 388,304 450,204 478,144', width: 34, color: '#c7b08a', opacity: 0.65, blur: 11 },
  ],
  texture: [
    { kind: 'mottling', color: '#54442e', opacity: 0.32, wavelength: 44, threshold: 0.55, contrast: 6 },
    { kind: 'mottling', color: '#33281a', opacity: 0.45, wavelength: 5, threshold: 0.66, contrast: 12 },
    { kind: 'spots', count: 300, radius: 1.7, spacing: 20, color: '#f5ecd6', opacity: 0.7 },
    { kind: 'spots', count: 160, radius: 2.3, spacing: 27, color: '#33281a', opacity: 0.55 },
  ],
  details: [
    { path: '22,0 27,40 42,80 62,104', width: [5, 5, 4, 0], color: '#2a1a14', opacity: 0.92 },
    { path: '40,24 37,33 42,43', width: 7, color: '#2a2116' },
    { path: '34,24 23,25 14,30', width: [6, 5.5, 1.5], color: '#726349' },
    { path: '38,24 23,25 15,29', width: [5, 3.5, 0.6], color: '#ad9a77' },
  ],
  pectoralRadials: {
    bases: '240,120 320,116 400,108',
    tips: '250,224 378,314 420,262 452,208 484,160 460,118',
    count: 48,
  },
  pelvicFin: {
    outline: '390,84 410,112 480,142 552,186 584,192 626,146 700,88 700,88 650,56',
    radials: { bases: '470,80 620,60', tips: '552,186 590,188 630,142 694,90', count: 26 },
  },
  dorsalFins: ['772,0 806,44 850,80 870,78 862,36 842,1', '892,0 922,38 962,70 980,68 974,32 956,1'],
  caudalFin:
    '1010,0 1046,30 1100,62 1134,72 1140,64 1130,30 1124,0 1140,-44 1152,-82 1144,-90 1106,-74 1048,-32',
  eye: { center: [88, 68], radius: 10.5, irisColor: '#94814c' },
  spiracle: { outline: '124,52 131,52 137,66 134,82 127,84 128,68' },
});
