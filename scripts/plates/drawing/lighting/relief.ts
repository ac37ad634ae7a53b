import { clipLayers, maskLayers } from '../compositing';
import { drawGrain } from '../filters';
import { closePolygon, getBounds, type Point, type PointList } from '../geometry';
import type { Color } from '../gradients';
import { drawMarkings, type Marking } from '../markings';
import { buildRibbon, type RibbonWidth } from '../ribbon';
import { drawShape, fillPolygons, strokePolylines } from '../shapes';
import { sampleClosedSpline } from '../spline';
import type { Markup } from '../svg';
import type { ReliefForm } from './heightField';
import { drawReliefShading } from './reliefShading';

interface ReliefStyle {
  color: Color;
  outlineColor: string;
  /** The section of the whole part: 0 is flat and 1 is round. */
  heightScale: number;
  /** Muscles, ridges and folds on top of that section. */
  forms?: readonly ReliefForm[];
  /** Strength of the specular highlight, 0 to 0.2. */
  gloss?: number;
  grainOpacity?: number;
  /** Drawn below the lighting. */
  markings?: readonly Marking[];
  /** Drawn above the lighting, at full strength. */
  overlays?: readonly Marking[];
  /** A closed spline in which the part fades out, such as the base of a limb. */
  fadeRegion?: PointList;
}

const FILL_LIGHT_STRENGTH = 0.16;
const RIM_BLUR = 3;
const FADE_BLUR = 11;

export function createDomes(outlines: readonly PointList[], heightScale: number, blur: number): ReliefForm {
  return { polygons: outlines.map(sampleClosedSpline), heightScale, blur };
}

export function createRidges(
  paths: readonly PointList[],
  width: RibbonWidth,
  heightScale: number,
  blur: number,
): ReliefForm {
  return { polygons: paths.map((path) => buildRibbon(path, width)), heightScale, blur };
}

/** Draws `polygon` as a body part that is lit from a height field, so its interior can have volume too. */
export function drawReliefPart(polygon: readonly Point[], style: ReliefStyle): Markup {
  const { color, heightScale, forms = [], gloss = 0.05, grainOpacity = 0.2, fadeRegion } = style;
  const layers = [
    clipLayers(polygon, [
      fillPolygons([polygon], { color }),
      drawMarkings(polygon, style.markings),
      drawReliefShading(polygon, [{ polygons: [polygon], heightScale, blur: RIM_BLUR }, ...forms], {
        gloss,
        fillLightStrength: FILL_LIGHT_STRENGTH,
      }),
      drawGrain(getBounds(polygon), grainOpacity),
      drawMarkings(polygon, style.overlays),
    ]),
    strokePolylines([closePolygon(polygon)], { color: style.outlineColor, width: 1.3, opacity: 0.85 }),
  ];
  if (!fadeRegion) return layers.join('');
  return maskLayers(drawShape(fadeRegion, { color: '#000', blur: FADE_BLUR }), layers);
}
