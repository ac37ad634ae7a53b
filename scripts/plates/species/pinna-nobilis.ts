import { createBivalvePlate } from '../animals/bivalves/createBivalvePlate';
import type { Valve } from '../animals/bivalves/valve';
import { translatePoints } from '../drawing/geometry';

const SHADOW_COLOR = '#3c200e';
const WORM_TUBES = ['622,470 634,462 630,450 640,440 654,444', '548,322 560,318 560,306 550,300 554,288'];

const NEAR_VALVE: Valve = {
  margin: '424,150 440,92 496,52 580,36 670,48 744,94 784,164 788,236',
  sides: '762,336 706,450 656,570 616,706 616,706 570,706 570,706 528,570 484,420 446,280',
  umbo: [592, 790],
  ribCount: 30,
  material: {
    color: {
      start: [600, 40],
      end: [600, 700],
      stops: [
        [0, '#bc9458'],
        [0.5, '#b4763a'],
        [0.85, '#b06a30'],
        [1, '#b8946c'],
      ],
    },
    shadowColor: SHADOW_COLOR,
    gloss: 0.06,
    grainOpacity: 0.12,
    heightScale: 0.7,
  },
  mottling: { color: '#743a18', opacity: 0.35, wavelength: 50 },
  scaleColor: '#ead6aa',
  crusts: [
    { color: '#585c2c', opacity: 0.75, wavelength: 77 },
    { color: '#c8a898', opacity: 0.45, wavelength: 32 },
  ],
  markings: [
    {
      kind: 'ribbons',
      paths: WORM_TUBES.map((path) => translatePoints(path, [1.5, 2])),
      width: [2, 8],
      color: SHADOW_COLOR,
      opacity: 0.7,
      blur: 1.2,
    },
    { kind: 'ribbons', paths: WORM_TUBES, width: [1, 4.5], color: '#dccfb4', opacity: 0.9 },
  ],
};

export const plate = createBivalvePlate({
  nearValve: NEAR_VALVE,
  farValve: {
    outline: '432,140 450,76 508,34 592,17 682,30 754,80 791,156 789,216 776,256 600,300',
    gapeOutline: '438,140 456,80 512,41 592,25 680,37 749,85 784,158 780,236 600,300',
  },
  algalTurfs: [
    {
      outline: '426,156 446,168 452,200 484,214 472,248 490,296 470,322 448,280 434,214',
      filamentCount: 210,
    },
    { outline: '780,256 762,330 728,402 710,388 722,344 704,312 742,290', filamentCount: 190 },
    { outline: '472,372 494,384 514,428 496,446', filamentCount: 50 },
  ],
  seagrassShoots: [
    { base: [470, 690], height: 400, leanDeg: -42 },
    { base: [404, 690], height: 480, leanDeg: -48 },
    { base: [350, 696], height: 320, leanDeg: -60 },
    { base: [728, 690], height: 430, leanDeg: 44 },
    { base: [790, 690], height: 540, leanDeg: 48 },
    { base: [850, 696], height: 350, leanDeg: 66 },
  ],
  sand: {
    rearOutline: '250,690 320,664 460,650 620,646 780,652 890,666 956,692 600,710',
    frontOutline:
      '236,694 310,684 380,676 450,680 530,670 596,666 670,672 750,678 830,676 900,686 970,696 860,714 740,716 600,726 470,716 350,714',
    shadow: { center: [620, 668], radius: [290, 16] },
  },
});
