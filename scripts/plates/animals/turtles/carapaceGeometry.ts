import { createRange, getBounds, mirrorPoints, parsePoints, type Point } from '../../drawing/geometry';
import { createProfile } from '../../drawing/profile';
import {
  createSampler,
  offsetCurve,
  sampleClosedSpline,
  sampleCurve,
  sampleSpline,
  type Sampler,
} from '../../drawing/spline';
import type { CarapaceDefinition } from './turtleDefinition';

export interface Scute {
  polygon: Point[];
  /** The oldest part of the scute, from which its streaks radiate. */
  growthCenter: Point;
}

const ORIGIN: Point = [400, 330];
const VIEW_ELEVATION_RAD = (36.5 * Math.PI) / 180;
const PITCH_SLOPE = 0.07;
/** Bends the cross seams over the dome, as in a view from slightly ahead. */
const DOME_SHEAR = 0.2;
const DOME_HEIGHT = 150;
const NECK_ARCH = { height: 58, length: 130 };
const NUCHAL_RIM_FRACTION = 0.04;
const SEAM_WAVE = { amplitude: 3.5, wavelength: 150 };
const VERTEBRAL_COUNT = 5;
const INNER_RIM_SCALE: Point = [0.9, 0.875];

function joinMirrorImage(points: readonly Point[]): Point[] {
  return [...points, ...mirrorPoints(points).reverse()];
}

/** Projects plan coordinates onto a paraboloid. Points behind its horizon collapse onto the horizon. */
export function createProjection({ halfOutline }: CarapaceDefinition): (point: Point) => Point {
  const profile = createProfile(joinMirrorImage(sampleSpline(halfOutline)));
  const curvature = DOME_HEIGHT / profile.bounds.bottom ** 2;
  const horizonY = -Math.tan(VIEW_ELEVATION_RAD) / (2 * curvature);
  return ([x, planY]) => {
    const y = Math.max(horizonY, planY);
    const halfWidth = profile.getPoint(x, 1)[1];
    const archHeight = NECK_ARCH.height * Math.exp(-((x / NECK_ARCH.length) ** 2));
    const height = curvature * Math.max(0, halfWidth ** 2 - y ** 2) + archHeight;
    return [
      ORIGIN[0] + x + height * DOME_SHEAR,
      ORIGIN[1] + x * PITCH_SLOPE + y * Math.sin(VIEW_ELEVATION_RAD) - height * Math.cos(VIEW_ELEVATION_RAD),
    ];
  };
}

export function buildRim({ halfOutline, marginalCount, serrationHeight }: CarapaceDefinition): Point[] {
  const rim = offsetCurve(createSampler(halfOutline), (fraction) => {
    const position =
      (Math.max(0, fraction - NUCHAL_RIM_FRACTION) / (1 - NUCHAL_RIM_FRACTION)) * marginalCount;
    return serrationHeight * fraction ** 2 * (1 - (position % 1));
  });
  return joinMirrorImage(sampleCurve(rim, 240));
}

/** Depends only on the position, so neighbouring scutes keep a common edge. */
function displaceSeamPoint([x, y]: Point): Point {
  const { amplitude, wavelength } = SEAM_WAVE;
  return [
    x + amplitude * Math.cos((2 * Math.PI * y) / wavelength) * Math.sin((2 * Math.PI * x) / wavelength),
    y,
  ];
}

function createScute(corners: readonly Point[], lateralFraction: number): Scute {
  const { left, top, right, bottom } = getBounds(corners);
  return {
    // Subdivided edges bend with the dome when they are projected.
    polygon: sampleClosedSpline(corners.flatMap((corner) => [corner, corner])).map(displaceSeamPoint),
    growthCenter: [left + (right - left) * 0.66, top + (bottom - top) * lateralFraction],
  };
}

/** Returns the nuchal, vertebral, costal and marginal scutes in plan coordinates. */
export function buildScutes(carapace: CarapaceDefinition): Scute[] {
  const { costalSeams, marginalCount } = carapace;
  const rim = createSampler(carapace.halfOutline);
  const centerX = rim(1)[0] / 2;
  const innerRim: Sampler = (fraction) => {
    const [x, y] = rim(fraction);
    return [centerX + (x - centerX) * INNER_RIM_SCALE[0], y * INNER_RIM_SCALE[1]];
  };
  const [, frontFraction] = costalSeams[0];
  const [, rearFraction] = costalSeams[costalSeams.length - 1];
  const corners = [innerRim(frontFraction), ...parsePoints(carapace.vertebralEdge), innerRim(rearFraction)];

  const nuchal = [rim(0), rim(NUCHAL_RIM_FRACTION), innerRim(NUCHAL_RIM_FRACTION), innerRim(0)];
  const vertebrals = Array.from({ length: VERTEBRAL_COUNT }, (_, index) => [
    ...(index === 0 ? sampleCurve(innerRim, 3, 0, frontFraction) : []),
    ...corners.slice(2 * index, 2 * index + 3),
    ...(index === VERTEBRAL_COUNT - 1 ? sampleCurve(innerRim, 3, rearFraction, 1) : []),
  ]);
  const costals = costalSeams.slice(1).map(([endIndex, endFraction], index) => {
    const [startIndex, startFraction] = costalSeams[index];
    return createScute(
      [...corners.slice(startIndex, endIndex + 1), ...sampleCurve(innerRim, 5, endFraction, startFraction)],
      0.3,
    );
  });
  const seamFractions = createRange(marginalCount + 1, NUCHAL_RIM_FRACTION, 1);
  const marginals = seamFractions.slice(1).map((end, index) => {
    const start = seamFractions[index];
    return createScute([...sampleCurve(rim, 3, start, end), ...sampleCurve(innerRim, 3, end, start)], 0.55);
  });
  const nearScutes = [...costals, ...marginals];
  return [
    ...nearScutes.map(({ polygon, growthCenter }) => ({
      polygon: mirrorPoints(polygon),
      growthCenter: mirrorPoints([growthCenter])[0],
    })),
    ...[nuchal, ...vertebrals].map((half) => createScute(joinMirrorImage(half), 0.5)),
    ...nearScutes,
  ];
}
