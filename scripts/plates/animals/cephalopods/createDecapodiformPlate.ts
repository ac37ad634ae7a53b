import { clipLayers } from '../../drawing/compositing';
import { getBounds, translatePoints, type Point } from '../../drawing/geometry';
import { drawMaterialPart } from '../../drawing/lighting/material';
import { drawMarkings } from '../../drawing/markings';
import { drawMottling } from '../../drawing/mottling';
import { drawRibbons } from '../../drawing/ribbon';
import { fillPolygons } from '../../drawing/shapes';
import { drawSpeckles } from '../../drawing/speckles';
import { sampleClosedSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { buildAxialLine } from '../../drawing/tube';
import type { Plate } from '../../plate';
import { createArm, drawSuckers, type Arm } from './arm';
import type { DecapodiformDefinition } from './decapodiformDefinition';
import { drawMantleFin } from './mantleFin';

const HEAD_CHROMATOPHORE_SHARE = 0.2;
const ARM_CHROMATOPHORE_SHARE = 0.045;

function drawChromatophores(animal: DecapodiformDefinition, region: readonly Point[], share: number): Markup {
  const radiusScale = 0.65 + 0.35 * share;
  return animal.chromatophores
    .map((style) =>
      drawSpeckles(region, { ...style, count: style.count * share, radius: style.radius * radiusScale }),
    )
    .join('');
}

function drawArmPattern(animal: DecapodiformDefinition, arm: Arm): Markup {
  const stripes = animal.armStripes.offsets.map((offset) => buildAxialLine(arm, offset));
  return (
    drawRibbons(stripes, { ...animal.armStripes, opacity: 0.6, distortion: 'rough' }) +
    drawChromatophores(animal, arm.outline, ARM_CHROMATOPHORE_SHARE)
  );
}

function drawFarArm(animal: DecapodiformDefinition, arm: Arm): Markup {
  const baseShadow = drawRibbons([buildAxialLine(arm, 0, 0, 0.4)], {
    color: animal.skin.shadowColor,
    width: [50, 0],
    opacity: 0.35,
    blur: 8,
  });
  return (
    drawMaterialPart([arm.outline], animal.skin, [drawArmPattern(animal, arm), baseShadow]) +
    drawSuckers(arm, animal.suckerColors)
  );
}

function drawHead(animal: DecapodiformDefinition, mantle: readonly Point[]): Markup[] {
  const head = sampleClosedSpline(animal.head.outline);
  const arms = animal.nearArms.map(createArm);
  const color = animal.skin.shadowColor;
  const silhouette = [head, ...arms.map((arm) => arm.outline)];
  const grooves = arms.map((arm) => buildAxialLine(arm, 1, 0.05, 0.7));
  return [
    ...arms.map((arm) => drawSuckers(arm, animal.suckerColors)),
    drawMaterialPart(silhouette, animal.skin, [
      drawMottling(getBounds(silhouette.flat()), animal.mottling),
      drawMarkings(head, animal.head.markings),
      drawChromatophores(animal, head, HEAD_CHROMATOPHORE_SHARE),
      ...arms.map((arm) => drawArmPattern(animal, arm)),
      drawRibbons(grooves, { color, width: 5, opacity: 0.7, blur: 1.8 }),
      fillPolygons([translatePoints(mantle, [-9, 2])], { color, opacity: 0.7, blur: 6 }),
    ]),
    clipLayers(head, [animal.drawEyes()]),
  ];
}

export function createDecapodiformPlate(animal: DecapodiformDefinition): Plate {
  return {
    draw: () => {
      const mantle = sampleClosedSpline(animal.mantle.outline);
      return [
        ...animal.fins.map((fin) => drawMantleFin(fin, animal.finStyle)),
        ...animal.farArms.map((arm) => drawFarArm(animal, createArm(arm))),
        ...drawHead(animal, mantle),
        drawMaterialPart([mantle], animal.skin, [
          drawMottling(getBounds(mantle), animal.mottling),
          drawMarkings(mantle, animal.mantle.markings),
          drawChromatophores(animal, mantle, 1),
        ]),
      ];
    },
  };
}
