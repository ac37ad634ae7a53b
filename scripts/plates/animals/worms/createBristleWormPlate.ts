import { createRange, getBounds, getPolarPoint } from '../../drawing/geometry';
import { drawMaterialPart, type Material } from '../../drawing/lighting/material';
import { drawMottling } from '../../drawing/mottling';
import { createRandom } from '../../drawing/random';
import { drawRibbon, drawRibbons } from '../../drawing/ribbon';
import { buildEllipse, strokePolylines } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import {
  buildAxialLine,
  buildCrossLine,
  buildEndCaps,
  createTube,
  getNormalDeg,
  type Tube,
} from '../../drawing/tube';
import type { Plate } from '../../plate';
import type { BristleWormDefinition } from './bristleWormDefinition';
import { drawTuft } from './tuft';

const SEGMENT_BOW = 0.07;
const SIDE_SIGNS = [-1, 1];

/** Segments shorten towards the tail. */
function getSegmentFraction(segmentIndex: number, segmentCount: number): number {
  const fraction = segmentIndex / segmentCount;
  return fraction + 0.3 * fraction ** 2 * (1 - fraction);
}

function drawBody(worm: BristleWormDefinition, body: Tube, centers: readonly number[]): Markup {
  const { segmentCount, skin } = worm;
  const boundaries = centers.map((_, index) =>
    buildCrossLine(body, getSegmentFraction(index, segmentCount), SEGMENT_BOW),
  );
  const lobes = centers.flatMap((fraction) =>
    SIDE_SIGNS.map((sideSign) =>
      buildEllipse(body.getPoint(fraction, sideSign * 0.95), body.getWidth(fraction) * 0.11),
    ),
  );
  return drawMaterialPart([body.outline, ...lobes, ...buildEndCaps(body)], skin, [
    drawMottling(getBounds(body.outline, 30), worm.mottling),
    strokePolylines([body.outline], { color: worm.flankColor, width: 26, blur: 5 }),
    drawRibbon(buildAxialLine(body, 0), { color: skin.shadowColor, width: 9, opacity: 0.3, blur: 3 }),
    drawRibbons(
      centers.map((fraction) => buildCrossLine(body, fraction - 0.001, SEGMENT_BOW).slice(1, -1)),
      { color: '#fff', width: 6, opacity: 0.16, blur: 2 },
    ),
    drawRibbons(boundaries, { color: skin.shadowColor, width: 9, opacity: 0.85, blur: 2 }),
    drawRibbons(boundaries, { color: worm.segmentLineColor, width: 2, opacity: 0.9 }),
  ]);
}

function drawHead(body: Tube, material: Material): Markup {
  const caruncle = createTube(buildAxialLine(body, 0, 0, 0.046), [10, 28, 32, 29, 20, 4]);
  const front = body.getPoint(0, 0);
  const forwardDeg = getNormalDeg(body, 0) - 90;
  const antennae = [-44, -20, 3, 22, 46].map(
    (offsetDeg) =>
      createTube(
        [
          getPolarPoint(front, 20, forwardDeg + offsetDeg * 0.8),
          getPolarPoint(front, 34, forwardDeg + offsetDeg * 0.8),
          getPolarPoint(front, 45, forwardDeg + offsetDeg),
        ],
        [3.6, 3, 0.5],
      ).outline,
  );
  const pleats = createRange(11, 0.05, 0.9).map((fraction) => buildCrossLine(caruncle, fraction, -0.3));
  return drawMaterialPart([caruncle.outline, ...antennae], material, [
    drawRibbons(pleats, { color: material.shadowColor, width: 2.4, opacity: 0.75 }),
    drawRibbon(buildAxialLine(caruncle, 0), { color: '#e89058', width: 3.5 }),
  ]);
}

export function createBristleWormPlate(worm: BristleWormDefinition): Plate {
  return {
    draw: () => {
      const body = createTube(worm.path, worm.widths);
      const random = createRandom(worm.widths);
      const centers = Array.from({ length: worm.segmentCount }, (_, index) =>
        getSegmentFraction(index + 0.5, worm.segmentCount),
      );
      const tufts = worm.tufts.flatMap((style) =>
        centers.flatMap((fraction) =>
          SIDE_SIGNS.map((sideSign) => drawTuft(body, fraction, sideSign, style, random)),
        ),
      );
      return [drawBody(worm, body, centers), ...tufts, drawHead(body, worm.caruncle)];
    },
  };
}
