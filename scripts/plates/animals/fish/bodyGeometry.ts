import { getDistance, type Point } from '../../drawing/geometry';
import { createProfile, getThickness, type Profile } from '../../drawing/profile';
import { createArc, sampleCurve, sampleSpline, type Sampler } from '../../drawing/spline';
import type { FishDefinition } from './fishDefinition';

export interface BodyGeometry {
  dorsalEdge: Point[];
  ventralEdge: Point[];
  /** From the tip of the jaw to the corner of the mouth. */
  upperJaw: Sampler;
  lowerJaw: Sampler;
  caudalBase: { top: Point; bottom: Point; height: number };
  /** The silhouette, including the notch of an open mouth. */
  outline: Point[];
  profile: Profile;
  thickness: number;
}

const CAUDAL_OVERLAP_BEND = 0.6;

export function buildBodyGeometry({ body, mouth }: FishDefinition): BodyGeometry {
  const dorsalEdge = sampleSpline(body.dorsalProfile);
  const ventralEdge = sampleSpline(body.ventralProfile);
  const { corner, bend = 0.08 } = mouth;
  const upperJaw = createArc(dorsalEdge[0], corner, bend);
  const lowerJaw = createArc(ventralEdge[0], corner, bend);
  const top = dorsalEdge[dorsalEdge.length - 1];
  const bottom = ventralEdge[ventralEdge.length - 1];
  const outline = [
    ...dorsalEdge,
    ...sampleCurve(createArc(top, bottom, CAUDAL_OVERLAP_BEND), 12),
    ...[...ventralEdge].reverse(),
    ...sampleCurve(lowerJaw, 12),
    ...sampleCurve(upperJaw, 12, 1, 0),
  ];
  return {
    dorsalEdge,
    ventralEdge,
    upperJaw,
    lowerJaw,
    caudalBase: { top, bottom, height: getDistance(top, bottom) },
    outline,
    profile: createProfile(outline),
    thickness: getThickness(outline),
  };
}
