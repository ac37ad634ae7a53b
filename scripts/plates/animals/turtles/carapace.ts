import {
  closePolygon,
  createRange,
  getDistance,
  getPolarPoint,
  interpolatePoint,
  type Point,
} from '../../drawing/geometry';
import { drawReliefPart } from '../../drawing/lighting/relief';
import { buildSpot } from '../../drawing/patterns';
import { createRandom } from '../../drawing/random';
import { drawEllipse, fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { buildRim, buildScutes, createProjection, type Scute } from './carapaceGeometry';
import type { CarapaceDefinition, TurtleDefinition } from './turtleDefinition';

const STREAKS_PER_RADIUS = 0.2;
const GROWTH_RING_SCALES = [0.76, 0.84, 0.91];

function getRadius({ polygon, growthCenter }: Scute): number {
  return Math.max(...polygon.map((point) => getDistance(point, growthCenter)));
}

function scaleScute({ polygon, growthCenter }: Scute, scale: number): Point[] {
  return polygon.map((point) => interpolatePoint(growthCenter, point, scale));
}

function drawStreaks(scutes: readonly Scute[], color: string, opacity: number): Markup {
  const random = createRandom(color);
  const streaks = scutes.flatMap((scute) => {
    const perimeter = createSampler(scute.polygon);
    const getPoint = (fraction: number, scale: number): Point =>
      interpolatePoint(scute.growthCenter, perimeter(fraction), scale);
    return Array.from({ length: Math.round(getRadius(scute) * STREAKS_PER_RADIUS) }, () => {
      const [fraction, spread, end] = [random(0, 1), random(0.002, 0.011), random(0.65, 1)];
      return [
        getPoint(fraction, random(0.03, 0.4)),
        getPoint(fraction - spread, end * 0.86),
        getPoint(fraction, end),
        getPoint(fraction + spread, end * 0.86),
      ];
    });
  });
  return fillPolygons(streaks, { color, opacity, distortion: 'rough' });
}

function drawScutes(scutes: readonly Scute[], { colors, streakOpacity }: CarapaceDefinition): Markup {
  return [
    ...scutes.map((scute) =>
      fillPolygons([scute.polygon], {
        color: {
          center: scute.growthCenter,
          radius: getRadius(scute),
          stops: [
            [0, colors.center],
            [0.9, colors.edge],
          ],
        },
      }),
    ),
    ...colors.streaks.map((color) => drawStreaks(scutes, color, streakOpacity)),
  ].join('');
}

function drawBarnacle(center: Point, radius: number): Markup {
  const random = createRandom(center);
  const apex: Point = [center[0], center[1] - radius * 0.3];
  const ribs = createRange(11, 0, 327).map((angleDeg) => [
    apex,
    getPolarPoint(center, radius * 0.95, angleDeg + random(-9, 9)),
  ]);
  return [
    drawEllipse([center[0] + radius * 0.2, center[1] + radius * 0.3], radius * 1.1, {
      color: '#1c0e06',
      opacity: 0.6,
      blur: 2,
    }),
    fillPolygons([buildSpot(center, radius, 0.12, random)], {
      color: {
        start: getPolarPoint(center, radius, 240),
        end: getPolarPoint(center, radius, 60),
        stops: [
          [0.2, '#dfd3b8'],
          [1, '#857258'],
        ],
      },
    }),
    strokePolylines(ribs, { color: '#65543f', width: 0.8, opacity: 0.6 }),
    drawEllipse(apex, [radius * 0.48, radius * 0.37], { color: '#f3ecdb' }),
    drawEllipse(apex, [radius * 0.35, radius * 0.24], { color: '#4d3d30' }),
  ].join('');
}

export function buildCarapaceOutline(carapace: CarapaceDefinition): Point[] {
  return buildRim(carapace).map(createProjection(carapace));
}

export function drawCarapace({ carapace, colors }: TurtleDefinition): Markup {
  const projectPoint = createProjection(carapace);
  const outline = buildCarapaceOutline(carapace);
  const scutes = buildScutes(carapace).map(({ polygon, growthCenter }) => ({
    polygon: polygon.map(projectPoint),
    growthCenter: projectPoint(growthCenter),
  }));
  const seams = scutes.map(({ polygon }) => closePolygon(polygon));
  const growthRings = scutes.flatMap((scute) => GROWTH_RING_SCALES.map((scale) => scaleScute(scute, scale)));
  const seamLayers = [
    strokePolylines([outline.slice(0, outline.length / 2)], {
      color: carapace.colors.rim,
      width: 22,
      opacity: 0.7,
      blur: 7,
    }),
    strokePolylines(growthRings, { color: colors.shadow, width: 1, opacity: 0.15 }),
    strokePolylines(seams, { color: colors.shadow, width: 7, opacity: 0.6, blur: 2 }),
    strokePolylines(seams, { color: carapace.colors.seam, width: 2, opacity: 0.8 }),
  ];
  return [
    drawReliefPart(outline, {
      color: carapace.colors.edge,
      outlineColor: colors.outline,
      heightScale: 0.85,
      gloss: carapace.gloss,
      forms: [{ polygons: scutes.map((scute) => scaleScute(scute, 0.94)), heightScale: 0.1, blur: 3.5 }],
      markings: [
        { kind: 'custom', draw: () => drawScutes(scutes, carapace) },
        ...carapace.texture,
        { kind: 'custom', draw: () => seamLayers.join('') },
      ],
    }),
    ...(carapace.barnacles ?? []).map(({ center, radius }) => drawBarnacle(projectPoint(center), radius)),
  ].join('');
}
