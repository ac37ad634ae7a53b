import { applyEffects } from '../../drawing/filters';
import { getBounds, translatePoints, type Point } from '../../drawing/geometry';
import { drawMaterialPart } from '../../drawing/lighting/material';
import { drawMottling } from '../../drawing/mottling';
import { drawRibbon } from '../../drawing/ribbon';
import { drawEllipse, drawShape, fillPolygons } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { Plate } from '../../plate';
import { buildFlagellumSurface, buildLimbSurface } from './appendages';
import type { LobsterDefinition, LobsterPart, PairedMarking } from './lobsterDefinition';
import { buildScleriteSurfaces } from './sclerite';
import type { Surface } from './surface';
import { mapToSide, SIDES, type Side } from './symmetry';

const SHADOW_OFFSET: Point = [3, 3];

function buildSurfaces(part: LobsterPart, lobster: LobsterDefinition): Surface[] {
  switch (part.kind) {
    case 'limb':
      return SIDES.map((side) => buildLimbSurface(part, side, lobster));
    case 'flagellum':
      return SIDES.map((side) => buildFlagellumSurface(part, side, lobster));
    default:
      return buildScleriteSurfaces(part, lobster);
  }
}

function drawPairedMarking(marking: PairedMarking): Markup[] {
  return SIDES.map((side) =>
    'path' in marking
      ? drawRibbon(mapToSide(marking.path, side), marking)
      : drawShape(mapToSide(marking.outline, side), marking),
  );
}

/** `occluders` are the outlines of the parts in front, which shade this one. */
function drawSurface(
  surface: Surface,
  part: LobsterPart,
  occluders: readonly Point[][],
  lobster: LobsterDefinition,
): Markup {
  const { color = lobster.shell.color, markings = [] } = part;
  const bounds = getBounds(surface.polygons.flat());
  const shadows = occluders.map((outline) =>
    fillPolygons([translatePoints(outline, SHADOW_OFFSET)], {
      color: lobster.shell.shadowColor,
      opacity: 0.8,
    }),
  );
  return drawMaterialPart(surface.polygons, { ...lobster.shell, color }, [
    drawMottling(bounds, lobster.mottling),
    ...markings.flatMap(drawPairedMarking),
    ...surface.details,
    applyEffects({ blur: 5 }, shadows, bounds),
  ]);
}

function drawCompoundEye({ center, radius }: LobsterDefinition['eye'], side: Side): Markup {
  const [[x, y]] = mapToSide([center], side);
  const highlight: Point = [x - radius * 0.3, y - radius * 0.35];
  return [
    drawEllipse([x, y], [radius * 1.15, radius * 0.9], {
      color: {
        center: highlight,
        radius: radius * 1.2,
        stops: [
          [0, '#5a463c'],
          [1, '#0b0706'],
        ],
      },
    }),
    drawEllipse(highlight, [radius * 0.26, radius * 0.16], { color: '#fff', opacity: 0.8, blur: 0.6 }),
  ].join('');
}

export function createLobsterPlate(lobster: LobsterDefinition): Plate {
  return {
    draw: () => {
      const surfacesByPart = lobster.parts.map((part) => buildSurfaces(part, lobster));
      const layers = lobster.parts.flatMap((part, index) => {
        const occluders = surfacesByPart
          .slice(index + 1)
          .flat()
          .map(({ polygons }) => polygons[0]);
        return surfacesByPart[index].map((surface) => drawSurface(surface, part, occluders, lobster));
      });
      return [...layers, ...SIDES.map((side) => drawCompoundEye(lobster.eye, side))];
    },
  };
}
