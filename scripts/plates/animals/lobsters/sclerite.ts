import { buildSymmetricOutline, createRange, getPolarPoint, type Point } from '../../drawing/geometry';
import { scatterPoints } from '../../drawing/patterns';
import { createRandom } from '../../drawing/random';
import { drawRibbons } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { drawTubercles } from '../../drawing/speckles';
import { createSampler, offsetCurve, sampleClosedSpline, sampleCurve } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { LobsterDefinition, Sclerite } from './lobsterDefinition';
import { buildSpine, drawShellSpines, type Spine } from './spines';
import type { Surface } from './surface';
import { mapToSide, MIDLINE_Y, SIDES, type Side } from './symmetry';

const RIB_COUNT = 13;
/** Spines point forwards, and further outwards with distance from the midline. */
const SPINE_SPLAY_DEG_PER_UNIT = 0.35;

function buildTeeth({ teeth }: Sclerite, side: Side): Point[][] {
  if (!teeth) return [];
  const margin = createSampler(mapToSide(teeth.path, side));
  const bases = offsetCurve(margin, () => side * teeth.length * 0.7);
  const tips = offsetCurve(margin, () => -side * teeth.length);
  return createRange(teeth.count).map((fraction) => {
    const [tipX, tipY] = tips(fraction);
    return buildSpine([bases(fraction), [tipX - teeth.length * 0.8, tipY]]);
  });
}

function scatterSpines({ spines }: Sclerite, outline: readonly Point[]): Spine[] {
  if (!spines) return [];
  const random = createRandom(spines);
  return scatterPoints(outline, spines.count, spines.length * 0.9, random).map((base) => [
    base,
    getPolarPoint(
      base,
      spines.length * random(0.6, 1.25),
      180 - (base[1] - MIDLINE_Y) * SPINE_SPLAY_DEG_PER_UNIT,
    ),
  ]);
}

function drawRibs({ ribs }: Sclerite, side: Side, color: string): Markup {
  if (!ribs) return '';
  const paths = sampleCurve(createSampler(ribs.tips), RIB_COUNT).map((tip) =>
    mapToSide([ribs.origin, tip], side),
  );
  return drawRibbons(paths, { color, width: [0, 0.4, 2.2, 1.4], opacity: 0.36 });
}

export function buildScleriteSurfaces(sclerite: Sclerite, lobster: LobsterDefinition): Surface[] {
  const { marginColor, tubercleCount = 0 } = sclerite;
  const buildSurface = (points: readonly Point[], sides: readonly Side[]): Surface => {
    const outline = sampleClosedSpline(points);
    const teeth = sides.flatMap((side) => buildTeeth(sclerite, side));
    const details = [
      fillPolygons(teeth, { color: marginColor ?? lobster.tubercles.tipColor, blur: 2 }),
      marginColor ? strokePolylines([outline], { color: marginColor, width: 9, opacity: 0.85, blur: 2 }) : '',
      ...sides.map((side) => drawRibs(sclerite, side, lobster.shell.shadowColor)),
      drawTubercles(outline, { ...lobster.tubercles, count: tubercleCount }),
      drawShellSpines(scatterSpines(sclerite, outline), lobster.tubercles),
    ];
    return { polygons: [outline, ...teeth], details };
  };
  return sclerite.kind === 'median'
    ? [buildSurface(mapToSide(buildSymmetricOutline(sclerite.outline), -1), SIDES)]
    : SIDES.map((side) => buildSurface(mapToSide(sclerite.outline, side), [side]));
}
