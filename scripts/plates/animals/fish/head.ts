import { clipLayers, maskLayers } from '../../drawing/compositing';
import { drawEye } from '../../drawing/eye';
import { parsePoints, translatePoints, type Point, type PointList } from '../../drawing/geometry';
import { drawRibbon } from '../../drawing/ribbon';
import { drawEllipse, fillPolygons } from '../../drawing/shapes';
import { sampleSpline } from '../../drawing/spline';
import { CANVAS, type Markup } from '../../drawing/svg';
import type { HeadDefinition, Palette } from './fishDefinition';

/** Returns the area in front of the gill opening. Its upper edge slopes forward, because the nape is scaled. */
export function buildHeadRegion(operculum: PointList): Point[] {
  const edge = sampleSpline(operculum);
  const [topX, topY] = edge[0];
  const [bottomX] = edge[edge.length - 1];
  return [[0, 0], [topX - topY, 0], ...edge, [bottomX, CANVAS.bottom], [0, CANVAS.bottom]];
}

function drawCrease(path: PointList, palette: Palette): Markup {
  return [
    drawRibbon(translatePoints(path, [3, 2]), { color: palette.shadow, width: 8, opacity: 0.2, blur: 3 }),
    drawRibbon(translatePoints(path, [-2.5, -2]), {
      color: palette.highlight,
      width: 4,
      opacity: 0.36,
      blur: 1.4,
    }),
    drawRibbon(path, { color: palette.shadow, width: 2, opacity: 0.5 }),
  ].join('');
}

function drawOperculum(edge: PointList, palette: Palette, thickness: number): Markup {
  const region = buildHeadRegion(edge);
  const relief = Math.max(6, thickness * 0.04);
  return [
    maskLayers(fillPolygons([region], { color: '#000' }), [
      drawRibbon(edge, { color: palette.shadow, width: relief * 1.5, opacity: 0.5, blur: relief * 0.4 }),
    ]),
    clipLayers(region, [
      drawRibbon(translatePoints(edge, [-relief * 1.9, -4]), {
        color: palette.highlight,
        width: relief * 1.8,
        opacity: 0.22,
        blur: relief * 0.6,
      }),
      drawRibbon(translatePoints(edge, [-relief * 0.75, -3]), {
        color: palette.shadow,
        width: 1.8,
        opacity: 0.2,
        blur: 0.8,
      }),
      drawRibbon(edge, { color: palette.highlight, width: relief * 0.7, opacity: 0.4, blur: 1.5 }),
    ]),
    drawRibbon(edge, { color: palette.shadow, width: 2.6, opacity: 0.75 }),
  ].join('');
}

export function drawHeadRelief(head: HeadDefinition, palette: Palette, thickness: number): Markup {
  const { operculum, preoperculum, creases = [] } = head;
  return [
    operculum ? drawOperculum(operculum, palette, thickness) : '',
    preoperculum ? drawCrease(preoperculum, palette) : '',
    ...creases.map((crease) => drawCrease(crease, palette)),
  ].join('');
}

export function drawEyeAndNostrils({ eye, nostrils = [] }: HeadDefinition, palette: Palette): Markup {
  const nostrilLayers = parsePoints(nostrils).flatMap(([x, y], index) => {
    const radius = eye.radius * (0.11 + index * 0.04);
    return [
      drawEllipse([x, y + 1], radius + 1.4, { color: palette.highlight, opacity: 0.3, blur: 0.6 }),
      drawEllipse([x, y], [radius * 1.1, radius * 0.9], { color: palette.shadow, opacity: 0.8, blur: 0.5 }),
    ];
  });
  return nostrilLayers.join('') + drawEye(eye, palette.shadow);
}
