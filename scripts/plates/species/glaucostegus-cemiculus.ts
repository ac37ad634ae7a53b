import { createRayPlate } from '../animals/rays/createRayPlate';

export const plate = createRayPlate({
  axis: '20,300 250,300 500,300 580,300 720,308 860,312 1010,296 1190,250',
  halfOutline:
    '0,0 7,13 50,37 110,70 180,111 250,156 315,195 372,211 425,196 470,158 494,116 488,92 462,80 462,80 530,76 600,68 680,58 760,48 840,38 920,29 1000,20 1060,14 1100,8 1140,0 1140,0',
  colors: { skin: '#b3915f', fin: '#ab8858', shadow: '#38260f', highlight: '#f3e5c4', outline: '#826843' },
  trunk: {
    halfOutline: '150,0 190,48 280,76 380,86 470,78 600,65 760,46 920,27 1060,13 1150,0',
    heightScale: 0.5,
  },
  forms: [
    { path: '10,3 90,6 150,11 200,24', width: [7, 10, 12, 10], heightScale: 0.9, blur: 2.5 },
    { outline: '178,36 200,22 238,28 250,44 232,56 196,54', heightScale: 0.8, blur: 3.5 },
    { path: '250,0 480,0 740,0', width: 22, heightScale: 0.45, blur: 4 },
    { path: '346,6 350,45 338,84', width: 24, heightScale: 0.3, blur: 7 },
    { path: '390,120 425,170 450,205', width: [5, 34, 50], heightScale: 0.4, blur: 11 },
  ],
  patches: [
    { outline: '190,0 280,90 420,90 640,42 960,10 960,-4 500,-10', color: '#8b6a3e', opacity: 0.6, blur: 18 },
    { path: '200,120 315,192 380,204 464,156 488,100', width: 34, color: '#d9bb8a', opacity: 0.75, blur: 10 },
    { outline: '6,10 50,42 120,80 160,88 172,54 150,22 80,12', color: '#f0dcbc', opacity: 0.85, blur: 8 },
  ],
  texture: [
    { kind: 'mottling', color: '#6b4d28', opacity: 0.16, wavelength: 50, threshold: 0.52, contrast: 3 },
    { kind: 'mottling', color: '#f3e5c4', opacity: 0.12, wavelength: 6, threshold: 0.58, contrast: 6 },
  ],
  details: [{ path: '630,62 760,46 880,32 1000,19', width: 4, color: '#f3e5c4', opacity: 0.65 }],
  pectoralRadials: {
    bases: '210,66 300,92 390,96 455,82',
    tips: '190,117 315,195 372,211 425,196 470,158 492,104',
    count: 48,
  },
  pelvicFin: {
    outline: '440,60 452,86 500,108 548,132 584,118 650,72 650,72 600,50',
    radials: { bases: '480,60 580,56', tips: '530,126 584,118 644,74', count: 16 },
  },
  dorsalFins: [
    '704,0 738,52 782,98 812,114 812,114 800,66 802,16 802,16 768,1',
    '872,0 902,46 942,86 970,100 970,100 960,58 964,14 964,14 932,1',
  ],
  caudalFin: '1000,0 1036,24 1104,38 1174,34 1174,34 1152,-6 1116,-44 1080,-60 1044,-38',
  eye: { center: [200, 42], radius: 11, irisColor: '#9c8040' },
  spiracle: { outline: '217,44 219,32 229,33 235,44 230,56 220,56' },
  thornRows: [
    { path: '272,0 686,0', count: 21, radius: 3.8 },
    { path: '812,0 854,0', count: 3, radius: 3 },
    { path: '180,32 198,23 226,23', count: 5, radius: 2.2 },
    { path: '338,44 356,46', count: 2, radius: 3.2 },
  ],
  underside: {
    transform: 'translate(760 360) scale(0.54)',
    color: '#f0e7d6',
    patches: [
      {
        path: '60,42 180,111 315,195 380,208 466,158 490,96',
        width: 56,
        color: '#d3b08c',
        opacity: 0.75,
        blur: 12,
      },
      {
        outline: '0,0 10,14 52,30 82,18 92,0 50,-8',
        color: '#1f1b1a',
        opacity: 0.95,
        blur: 3,
        distortion: 'rough',
      },
      { path: '196,60 201,40 208,16', width: [3, 11, 5, 5, 1], color: '#8d6b58' },
    ],
    mouth: '240,-44 237,-20 237,20 240,44',
    gillSlits: { firstPath: '286,88 291,77 290,64', step: [17, -5], width: 4.5 },
    fadeRegion: '690,80 690,80 690,520 690,520 1260,520 1260,520 1260,80 1260,80',
  },
});
