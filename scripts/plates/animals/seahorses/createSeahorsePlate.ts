import { createRange } from '../../drawing/geometry';
import { drawSeagrassBlade } from '../../drawing/habitat/seagrass';
import { buildRibbon, drawRibbon, drawRibbons } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createArc, createSampler, sampleCurve } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { Plate } from '../../plate';
import { drawSeahorseBody } from './body';
import { drawSeahorseHead } from './head';
import type { SeahorseDefinition, SeahorseFin } from './seahorseDefinition';

function drawFin({ bases, tips, rayCount }: SeahorseFin, { colors }: SeahorseDefinition): Markup {
  const [getBase, getTip] = [bases, tips].map(createSampler);
  const rays = createRange(rayCount).map((fraction) => createArc(getBase(fraction), getTip(fraction), 0.04));
  const membrane = [...sampleCurve(getBase, rayCount), ...sampleCurve(getTip, rayCount, 1, 0)];
  return [
    fillPolygons([membrane], {
      color: {
        start: getBase(0.5),
        end: getTip(0.5),
        stops: [
          [0, colors.skin],
          [0.7, colors.fin, 0.9],
        ],
      },
    }),
    drawRibbon(
      rays.map((ray) => ray(0.8)),
      { color: colors.outline, width: 7, opacity: 0.6, blur: 1.5 },
    ),
    drawRibbons(rays, { color: colors.outline, width: [1.6, 1.2, 0.6], opacity: 0.85 }),
    strokePolylines([sampleCurve(getTip, rayCount)], { color: colors.outline, width: 0.8, opacity: 0.6 }),
  ].join('');
}

function drawFilaments({ filaments, colors }: SeahorseDefinition): Markup {
  const curves = filaments.map(createSampler);
  const threads = curves.map((curve) => buildRibbon(curve, [10, 5.4, 4.4, 3.4, 1.2]));
  return [
    strokePolylines(threads, { color: colors.outline, width: 1.4 }),
    fillPolygons(threads, { color: colors.skin }),
    drawRibbons(curves, { color: colors.shadow, width: [10, 5, 2, 0, 0], opacity: 0.4 }),
    drawRibbons(curves, { color: colors.highlight, width: [0, 0.5, 1.8, 0.8], opacity: 0.6 }),
  ].join('');
}

export function createSeahorsePlate(seahorse: SeahorseDefinition): Plate {
  const { backgroundBlades, graspedBlade, crossingFraction } = seahorse.seagrass;
  return {
    draw: () => [
      ...[...backgroundBlades, graspedBlade].map((blade) => drawSeagrassBlade(blade)),
      drawFilaments(seahorse),
      drawFin(seahorse.dorsalFin, seahorse),
      drawSeahorseBody(seahorse),
      drawFin(seahorse.pectoralFin, seahorse),
      drawSeahorseHead(seahorse),
      drawSeagrassBlade(graspedBlade, crossingFraction),
    ],
  };
}
