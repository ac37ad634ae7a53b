import { createRange, getPolarPoint } from '../../drawing/geometry';
import { drawMaterialPart } from '../../drawing/lighting/material';
import { createRandom } from '../../drawing/random';
import { drawRibbons } from '../../drawing/ribbon';
import { fillPolygons } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import { buildAxialLine, createTube, type Tube } from '../../drawing/tube';
import type { Plate } from '../../plate';
import { buildBellOutline, drawBell } from './bell';
import { drawFrills } from './frills';
import type { JellyfishDefinition } from './jellyfishDefinition';
import { mapToCanvas } from './projection';

const ARM_WIDTHS = [76, 62, 54, 56, 46, 28, 6];
const SCAPULET_WIDTHS = [40, 46, 42, 14];
const ARM_FRILL_START = 0.34;
const FILAMENTS_PER_ARM = 5;

function drawFilaments(arm: Tube, jellyfish: JellyfishDefinition): Markup {
  const random = createRandom(arm.length);
  const paths = createRange(FILAMENTS_PER_ARM, 0.7, 0.99).map((fraction) => {
    const points = [arm.getPoint(fraction, random(-1, 1))];
    const [phase, driftDeg, stepLength] = [random(0, 6), random(-20, 10), random(20, 38) * fraction];
    for (let index = 0; index < 8; index += 1) {
      points.push(
        getPolarPoint(
          points[index],
          stepLength,
          jellyfish.axisDeg + driftDeg + (12 + 3 * index) * Math.sin(phase + index),
        ),
      );
    }
    return points;
  });
  return (
    drawRibbons(paths, { color: jellyfish.armMaterial.shadowColor, width: [5.4, 3.6, 2.6, 0.8] }) +
    drawRibbons(paths, { color: jellyfish.frillMaterial.color, width: [3.8, 2.2, 1.3, 0] })
  );
}

/** `shadowOpacity` darkens the arms on the far side. */
function drawOralArm(arm: Tube, jellyfish: JellyfishDefinition, shadowOpacity: number): Markup[] {
  const { shadowColor } = jellyfish.armMaterial;
  return [
    drawFilaments(arm, jellyfish),
    drawMaterialPart([arm.outline], jellyfish.armMaterial, [
      drawRibbons([buildAxialLine(arm, 0.1)], { color: '#fff', width: 6, opacity: 0.5, blur: 2 }),
      fillPolygons([arm.outline], { color: shadowColor, opacity: shadowOpacity }),
      fillPolygons([buildBellOutline(jellyfish)], { color: shadowColor, blur: 20 }),
    ]),
    drawFrills(arm, ARM_FRILL_START, jellyfish.frillMaterial, shadowOpacity),
  ];
}

export function createJellyfishPlate(jellyfish: JellyfishDefinition): Plate {
  const shadowOpacities = createRange(jellyfish.oralArms.length, 0.45, 0);
  return {
    draw: () => [
      ...jellyfish.oralArms.flatMap((path, index) =>
        drawOralArm(createTube(mapToCanvas(path, jellyfish), ARM_WIDTHS), jellyfish, shadowOpacities[index]),
      ),
      ...jellyfish.scapulets.map((path) =>
        drawFrills(
          createTube(mapToCanvas(path, jellyfish), SCAPULET_WIDTHS),
          0,
          jellyfish.frillMaterial,
          0.12,
        ),
      ),
      drawBell(jellyfish),
    ],
  };
}
