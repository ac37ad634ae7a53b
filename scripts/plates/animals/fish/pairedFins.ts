import { groupLayers, maskLayers } from '../../drawing/compositing';
import { getDistance, interpolatePoint, parsePoints } from '../../drawing/geometry';
import { drawCastShadow } from '../../drawing/lighting/castShadow';
import { drawLine, fillPolygons } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { BodyGeometry } from './bodyGeometry';
import { drawFin } from './fin';
import type { ResolvedFin } from './finDefinition';
import { buildFinGeometry } from './finGeometry';
import type { FishDefinition } from './fishDefinition';

const PECTORAL_BEND = [0.09, -0.08] as const;
const PELVIC_DEFAULTS = { bend: [-0.07, -0.03], notchDepth: 0, spineWidth: 4 } as const;
const MAX_FADE_WIDTH = 20;

/** Fades the base of the fin into the flank, so that the rays emerge from the skin. */
function drawAttachedFin(
  fin: ResolvedFin,
  outlineColor: string,
  body: BodyGeometry,
  shadowDistance: number,
): Markup {
  const { outline, rays } = buildFinGeometry(fin);
  const base = parsePoints(fin.base);
  const first = base[0];
  const last = base[base.length - 1];
  const fadeWidth = Math.min(MAX_FADE_WIDTH, getDistance(rays[0](0), rays[0](1)) * 0.16);
  const fadePath = [interpolatePoint(first, last, -0.2), ...base, interpolatePoint(first, last, 1.2)];
  return maskLayers(drawLine(fadePath, { color: '#000', width: fadeWidth, blur: fadeWidth * 0.28 }), [
    drawCastShadow(outline, body.outline, shadowDistance, 0.34 * (fin.opacity ?? 1) ** 2),
    drawFin(fin, outlineColor),
  ]);
}

/** Draws the pelvic fin of the far side, which shows in shadow behind the belly. */
export function drawFarPelvicFin({ fins, palette }: FishDefinition): Markup {
  if (!fins.pelvic) return '';
  const fin = { ...fins.colors, ...PELVIC_DEFAULTS, ...fins.pelvic, leadingEdge: undefined };
  const [x, y] = parsePoints(fin.base)[0];
  return groupLayers({ transform: `translate(-6 -18) rotate(15 ${x} ${y})` }, [
    drawFin(fin, palette.outline),
    fillPolygons([buildFinGeometry(fin).outline], { color: palette.shadow, opacity: 0.25 }),
  ]);
}

export function drawPairedFins({ fins, palette }: FishDefinition, body: BodyGeometry): Markup {
  const { colors, pelvic, pectoral } = fins;
  return [
    pelvic ? drawAttachedFin({ ...colors, ...PELVIC_DEFAULTS, ...pelvic }, palette.outline, body, 4) : '',
    pectoral
      ? drawAttachedFin({ ...colors, bend: PECTORAL_BEND, ...pectoral }, palette.outline, body, 10)
      : '',
  ].join('');
}
