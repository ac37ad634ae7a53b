import { createRange, interpolatePoint, type Point, type PointList } from '../../drawing/geometry';
import { drawMaterialPart, type Material } from '../../drawing/lighting/material';
import { drawRibbons } from '../../drawing/ribbon';
import { strokePolylines } from '../../drawing/shapes';
import { drawSpeckles, type SpeckleStyle } from '../../drawing/speckles';
import { createSampler, offsetCurve, sampleCurve } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';

export interface MantleFin {
  /** Runs from front to rear, hidden under the mantle. */
  base: PointList;
  edge: PointList;
  waveCount: number;
  waveHeight: number;
}

export interface MantleFinStyle {
  material: Material;
  baseColor: string;
  marginColor: string;
  foldOpacity: number;
  speckles: readonly SpeckleStyle[];
}

const FIN_HEIGHT_SCALE = 0.08;
const EDGE_POINT_COUNT = 240;
const MUSCLE_FIBER_COUNT = 130;

/** Draws an undulating fin. Each wave of the edge has a shaded and a lit slope. */
export function drawMantleFin(fin: MantleFin, style: MantleFinStyle): Markup {
  const { material, foldOpacity } = style;
  const base = createSampler(fin.base);
  const restingEdge = createSampler(fin.edge);
  const getPhase = (fraction: number): number =>
    2 * Math.PI * fin.waveCount * fraction + 1.3 * Math.sin(11 * fraction);
  const edge = offsetCurve(
    restingEdge,
    (fraction) =>
      fin.waveHeight * Math.sin(getPhase(fraction)) * Math.sqrt(Math.abs(Math.sin(Math.PI * fraction))),
  );
  const buildFiber = (fraction: number): Point[] => [
    interpolatePoint(base(fraction), edge(fraction), 0.1),
    interpolatePoint(base(fraction), edge(fraction), 1.1),
  ];
  const fractions = createRange(MUSCLE_FIBER_COUNT, 0.01, 0.99);
  const drawSlopes = (sign: number, color: string): Markup =>
    drawRibbons(fractions.filter((fraction) => sign * Math.cos(getPhase(fraction)) > 0.6).map(buildFiber), {
      color,
      width: [0, 3, 9],
      opacity: foldOpacity,
      blur: 4,
    });
  const edgePoints = sampleCurve(edge, EDGE_POINT_COUNT);
  const basePoints = sampleCurve(base, 40, 1, 0);
  const outline = [...edgePoints, ...basePoints];
  return drawMaterialPart([outline], { ...material, heightScale: FIN_HEIGHT_SCALE }, [
    strokePolylines([basePoints], { color: style.baseColor, width: 70, opacity: 0.85, blur: 16 }),
    strokePolylines(fractions.map(buildFiber), { color: material.shadowColor, width: 0.8, opacity: 0.16 }),
    ...style.speckles.map((speckles) => drawSpeckles(outline, speckles)),
    strokePolylines([edgePoints], { color: style.marginColor, width: 7, opacity: 0.8, blur: 1.2 }),
    drawSlopes(1, material.shadowColor),
    drawSlopes(-1, '#fff'),
  ]);
}
