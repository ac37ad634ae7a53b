import {
  createRange,
  getBounds,
  parsePoints,
  translatePoints,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import type { Marking } from '../../drawing/markings';
import type { Profile } from '../../drawing/profile';
import { createRandom } from '../../drawing/random';
import { drawRibbons } from '../../drawing/ribbon';
import type { Markup } from '../../drawing/svg';

interface GillCover {
  operculum: PointList;
  preoperculum: PointList;
}

/** Lengthwise reflections of the surface, the open water and the seabed, as `depthRange` on the flank. */
const SKIN_REFLECTIONS = [
  { depthRange: [0.47, 0.57], color: '#ffffff', opacity: 0.78 },
  { depthRange: [0.6, 0.67], color: '#dcc4d0', opacity: 0.28 },
  { depthRange: [0.68, 0.78], color: '#54758f', opacity: 0.33 },
  { depthRange: [0.82, 0.91], color: '#fffaf0', opacity: 0.7 },
] as const;

/** Large scales scatter the same reflections into narrower, tinted stripes. */
const SCALE_REFLECTIONS = [
  { depths: [0.29], width: 34, color: '#e2cf8e', opacity: 0.24 },
  { depths: [0.44], width: 40, color: '#ffffff', opacity: 0.6 },
  { depths: [0.6], width: 36, color: '#8fb4d2', opacity: 0.32 },
  { depths: [0.76], width: 36, color: '#fff4f0', opacity: 0.6 },
] as const;
/** `offset` is measured from the centre of the cheek. */
const CHEEK_REFLECTIONS = [
  { offset: [0, 0], radius: [32, 22], color: '#fffaf0', opacity: 0.6, blur: 9 },
  { offset: [72, -22], radius: [18, 44], color: '#ffffff', opacity: 0.65, blur: 8 },
  { offset: [66, -84], radius: [18, 22], color: '#c9ae62', opacity: 0.38, blur: 8 },
] as const;
/** The shape of one muscle segment: x offsets as fractions of the body depth, from the top down. */
const MYOMERE_OFFSETS = [0.05, 0, 0.05, 0.1, 0.02];
/** Excludes the back, where the segments would resemble the diagnostic stripes of some tunas. */
const MYOMERE_DEPTH_RANGE = [0.37, 0.9] as const;
const MYOMERE_COUNT = 30;
const AREA_PER_GLINT = 650;

function drawMyomeres(profile: Profile, startX: number): Markup {
  const paths = createRange(MYOMERE_COUNT, startX, profile.bounds.right).map((x) => {
    const bodyDepth = profile.getPoint(x, 1)[1] - profile.getPoint(x, 0)[1];
    return createRange(MYOMERE_OFFSETS.length, ...MYOMERE_DEPTH_RANGE).map((depth, index) =>
      profile.getPoint(x + MYOMERE_OFFSETS[index] * bodyDepth, depth),
    );
  });
  const litPaths = paths.map((path) => translatePoints(path, [7, 0]));
  return (
    drawRibbons(paths, { color: '#1c2c3e', width: 5, opacity: 0.07, blur: 2 }) +
    drawRibbons(litPaths, { color: '#ffffff', width: 6, opacity: 0.08, blur: 2 })
  );
}

function drawGlints(profile: Profile, startX: number, color: string, opacity: number): Markup {
  const random = createRandom(color);
  const { right, top, bottom } = profile.bounds;
  const glintCount = Math.round(((right - startX) * (bottom - top)) / AREA_PER_GLINT);
  const paths = Array.from({ length: glintCount }, (): Point[] => {
    const x = random(startX, right);
    const depth = random(0.05, 0.45) + random(0.05, 0.45);
    return [profile.getPoint(x, depth), profile.getPoint(x + random(5, 17), depth)];
  });
  return drawRibbons(paths, { color, opacity, width: 2.6, blur: 0.8 });
}

function createBoneReflections(rearEdge: PointList, width: number, opacity: number): Marking[] {
  const lowerEdge = parsePoints(rearEdge).slice(1);
  return [
    { offset: 2.1, color: '#55708c', strength: 0.17 },
    { offset: 1.5, color: '#ecd9b8', strength: 0.34 },
    { offset: 0.8, color: '#ffffff', strength: 0.75 },
  ].map(({ offset, color, strength }) => ({
    kind: 'ribbons',
    paths: [translatePoints(lowerEdge, [-width * offset, -width * 0.6])],
    width,
    color,
    opacity: strength * opacity,
    distortion: 'wavy',
    blur: width * 0.26,
  }));
}

/** Returns the reflections of smooth, polished skin, on the flank and on the bones of the gill cover. */
export function createMetallicSheen({ operculum, preoperculum }: GillCover, opacity = 1): Marking[] {
  const { right: startX, top, bottom } = getBounds(parsePoints(operculum));
  const boneWidth = (bottom - top) * 0.1;
  return [
    ...SKIN_REFLECTIONS.map((reflection): Marking => ({
      ...reflection,
      kind: 'band',
      startX: startX - boneWidth * 2,
      opacity: reflection.opacity * opacity,
      distortion: 'wavy',
      blur: boneWidth * 0.36,
    })),
    {
      kind: 'custom',
      draw: (profile) =>
        drawMyomeres(profile, startX + boneWidth * 2) +
        drawGlints(profile, startX, '#eaf8ff', 0.16) +
        drawGlints(profile, startX, '#27435f', 0.08),
    },
    ...createBoneReflections(operculum, boneWidth, opacity),
    ...createBoneReflections(preoperculum, boneWidth, opacity),
  ];
}

/** Returns the reflections of silver scales: tinted stripes on the flank, and highlights around `cheekCenter`. */
export function createScaleSheen(cheekCenter: Point, opacity = 1): Marking[] {
  const [x, y] = cheekCenter;
  return [
    ...SCALE_REFLECTIONS.map((reflection): Marking => ({
      ...reflection,
      kind: 'stripes',
      startX: x,
      opacity: reflection.opacity * opacity,
      blur: 10,
    })),
    ...CHEEK_REFLECTIONS.map(({ offset, ...reflection }): Marking => ({
      ...reflection,
      kind: 'ellipse',
      center: [x + offset[0], y + offset[1]],
      opacity: reflection.opacity * opacity,
    })),
  ];
}

/** Returns a broad and a narrow highlight along each of `paths`, which round a dark, fleshy fin. */
export function createFinSheen(paths: readonly PointList[], width: number): Marking[] {
  return [
    { kind: 'ribbons', paths, width, color: '#8fb4d8', opacity: 0.4, blur: width * 0.3 },
    { kind: 'ribbons', paths, width: width * 0.2, color: '#e4f0fa', opacity: 0.3, blur: width * 0.1 },
  ];
}
