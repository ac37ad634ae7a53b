import { createRayPlate } from '../animals/rays/createRayPlate';

export const plate = createRayPlate({
  axis: '20,375 300,375 560,375 620,375 760,388 900,425 1030,440 1125,385 1150,280 1100,185 1040,150',
  halfOutline:
    '0,0 0,0 16,15 44,60 90,136 140,216 186,286 222,326 260,338 302,324 372,280 450,220 518,160 558,114 566,84 546,62 500,47 500,47 560,38 620,29 700,21 780,16 860,11.5 940,9 1020,7 1100,5.6 1180,4.4 1260,3.2 1330,2.2 1390,0 1390,0',
  colors: { skin: '#7b7355', fin: '#776a50', shadow: '#211d13', highlight: '#d9cfae', outline: '#5f5741' },
  trunk: { halfOutline: '330,0 420,26 520,38 620,28 700,20 860,11 1020,7 1180,4 1300,0', heightScale: 0.6 },
  forms: [
    {
      outline: '70,0 130,66 230,112 330,122 430,88 510,0 430,-88 330,-122 230,-112 130,-66',
      heightScale: 0.42,
      blur: 17,
    },
    { outline: '112,44 136,28 176,34 196,54 172,68 132,64', heightScale: 0.9, blur: 4 },
    { path: '90,0 150,0 200,0', width: 34, heightScale: -0.25, blur: 7 },
    { path: '190,0 350,0 560,0', width: 26, heightScale: 0.45, blur: 5 },
    { path: '296,10 300,55 284,104', width: 26, heightScale: 0.32, blur: 8 },
    { outline: '200,46 240,30 280,44 272,88 226,84', heightScale: 0.2, blur: 8 },
    { outline: '325,40 380,24 470,30 420,72 345,88', heightScale: 0.22, blur: 9 },
    { path: '310,170 350,250 385,310', width: [5, 50, 80], heightScale: 0.45, blur: 15 },
    { path: '420,120 475,170 520,210', width: [5, 40, 60], heightScale: 0.45, blur: 13 },
    { path: '205,160 175,215 150,270', width: [5, 44, 66], heightScale: -0.3, blur: 15 },
  ],
  patches: [
    {
      path: '10,0 92,130 190,282 258,326 372,272 516,152 552,80',
      width: 62,
      color: '#a58c5e',
      opacity: 0.75,
      blur: 18,
    },
    { outline: '110,0 220,110 360,130 520,30 600,0 350,-20', color: '#515444', opacity: 0.62, blur: 30 },
    {
      path: '640,0 800,0 900,0 1000,0 1100,0 1200,0 1300,0 1390,0',
      width: [0, 34, 30, 24, 20],
      color: '#3d3b31',
      opacity: 0.45,
      blur: 4,
    },
    { outline: '104,56 136,54 190,70 170,84 124,78', color: '#c5b07a', opacity: 0.55, blur: 7 },
  ],
  texture: [
    { kind: 'mottling', color: '#38392b', opacity: 0.2, wavelength: 60, threshold: 0.52, contrast: 3 },
    { kind: 'mottling', color: '#d5c9a0', opacity: 0.14, wavelength: 9, threshold: 0.58, contrast: 5 },
  ],
  pectoralRadials: {
    bases: '90,30 180,92 290,122 400,100 480,56',
    tips: '36,48 140,216 222,326 302,324 450,220 540,138 562,80',
    count: 84,
  },
  pelvicFin: {
    outline: '480,30 530,92 588,94 618,72 618,42 590,20',
    radials: { bases: '510,60 520,30', tips: '590,94 618,70 616,38', count: 10 },
  },
  eye: { center: [138, 55], radius: 13.5, irisColor: '#8f7c44' },
  spiracle: { outline: '154,62 166,54 180,45 191,50 188,64 172,69' },
  caudalFin: '850,0 880,-17 930,-20 990,-16 1050,-8 1060,0 960,0',
  sting: '735,0 820,23 905,58',
});
