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
const REFLECTIONS = [
  { depthRange: [0.47, 0.57], color: '#ffffff', opacity: 0.78 },
  { depthRange: [0.6, 0.67], color: '#dcc4d0', opacity: 0.28 },
  { depthRange: [0.68, 0.78], color: '#54758f', opacity: 0.33 },
  { depthRange: [0.82, 0.91], color: '#fffaf0', opacity: 0.7 },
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
    ...REFLECTIONS.map((reflection): Marking => ({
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

/** Returns a broad and a narrow highlight along each of `paths`, which round a dark, fleshy fin. */
export function createFinSheen(paths: readonly PointList[], width: number): Marking[] {
  return [
    { kind: 'ribbons', paths, width, color: '#8fb4d8', opacity: 0.4, blur: width * 0.3 },
    { kind: 'ribbons', paths, width: width * 0.2, color: '#e4f0fa', opacity: 0.3, blur: width * 0.1 },
  ];
}
