import { clipLayers, maskLayers } from '../../drawing/compositing';
import { drawGrain } from '../../drawing/filters';
import {
  getBounds,
  getDistance,
  interpolatePoint,
  interpolateValues,
  translatePoints,
} from '../../drawing/geometry';
import { drawCastShadow } from '../../drawing/lighting/castShadow';
import { drawReliefPart } from '../../drawing/lighting/relief';
import { drawRibbon, drawRibbons } from '../../drawing/ribbon';
import { drawEllipse, fillPolygons, strokePolylines } from '../../drawing/shapes';
import {
  offsetCurve,
  sampleClosedSpline,
  sampleCurve,
  sampleSpline,
  type Sampler,
} from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { BodyGeometry } from './bodyGeometry';
import type { MouthDefinition, Palette } from './fishDefinition';
import { drawTeeth } from './teeth';

const CAVITY_COLOR = '#2b1615';

/** Relative lip widths from the tip of the jaw to the corner of the mouth. */
const LIP_TAPER = [1, 1, 0.9, 0.72, 0.3];

/** Fraction of its width by which a lip projects beyond the tip of the jaw. */
const LIP_PROJECTION = 0.22;

/** `direction` is 1 for the upper lip and -1 for the lower lip. */
function drawLip(
  jaw: Sampler,
  direction: number,
  width: number,
  color: string,
  palette: Palette,
  geometry: BodyGeometry,
): Markup {
  const widthFraction = width / getDistance(jaw(0), jaw(1));
  const projection = widthFraction * LIP_PROJECTION;
  const extendedJaw: Sampler = (fraction) => jaw(fraction * (1 + projection) - projection);
  const createContour = (height: number): Sampler =>
    offsetCurve(extendedJaw, (fraction) => {
      const rounding = Math.sqrt(1 - Math.max(0, 1 - fraction / (widthFraction * 0.9)) ** 2);
      return (
        direction *
        width *
        interpolateValues(LIP_TAPER, fraction) *
        interpolateValues([0.25, height], rounding)
      );
    });
  const axis = createContour(0.45);
  const lip = [...sampleCurve(createContour(0.95), 60), ...sampleCurve(createContour(-0.03), 60, 1, 0)];
  const cornerFade = drawEllipse(axis(1), width * 0.9, { color: '#000', opacity: 0.75, blur: width * 0.6 });
  return maskLayers(cornerFade, [
    clipLayers(geometry.outline, [
      strokePolylines([lip], { color: palette.shadow, width: width * 0.4, opacity: 0.4, blur: width * 0.16 }),
    ]),
    fillPolygons([lip], { color }),
    clipLayers(lip, [
      drawGrain(getBounds(lip), 0.22),
      strokePolylines([translatePoints(lip, [0, -width * 0.12])], {
        color: palette.shadow,
        width: width * 0.34,
        opacity: 0.28,
        blur: width * 0.15,
      }),
      drawRibbon(translatePoints(sampleCurve(axis, 6, 0.04, 0.8), [0, -width * 0.14]), {
        color: palette.highlight,
        width: width * 0.24,
        opacity: 0.45,
        blur: width * 0.09,
      }),
    ]),
    strokePolylines([lip], { color: palette.shadow, width: 0.9, opacity: 0.28 }),
  ]);
}

function drawMaxilla({ maxilla }: MouthDefinition, palette: Palette, geometry: BodyGeometry): Markup {
  if (!maxilla) return '';
  const polygon = sampleClosedSpline(maxilla.outline);
  const { left, right } = getBounds(polygon);
  const front = polygon.reduce((leftmost, point) => (point[0] < leftmost[0] ? point : leftmost));
  // The front of the bone slides under the cheek.
  const frontFade = drawEllipse(front, (right - left) * 0.35, { color: '#000', blur: (right - left) * 0.15 });
  return maskLayers(frontFade, [
    drawCastShadow(polygon, geometry.outline, 4, 0.4),
    drawReliefPart(polygon, {
      color: maxilla.color,
      outlineColor: palette.outline,
      heightScale: 0.6,
      gloss: 0.07,
    }),
  ]);
}

/** Draws the cavity and the teeth, which lie behind the body and show through an open mouth. */
export function drawMouthInterior(mouth: MouthDefinition, geometry: BodyGeometry): Markup {
  const jaws = [geometry.upperJaw, geometry.lowerJaw];
  const jawLengths = jaws.map((jaw) => getDistance(jaw(0), mouth.corner));
  const cavityLength = Math.min(...jawLengths) * 0.96;
  const [upperEdge, lowerEdge] = jaws.map((jaw, index) =>
    sampleCurve(jaw, 12, 1 - cavityLength / jawLengths[index], 1),
  );
  const recess = interpolatePoint(
    interpolatePoint(upperEdge[0], lowerEdge[0], 0.5),
    mouth.corner,
    Math.min(0.6, (0.4 * getDistance(upperEdge[0], lowerEdge[0])) / cavityLength),
  );
  const cavity = [
    ...sampleSpline([lowerEdge[0], recess, upperEdge[0]]),
    ...upperEdge,
    ...[...lowerEdge].reverse(),
  ];
  return [
    fillPolygons([cavity], { color: CAVITY_COLOR }),
    strokePolylines([cavity], { color: CAVITY_COLOR, width: 1.5 }),
    drawTeeth(mouth.teeth ?? [], geometry),
  ].join('');
}

export function drawJaws(mouth: MouthDefinition, palette: Palette, geometry: BodyGeometry): Markup {
  const { upperJaw, lowerJaw, outline } = geometry;
  const { lips } = mouth;
  return [
    clipLayers(outline, [
      drawRibbons([upperJaw, lowerJaw], {
        color: palette.shadow,
        width: [3, 6, 9],
        opacity: 0.35,
        blur: 2.5,
      }),
    ]),
    lips ? drawLip(lowerJaw, -1, lips.lowerWidth, lips.lowerColor ?? lips.color, palette, geometry) : '',
    drawMaxilla(mouth, palette, geometry),
    lips ? drawLip(upperJaw, 1, lips.upperWidth, lips.color, palette, geometry) : '',
    drawRibbons([upperJaw, lowerJaw], {
      color: palette.shadow,
      width: [0.4, 1.6, 2.2, 2.6, 1],
      opacity: 0.8,
    }),
  ].join('');
}
