import { groupLayers } from '../../drawing/compositing';
import { createRange, translatePoints, type Point } from '../../drawing/geometry';
import { createRandom } from '../../drawing/random';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { BodyGeometry } from './bodyGeometry';
import type { Palette, ScalesDefinition } from './fishDefinition';

interface Scale {
  rearEdge: Point[];
  root: Point;
  tintIndex: number;
}

const TINTS = [
  { tone: 'highlight', opacity: 0.24 },
  { tone: 'highlight', opacity: 0.12 },
  { tone: 'highlight', opacity: 0.05 },
  { tone: 'shadow', opacity: 0.02 },
  { tone: 'shadow', opacity: 0.05 },
  { tone: 'shadow', opacity: 0.09 },
] as const;

/** Columns bow towards the tail by this fraction of the body depth, which suggests a round flank. */
const COLUMN_BOW = 0.07;

/** Compresses the rows near the back and the belly, where the flank curves away from the viewer. */
function foreshortenDepth(depth: number): number {
  return depth - 0.055 * Math.sin(2 * Math.PI * depth);
}

function buildScales({ profile, thickness }: BodyGeometry, { rowCount, length }: ScalesDefinition): Scale[] {
  const random = createRandom(rowCount);
  const scales: Scale[] = [];
  for (let x = profile.bounds.left, columnIndex = 0; x < profile.bounds.right; columnIndex += 1) {
    const localThickness = profile.getPoint(x, 1)[1] - profile.getPoint(x, 0)[1];
    const scaleLength = length * (0.5 + 0.5 * Math.min(1, localThickness / thickness));
    for (let rowIndex = 0; rowIndex <= rowCount; rowIndex += 1) {
      const depth = (rowIndex + (columnIndex % 2) / 2 + random(-0.05, 0.05)) / rowCount;
      const scaleX = x + Math.sin(depth * Math.PI) * localThickness * COLUMN_BOW + random(-0.8, 0.8);
      const rearEdge = createRange(7, -1, 1).map((offset) =>
        profile.getPoint(
          scaleX + (1 - offset ** 2) * scaleLength * 0.5,
          foreshortenDepth(depth + (offset * 0.52) / rowCount),
        ),
      );
      const root = profile.getPoint(scaleX - scaleLength * 0.45, foreshortenDepth(depth));
      scales.push({ rearEdge, root, tintIndex: Math.floor(random(0, TINTS.length)) });
    }
    x += scaleLength / 2;
  }
  return scales;
}

export function drawScales(geometry: BodyGeometry, definition: ScalesDefinition, palette: Palette): Markup {
  const scales = buildScales(geometry, definition);
  const edges = scales.map((scale) => scale.rearEdge);
  const highlightWidth = definition.length * 0.12;
  return groupLayers({ opacity: definition.opacity }, [
    ...TINTS.map(({ tone, opacity }, tintIndex) =>
      fillPolygons(
        scales
          .filter((scale) => scale.tintIndex === tintIndex)
          .map((scale) => [...scale.rearEdge, scale.root]),
        { color: palette[tone], opacity },
      ),
    ),
    strokePolylines(
      edges.map((edge) => translatePoints(edge, [-highlightWidth, 0])),
      { color: palette.highlight, width: highlightWidth, opacity: 0.26 },
    ),
    strokePolylines(edges, { color: palette.shadow, width: 0.9, opacity: 0.3 }),
  ]);
}
