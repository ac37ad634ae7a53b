import { maskLayers } from '../../drawing/compositing';
import { getBounds, interpolatePoint, type Point } from '../../drawing/geometry';
import { drawLiddedEye } from '../../drawing/liddedEye';
import { drawMaterialPart } from '../../drawing/lighting/material';
import { drawMarkings } from '../../drawing/markings';
import { drawMottling } from '../../drawing/mottling';
import { drawRibbons } from '../../drawing/ribbon';
import { fillPolygons } from '../../drawing/shapes';
import { drawTubercles } from '../../drawing/speckles';
import { sampleClosedSpline, sampleSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { buildAxialLine } from '../../drawing/tube';
import type { Plate } from '../../plate';
import { createArm, drawOralSurfaces, drawSuckers, type Arm } from './arm';
import type { OctopusDefinition } from './octopusDefinition';

/** Distances along an arm: where the web ends on the arm, and where its free edge is deepest. */
const WEB_LENGTH = 310;
const WEB_NOTCH_LENGTH = 205;
const TUBERCLES_PER_ARM = 130;

function buildWeb(arm: Arm, nextArm: Arm): Point[] {
  const edge = buildAxialLine(arm, 0.95, 0, WEB_LENGTH / arm.length);
  const nextEdge = buildAxialLine(nextArm, -0.95, WEB_LENGTH / nextArm.length, 0);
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
  const armTubercles = {
    ...octopus.tubercles,
    count: TUBERCLES_PER_ARM,
    radius: octopus.tubercles.radius * 0.7,
  };
  return [
    ...octopus.mottling.map((mottling) => drawMottling(getBounds(silhouette.flat()), mottling)),
    ...arms.map((arm) => drawTubercles(arm.outline, armTubercles)),
    drawOralSurfaces(arms, octopus.oralColor),
  ];
}

function drawFarArms(octopus: OctopusDefinition, foreground: readonly Point[][]): Markup[] {
  const arms = octopus.farArms.map(createArm);
  const outlines = arms.map((arm) => arm.outline);
  const color = octopus.skin.shadowColor;
  return [
    drawMaterialPart(outlines, octopus.skin, [
      ...drawSkin(octopus, arms, outlines),
      fillPolygons(outlines, { color, opacity: 0.2 }),
      fillPolygons(foreground, { color, opacity: 0.95, blur: 22 }),
    ]),
    ...arms.map((arm) => drawSuckers(arm, octopus.suckerColors)),
  ];
}

export function createOctopusPlate(octopus: OctopusDefinition): Plate {
  return {
    draw: () => {
      const body = sampleClosedSpline(octopus.body);
      const arms = octopus.nearArms.map(createArm);
      const armOutlines = arms.map((arm) => arm.outline);
      const ridges = arms.map((arm) => buildAxialLine(arm, 0, 0, WEB_LENGTH / arm.length));
      const webs = arms.slice(1).map((arm, index) => buildWeb(arms[index], arm));
      const silhouette = [body, ...octopus.protrusions.map(sampleClosedSpline), ...webs, ...armOutlines];
      return [
        ...drawFarArms(octopus, silhouette),
        drawMaterialPart(silhouette, octopus.skin, [
          ...drawSkin(octopus, arms, silhouette),
          drawTubercles(body, octopus.tubercles),
          maskLayers(drawRibbons(ridges, { color: '#000', width: [90, 44, 54, 64], blur: 9 }), [
            fillPolygons(webs, { color: octopus.skin.shadowColor, opacity: 0.55, blur: 8 }),
          ]),
          drawRibbons(ridges, { color: octopus.tubercles.tipColor, width: 22, opacity: 0.3, blur: 8 }),
          drawMarkings(body, octopus.markings),
        ]),
        ...arms.map((arm) => drawSuckers(arm, octopus.suckerColors)),
        drawLiddedEye(octopus.eye),
      ];
    },
  };
}
