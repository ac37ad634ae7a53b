import { clipLayers } from '../compositing';
import { applyEffects } from '../filters';
import { getBounds, type PointList } from '../geometry';
import { drawMottling } from '../mottling';
import { fillPolygons } from '../shapes';
import { drawSpeckles, drawTubercles } from '../speckles';
import { sampleClosedSpline } from '../spline';
import type { Markup } from '../svg';

const SAND_COLOR = '#d4c7a8';

export function drawSand(outline: PointList, details: readonly Markup[] = []): Markup {
  const polygon = sampleClosedSpline(outline);
  const bounds = getBounds(polygon);
  const surface = [
    fillPolygons([polygon], { color: SAND_COLOR }),
    clipLayers(polygon, [
      drawMottling(bounds, { color: '#a8987a', opacity: 0.4, wavelength: 17 }),
      ...details,
    ]),
  ];
  return [
    applyEffects({ distortion: 'rough', blur: 0.4 }, surface, bounds),
    drawSpeckles(polygon, { count: 700, radius: 1, color: '#6c5c40', opacity: 0.45 }),
    drawTubercles(polygon, {
      count: 60,
      radius: 2.8,
      color: '#b8ac94',
      tipColor: '#fff',
      shadowColor: '#4c4030',
      opacity: 0.8,
    }),
  ].join('');
}
