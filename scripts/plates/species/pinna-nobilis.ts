import { translatePoints } from '../drawing/geometry';
import { drawEllipse, drawShape } from '../drawing/shapes';
import { sampleClosedSpline } from '../drawing/spline';
import { drawRelief } from '../invertebrates/relief';
import { drawAlgalTurf } from '../invertebrates/shells/algalTurf';
import { drawSand, drawSeagrassShoot } from '../invertebrates/shells/seabed';
import { drawValve, type Valve } from '../invertebrates/shells/valve';
import type { Plate } from '../plate';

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
    gloss: 0.2,
    bump: { frequency: 0.12, height: 2 },
  },
  mottling: { pattern: 'patches', color: '#743a18', opacity: 0.35, frequency: 0.02 },
  scaleColor: '#ead6aa',
  crusts: [
    { pattern: 'patches', color: '#585c2c', opacity: 0.75, frequency: 0.013 },
    { pattern: 'patches', color: '#c8a898', opacity: 0.45, frequency: 0.031 },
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

/** Shows above the near valve, because a living animal gapes. */
const FAR_VALVE_OUTLINE = '432,140 450,76 508,34 592,17 682,30 754,80 791,156 789,216 776,256 600,300';
const GAPE_OUTLINE = '438,140 456,80 512,41 592,25 680,37 749,85 784,158 780,236 600,300';

export const plate: Plate = {
  draw: () => [
    drawSand('250,690 320,664 460,650 620,646 780,652 890,666 956,692 600,710', [
      drawEllipse([620, 668], [290, 16], { color: '#3c3420', opacity: 0.45, blur: 9 }),
    ]),
    drawSeagrassShoot([470, 690], 400, -42),
    drawSeagrassShoot([404, 690], 480, -48),
    drawSeagrassShoot([350, 696], 320, -60),
    drawSeagrassShoot([728, 690], 430, 44),
    drawSeagrassShoot([790, 690], 540, 48),
    drawSeagrassShoot([850, 696], 350, 66),
    drawRelief(
      [sampleClosedSpline(FAR_VALVE_OUTLINE)],
      NEAR_VALVE.material,
      [3],
      [drawShape(GAPE_OUTLINE, { color: '#2c140c', blur: 1.5, distortion: 'rough' })],
    ),
    drawValve(NEAR_VALVE),
    drawAlgalTurf('426,156 446,168 452,200 484,214 472,248 490,296 470,322 448,280 434,214', 210),
    drawAlgalTurf('780,256 762,330 728,402 710,388 722,344 704,312 742,290', 190),
    drawAlgalTurf('472,372 494,384 514,428 496,446', 50),
    drawSand(
      '236,694 310,684 380,676 450,680 530,670 596,666 670,672 750,678 830,676 900,686 970,696 860,714 740,716 600,726 470,716 350,714',
    ),
  ],
};
