import { createDecapodiformPlate } from '../animals/cephalopods/createDecapodiformPlate';
import { drawSquidEyes } from '../animals/cephalopods/squidEyes';

const ARM_WIDTHS = [34, 30, 22, 13, 0.5];
const TENTACLE_WIDTHS = [20, 17, 15, 13, 12, 12, 14, 28, 32, 20, 1];
const STREAK = {
  kind: 'bars',
  width: 8,
  bow: 3,
  color: '#fdf9ec',
  opacity: 0.8,
  blur: 1.3,
  distortion: 'rough',
} as const;

export const plate = createDecapodiformPlate({
  mantle: {
    outline:
      '492,375 492,375 510,342 512,302 524,289 600,278 720,277 850,292 980,320 1090,350 1138,368 1138,382 1090,400 980,430 850,458 720,473 600,472 524,461 512,448 510,408',
    markings: [
      { kind: 'band', depthRange: [0.2, 0.8], color: '#8f6230', opacity: 0.62, blur: 16 },
      { kind: 'stripes', depths: [0.5], width: 6, color: '#563618', opacity: 0.4, blur: 2 },
      { kind: 'stripes', depths: [0.05, 0.95], width: 10, color: '#bfe6dc', opacity: 0.65, blur: 4 },
      { ...STREAK, positionsX: [570, 642, 718, 790, 866, 936, 1004], depthRange: [0.33, 0.67] },
      { ...STREAK, positionsX: [604, 680, 756, 830, 902, 970], depthRange: [0.1, 0.38], slant: 5 },
      { ...STREAK, positionsX: [610, 684, 762, 834, 908, 974], depthRange: [0.62, 0.9], slant: -5 },
    ],
  },
  head: {
    outline:
      '366,324 394,312 420,294 460,294 492,312 545,314 545,436 492,438 460,456 420,456 394,438 366,426 354,375',
    markings: [
      { kind: 'ellipse', center: [430, 375], radius: [75, 30], color: '#8f6230', opacity: 0.6, blur: 12 },
    ],
  },
  fins: [
    {
      base: '528,304 620,290 740,290 870,308 1000,338 1136,375',
      edge: '526,292 590,238 700,178 830,150 960,166 1070,228 1136,310 1150,360 1140,375',
      waveCount: 6,
      waveHeight: 3,
    },
    {
      base: '528,446 620,460 740,460 870,442 1000,412 1136,375',
      edge: '526,458 590,512 700,572 830,600 960,584 1070,522 1136,440 1150,390 1140,375',
      waveCount: 6,
      waveHeight: 3,
    },
  ],
  finStyle: {
    material: { color: '#d8ccac', shadowColor: '#6c5632', gloss: 0.03 },
    baseColor: '#ad8c56',
    marginColor: '#d5ebe2',
    foldOpacity: 0.3,
    speckles: [
      { count: 1300, radius: 1.3, color: '#8c6230', opacity: 0.6 },
      { count: 170, radius: 1.9, color: '#66401e', opacity: 0.6 },
      { count: 50, radius: 4, color: '#f6fbf0', opacity: 0.7, blur: 1 },
    ],
  },
  nearArms: [
    {
      path: '400,333 335,326 270,314 205,316 152,334',
      widths: ARM_WIDTHS,
      rollDeg: [105, 90],
      suckerStart: 0.4,
    },
    {
      path: '395,361 335,358 275,354 225,358 184,368',
      widths: ARM_WIDTHS,
      rollDeg: [105, 90],
      suckerStart: 0.4,
    },
    {
      path: '395,389 335,392 275,398 225,396 180,386',
      widths: ARM_WIDTHS,
      rollDeg: [-105, -90],
      suckerStart: 0.4,
    },
    {
      path: '400,417 335,425 270,438 205,438 148,422',
      widths: ARM_WIDTHS,
      rollDeg: [-105, -90],
      suckerStart: 0.4,
    },
  ],
  farArms: [
    { path: '395,350 310,340 230,336 165,348 118,366', widths: ARM_WIDTHS, rollDeg: [80, 55] },
    { path: '395,400 310,412 230,417 165,406 114,390', widths: ARM_WIDTHS, rollDeg: [-80, -55] },
    {
      path: '395,336 315,308 240,284 165,276 95,286 26,314',
      widths: TENTACLE_WIDTHS,
      rollDeg: [60, 10],
      suckerStart: 0.66,
    },
    {
      path: '395,414 315,444 240,468 168,480 98,474 30,452',
      widths: TENTACLE_WIDTHS,
      rollDeg: [-60, -10],
      suckerStart: 0.66,
    },
    { path: '408,330 340,300 278,260 210,236 140,238', widths: ARM_WIDTHS, rollDeg: [100, 70] },
    { path: '408,420 342,452 282,492 216,518 146,520', widths: ARM_WIDTHS, rollDeg: [-100, -70] },
  ],
  armStripes: { offsets: [0], color: '#8f6230', width: 11, blur: 3 },
  skin: { color: '#e4d2ae', shadowColor: '#54401f', gloss: 0.11 },
  mottling: { color: '#b48a48', opacity: 0.42, wavelength: 29 },
  chromatophores: [
    { count: 2400, radius: 1.3, color: '#84541f', opacity: 0.65 },
    { count: 460, radius: 2.2, color: '#553014', opacity: 0.7 },
  ],
  suckerColors: { rim: '#f8f1df', cup: '#cfb890', shadow: '#6c5632' },
  drawEyes: () =>
    drawSquidEyes({
      centers: [
        [440, 301],
        [440, 449],
      ],
      radius: 37,
      patch: { color: '#1c8464', highlightColor: '#9df2c4', width: 26 },
    }),
});
