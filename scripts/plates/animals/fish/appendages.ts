import { clipLayers, maskLayers } from '../../drawing/compositing';
import {
  createRange,
  interpolateValues,
  parsePoints,
  translatePoints,
  type Point,
} from '../../drawing/geometry';
import { drawCastShadow } from '../../drawing/lighting/castShadow';
import { drawMarkings } from '../../drawing/markings';
import { buildRibbon } from '../../drawing/ribbon';
import { drawEllipse, drawLine, fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler, getOffsetPoint } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { Appendage, Palette, ScutesDefinition } from './fishDefinition';

const ROOT_FADE_RADIUS = 6;

export function drawAppendage(appendage: Appendage, palette: Palette, bodyOutline: readonly Point[]): Markup {
  const { paths, width, color, markings } = appendage;
  const layers = paths.map((path) => {
    const ribbon = buildRibbon(path, width);
    const rootFade = drawEllipse(parsePoints(path)[0], ROOT_FADE_RADIUS, { color: '#000', blur: 2.5 });
    return maskLayers(appendage.isBehindBody ? '' : rootFade, [
      drawCastShadow(ribbon, bodyOutline, 2.5),
      fillPolygons([ribbon], { color }),
      clipLayers(ribbon, [
        drawMarkings(ribbon, markings),
        strokePolylines([translatePoints(ribbon, [1, 1.6])], {
          color: palette.highlight,
          width: 1.6,
          opacity: 0.4,
          blur: 0.6,
        }),
      ]),
      strokePolylines([ribbon], { color: palette.outline, width: 0.9, opacity: 0.8 }),
    ]);
  });
  return layers.join('');
}

export function drawScutes({ path, count, heights, color }: ScutesDefinition, palette: Palette): Markup {
  const curve = createSampler(path);
  const plates = createRange(count, 1 - 1 / count, 0).map((fraction) => {
    const halfHeight = interpolateValues(heights, fraction) / 2;
    const getPoint = (step: number, offset: number): Point =>
      getOffsetPoint(curve, fraction + step / count, offset);
    return [
      getPoint(0.4, 0),
      getPoint(-0.3, halfHeight),
      getPoint(0.7, halfHeight),
      getPoint(1.6, 0),
      getPoint(0.7, -halfHeight),
      getPoint(-0.3, -halfHeight),
    ];
  });
  return [
    fillPolygons(plates, { color, opacity: 0.85 }),
    strokePolylines(
      plates.map((plate) => plate.slice(1)),
      { color: palette.shadow, width: 1, opacity: 0.5 },
    ),
    drawLine(translatePoints(path, [0, -1.5]), { color: palette.highlight, width: 1.5, opacity: 0.55 }),
    drawLine(path, { color: palette.shadow, width: 1.4, opacity: 0.55 }),
  ].join('');
}
