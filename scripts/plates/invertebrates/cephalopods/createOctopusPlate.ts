import { getBounds, interpolatePoint, type Point, type PointList } from '../../drawing/geometry';
import { drawMarkings, type Marking } from '../../drawing/markings';
import { drawRibbons } from '../../drawing/ribbon';
import { fillPolygons } from '../../drawing/shapes';
import { sampleClosedSpline, sampleSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { maskLayers } from '../../drawing/compositing';
import type { Plate } from '../../plate';
import { drawMottling, type Mottling } from '../mottling';
import { drawRelief, type Material } from '../relief';
import { drawTubercles, type TubercleStyle } from '../textures';
import { buildLengthLine } from '../tube';
import {
  createArm,
  drawOralSurfaces,
  drawSuckers,
  type Arm,
  type ArmDefinition,
  type SuckerColors,
} from './arm';
import { drawLiddedEye, type LiddedEye } from './liddedEye';

interface OctopusDefinition {
  /** The mantle, the head and the crown from which the arms leave. */
  body: PointList;
  /** The funnel and the papillae. */
  protrusions: readonly PointList[];
  /** Ordered from left to right. The web joins each arm to the next. */
  nearArms: readonly ArmDefinition[];
  farArms: readonly ArmDefinition[];
  skin: Material;
  mottling: readonly Mottling[];
  warts: TubercleStyle;
  oralColor: string;
  suckerColors: SuckerColors;
  markings: readonly Marking[];
  eye: LiddedEye;
}

/** Distances along an arm: where the web ends on the arm, and where its free edge is deepest. */
const WEB_LENGTH = 310;
const WEB_NOTCH_LENGTH = 205;
const WARTS_PER_ARM = 130;

function buildWeb(arm: Arm, nextArm: Arm): Point[] {
  const edge = buildLengthLine(arm, 0.95, 0, WEB_LENGTH / arm.length);
  const nextEdge = buildLengthLine(nextArm, -0.95, WEB_LENGTH / nextArm.length, 0);
  const getWebPoint = (distance: number, fraction: number): Point =>
    interpolatePoint(
      arm.getPoint(distance / arm.length, 1),
      nextArm.getPoint(distance / nextArm.length, -1),
      fraction,
    );
  const freeEdge = sampleSpline([
    edge[edge.length - 1],
    getWebPoint(WEB_NOTCH_LENGTH + 30, 0.1),
    getWebPoint(WEB_NOTCH_LENGTH, 0.5),
    getWebPoint(WEB_NOTCH_LENGTH + 30, 0.9),
    nextEdge[0],
  ]);
  return [...edge, ...freeEdge, ...nextEdge];
}

function drawSkin(
  octopus: OctopusDefinition,
  arms: readonly Arm[],
  silhouette: readonly Point[][],
): Markup[] {
  const armWarts = { ...octopus.warts, count: WARTS_PER_ARM, radius: octopus.warts.radius * 0.7 };
  return [
    ...octopus.mottling.map((mottling) => drawMottling(getBounds(silhouette.flat()), mottling)),
    ...arms.map((arm) => drawTubercles(arm.outline, armWarts)),
    drawOralSurfaces(arms, octopus.oralColor),
  ];
}

function drawFarArms(octopus: OctopusDefinition, foreground: readonly Point[][]): Markup[] {
  const arms = octopus.farArms.map(createArm);
  const outlines = arms.map((arm) => arm.outline);
  const color = octopus.skin.shadowColor;
  return [
    drawRelief(
      outlines,
      octopus.skin,
      [9],
      [
        ...drawSkin(octopus, arms, outlines),
        fillPolygons(outlines, { color, opacity: 0.2 }),
        fillPolygons(foreground, { color, opacity: 0.95, blur: 22 }),
      ],
    ),
    ...arms.map((arm) => drawSuckers(arm, octopus.suckerColors)),
  ];
}

export function createOctopusPlate(octopus: OctopusDefinition): Plate {
  return {
    draw: () => {
      const body = sampleClosedSpline(octopus.body);
      const arms = octopus.nearArms.map(createArm);
      const armOutlines = arms.map((arm) => arm.outline);
      const ridges = arms.map((arm) => buildLengthLine(arm, 0, 0, WEB_LENGTH / arm.length));
      const webs = arms.slice(1).map((arm, index) => buildWeb(arms[index], arm));
      const silhouette = [body, ...octopus.protrusions.map(sampleClosedSpline), ...webs, ...armOutlines];
      return [
        ...drawFarArms(octopus, silhouette),
        drawRelief(
          silhouette,
          octopus.skin,
          [10, 34],
          [
            ...drawSkin(octopus, arms, silhouette),
            drawTubercles(body, octopus.warts),
            maskLayers(drawRibbons(ridges, { color: '#000', width: [90, 44, 54, 64], blur: 9 }), [
              fillPolygons(webs, { color: octopus.skin.shadowColor, opacity: 0.55, blur: 8 }),
            ]),
            drawRibbons(ridges, { color: octopus.warts.tipColor, width: 22, opacity: 0.3, blur: 8 }),
            drawMarkings(body, octopus.markings),
          ],
        ),
        ...arms.map((arm) => drawSuckers(arm, octopus.suckerColors)),
        drawLiddedEye(octopus.eye),
      ];
    },
  };
}
