import { clipLayers } from '../../drawing/compositing';
import { getBounds, translatePoints, type Point, type PointList } from '../../drawing/geometry';
import { drawMarkings, type Marking } from '../../drawing/markings';
import { drawRibbons } from '../../drawing/ribbon';
import { fillPolygons } from '../../drawing/shapes';
import { sampleClosedSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { Plate } from '../../plate';
import { drawMottling, type Mottling } from '../mottling';
import { drawRelief, type Material } from '../relief';
import { drawSpeckles, type SpeckleStyle } from '../textures';
import { buildLengthLine } from '../tube';
import { createArm, drawSuckers, type Arm, type ArmDefinition, type SuckerColors } from './arm';
import { drawMantleFin, type MantleFin, type MantleFinStyle } from './mantleFin';

interface BodyPart {
  outline: PointList;
  markings: readonly Marking[];
}

/** A squid or a cuttlefish. */
interface DecapodiformDefinition {
  mantle: BodyPart & { reliefRadius: number };
  head: BodyPart;
  fins: readonly MantleFin[];
  finStyle: MantleFinStyle;
  /** Arms that merge with the head. */
  nearArms: readonly ArmDefinition[];
  /** Arms and tentacles behind the head, from back to front. */
  farArms: readonly ArmDefinition[];
  armStripes: { offsets: readonly number[]; color: string; width: number; blur: number };
  skin: Material;
  mottling: Mottling;
  /** Counts apply to the mantle; the head and the arms get a share of them. */
  chromatophores: readonly SpeckleStyle[];
  suckerColors: SuckerColors;
  drawEyes: () => Markup;
}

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
  const stripes = animal.armStripes.offsets.map((offset) => buildLengthLine(arm, offset));
  return (
    drawRibbons(stripes, { ...animal.armStripes, opacity: 0.6, distortion: 'rough' }) +
    drawChromatophores(animal, arm.outline, ARM_CHROMATOPHORE_SHARE)
  );
}

function drawFarArm(animal: DecapodiformDefinition, arm: Arm): Markup {
  const baseShadow = drawRibbons([buildLengthLine(arm, 0, 0, 0.4)], {
    color: animal.skin.shadowColor,
    width: [50, 0],
    opacity: 0.35,
    blur: 8,
  });
  return (
    drawRelief(
      [arm.outline],
      animal.skin,
      [Math.max(...arm.widths) / 6],
      [drawArmPattern(animal, arm), baseShadow],
    ) + drawSuckers(arm, animal.suckerColors)
  );
}

function drawHead(animal: DecapodiformDefinition, mantle: readonly Point[]): Markup[] {
  const head = sampleClosedSpline(animal.head.outline);
  const arms = animal.nearArms.map(createArm);
  const color = animal.skin.shadowColor;
  const silhouette = [head, ...arms.map((arm) => arm.outline)];
  const grooves = arms.map((arm) => buildLengthLine(arm, 1, 0.05, 0.7));
  return [
    ...arms.map((arm) => drawSuckers(arm, animal.suckerColors)),
    drawRelief(
      silhouette,
      animal.skin,
      [5, animal.mantle.reliefRadius * 0.7],
      [
        drawMottling(getBounds(silhouette.flat()), animal.mottling),
        drawMarkings(head, animal.head.markings),
        drawChromatophores(animal, head, HEAD_CHROMATOPHORE_SHARE),
        ...arms.map((arm) => drawArmPattern(animal, arm)),
        drawRibbons(grooves, { color, width: 5, opacity: 0.7, blur: 1.8 }),
        fillPolygons([translatePoints(mantle, [-9, 2])], { color, opacity: 0.7, blur: 6 }),
      ],
    ),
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
        drawRelief(
          [mantle],
          animal.skin,
          [animal.mantle.reliefRadius],
          [
            drawMottling(getBounds(mantle), animal.mottling),
            drawMarkings(mantle, animal.mantle.markings),
            drawChromatophores(animal, mantle, 1),
          ],
        ),
      ];
    },
  };
}
