import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

const BARS = { kind: 'bars', color: '#54402c', bow: 5, distortion: 'rough', blur: 1.2 } as const;

export const plate = createFishPlate({
  palette: { shadow: '#38342b', highlight: '#ffffff', outline: '#8a877b' },
  body: {
    dorsalProfile:
      '78,414 90,393 142,347 208,296 282,260 364,242 454,240 556,253 658,280 748,313 818,339 868,347 915,343',
    ventralProfile:
      '84,420 100,439 165,461 252,483 355,498 465,501 575,491 675,468 758,440 822,417 870,410 915,414',
    countershading: [
      [0, '#85816c'],
      [0.13, '#bcb9a6'],
      [0.35, '#dcddd6'],
      [0.68, '#f6f5f0'],
    ],
    scales: { rowCount: 20, length: 17, opacity: 0.75 },
    sheenOpacity: 0.32,
    lateralLine: { path: '332,300 440,290 560,302 685,334 795,366 910,378', dashes: '7 4' },
    markings: [
      ...createScaleSheen([242, 398]),
      {
        ...BARS,
        positionsX: [338, 420, 502, 584, 666, 748, 828],
        depthRange: [-0.1, 0.8],
        width: [11, 14, 13, 10, 0],
        opacity: 0.88,
      },
      {
        ...BARS,
        positionsX: [379, 461, 543, 625, 707, 788, 866],
        depthRange: [-0.1, 0.72],
        width: [9, 10, 9, 0],
        opacity: 0.68,
      },
      {
        kind: 'patch',
        outline: '82,402 200,290 286,252 296,288 220,328 150,380',
        color: '#77705c',
        opacity: 0.5,
        blur: 13,
      },
    ],
  },
  head: {
    eye: { center: [240, 322], radius: 19, irisColor: '#d0c7a2' },
    operculum: '302,286 336,316 358,360 348,400 318,444 276,474 226,476',
    preoperculum: '283,318 295,370 286,416 254,442 210,447',
    scaledRegion: '222,388 264,356 297,300 331,320 349,360 337,404 306,446 246,437',
    nostrils: '188,340 201,332',
    creases: ['102,385 132,398 158,419 153,433'],
  },
  mouth: {
    corner: [150, 428],
    lips: { color: '#bdb5a4', lowerColor: '#e4ded2', upperWidth: 15, lowerWidth: 11 },
  },
  fins: {
    colors: { membraneColor: '#c2c0b0', rayColor: '#6b6757', highlightColor: '#faf9f2' },
    dorsal: [
      {
        startX: 376,
        endX: 808,
        spineCount: 11,
        rayCount: 12,
        tips: { lengths: [36, 68, 70, 62, 52, 48, 48, 46, 38], anglesDeg: [54, 60, 58, 46] },
        margins: [{ color: '#5c5443', width: 12, opacity: 0.45, blur: 4 }],
      },
    ],
    anal: [
      {
        startX: 644,
        endX: 806,
        spineCount: 3,
        rayCount: 10,
        tips: '668,512 720,522 788,488 848,446',
        membraneColor: '#dfdac0',
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1108,250 1080,302 1036,352 1020,379 1038,406 1080,456 1104,506',
      margins: [{ color: '#5c5443', width: 20, opacity: 0.5, blur: 6 }],
    },
    pectoral: {
      base: '358,404 360,419 363,434',
      tips: '552,394 498,422 450,444 404,452',
      rayCount: 15,
      bend: [0.08, -0.04],
      membraneColor: '#dedbca',
      opacity: 0.62,
    },
    pelvic: {
      base: '384,488 418,483',
      tips: '506,556 492,528 472,503',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#e8dfba',
      rayColor: '#958b68',
    },
  },
});
