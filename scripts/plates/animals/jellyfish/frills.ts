import { createRange, getPolarPoint, translatePoints, type Point } from '../../drawing/geometry';
import { drawMaterialPart, type Material } from '../../drawing/lighting/material';
import { createRandom, type Random } from '../../drawing/random';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { Tube } from '../../drawing/tube';

const ROSETTE_SPACING = 3.8;
/** An oral arm has three wings, each with a frilled edge. The nearest wing starts last. */
const WINGS = [
  { offset: -0.72, startShift: 0 },
  { offset: 0.72, startShift: 0.05 },
  { offset: 0, startShift: 0.2 },
];

function buildRosette(center: Point, radius: number, random: Random): Point[] {
  const [lobePhase, crimpPhase] = [random(0, 6), random(0, 6)];
  return createRange(64, 0, 2 * Math.PI).map((angleRad) => {
    const scale =
      0.85 + 0.22 * Math.sin(3 * angleRad + lobePhase) + 0.28 * Math.abs(Math.sin(5 * angleRad + crimpPhase));
    return getPolarPoint(center, radius * scale, (angleRad * 180) / Math.PI);
  });
}

/** Draws the folded edges of `arm` from the fraction `start` to its tip. */
export function drawFrills(arm: Tube, start: number, material: Material, shadowOpacity: number): Markup {
  const { color, shadowColor } = material;
  const random = createRandom(arm.outline[0]);
  return WINGS.map(({ offset, startShift }) => {
    let foldPhase = random(0, 6);
    const count = Math.round((arm.length * (1 - start - startShift)) / ROSETTE_SPACING);
    const rosettes = createRange(count, start + startShift, 1).map((fraction, index) => {
      const growth = Math.min(1, 0.35 + index / 14);
      foldPhase += random(0, 0.6);
      const fold = 0.2 * growth * Math.sin(foldPhase);
      const radius = growth * (4 + arm.getWidth(fraction) * random(0.03, 0.17));
      return buildRosette(arm.getPoint(fraction, offset + fold + growth * random(-0.3, 0.3)), radius, random);
    });
    return drawMaterialPart(rosettes, material, [
      ...rosettes.flatMap((rosette) => [
        fillPolygons([translatePoints(rosette, [-1.5, 1.5])], { color: shadowColor, opacity: 0.3 }),
        fillPolygons([rosette], { color, opacity: 0.85 }),
        strokePolylines([rosette], { color: '#fff', width: 1.3, opacity: 0.7 }),
      ]),
      fillPolygons(rosettes, { color: shadowColor, opacity: shadowOpacity }),
    ]);
  }).join('');
}
