import { clipLayers, maskLayers } from '../../drawing/compositing';
import { drawGrain } from '../../drawing/filters';
import type { Point } from '../../drawing/geometry';
import { drawMarkings } from '../../drawing/markings';
import { drawLine, fillPolygons, strokePolylines } from '../../drawing/shapes';
import { sampleClosedSpline } from '../../drawing/spline';
import { CANVAS, type Markup } from '../../drawing/svg';
import type { BodyGeometry } from './bodyGeometry';
import { drawCountershading } from './countershading';
import type { FishDefinition } from './fishDefinition';
import { buildHeadRegion, drawHeadRelief } from './head';
import { drawScales } from './scales';

const HEAD_SCALE_RATIO = 0.7;

function drawScaleLayers(
  { body: { scales }, head, palette }: FishDefinition,
  geometry: BodyGeometry,
): Markup {
  if (!scales) return '';
  const headMask = head.operculum
    ? fillPolygons([buildHeadRegion(head.operculum)], { color: '#000', blur: 3 })
    : '';
  const trunkLayer = maskLayers(headMask, [drawScales(geometry, scales, palette)]);
  if (!head.scaledRegion) return trunkLayer;
  const headScales = {
    rowCount: scales.rowCount + 4,
    length: scales.length * HEAD_SCALE_RATIO,
    opacity: scales.opacity * HEAD_SCALE_RATIO,
  };
  return (
    trunkLayer +
    clipLayers(sampleClosedSpline(head.scaledRegion), [drawScales(geometry, headScales, palette)])
  );
}

function drawLighting({ body, palette }: FishDefinition, geometry: BodyGeometry): Markup {
  const { outline, thickness, dorsalEdge, ventralEdge } = geometry;
  const { sheenOpacity = 0.25 } = body;
  return (
    drawMarkings(outline, [
      {
        kind: 'stripes',
        depths: [0.34],
        width: thickness * 0.2,
        color: palette.highlight,
        opacity: sheenOpacity,
        blur: thickness * 0.045,
      },
      {
        kind: 'stripes',
        depths: [0.17],
        width: thickness * 0.035,
        color: palette.highlight,
        opacity: sheenOpacity * 0.6,
        blur: thickness * 0.016,
      },
      {
        kind: 'band',
        depthRange: [0.84, 0.97],
        color: palette.shadow,
        opacity: 0.13,
        blur: thickness * 0.04,
      },
    ]) +
    strokePolylines([dorsalEdge, ventralEdge], {
      color: palette.shadow,
      width: thickness * 0.045,
      opacity: 0.36,
      blur: thickness * 0.022,
    })
  );
}

function drawCaudalFadeMask({ caudalBase: { top, bottom, height } }: BodyGeometry): Markup {
  const baseX = Math.min(top[0], bottom[0]);
  const start: Point = [baseX - height * 0.1, 0];
  const end: Point = [baseX + height * 0.3, 0];
  return fillPolygons(
    [[start, [CANVAS.right, 0], [CANVAS.right, CANVAS.bottom], [start[0], CANVAS.bottom]]],
    {
      color: {
        start,
        end,
        stops: [
          [0, '#000', 0],
          [1, '#000', 1],
        ],
      },
    },
  );
}

export function drawBody(fish: FishDefinition, geometry: BodyGeometry): Markup {
  const { body, palette } = fish;
  const { outline, profile, dorsalEdge, ventralEdge } = geometry;
  const lateralLineStroke = { color: palette.shadow, width: 2, opacity: 0.4, ...body.lateralLine };
  return maskLayers(fish.fins.caudal ? drawCaudalFadeMask(geometry) : '', [
    clipLayers(outline, [
      drawCountershading(outline, body.countershading),
      drawMarkings(outline, body.markings),
      drawScaleLayers(fish, geometry),
      drawGrain(profile.bounds, body.grainOpacity ?? 0.14),
      drawLighting(fish, geometry),
      body.lateralLine ? drawLine(body.lateralLine.path, lateralLineStroke) : '',
      drawHeadRelief(fish.head, palette, geometry.thickness),
      drawMarkings(outline, body.overlays),
    ]),
    strokePolylines([dorsalEdge, ventralEdge], { color: palette.outline, width: 1.3, opacity: 0.75 }),
  ]);
}
