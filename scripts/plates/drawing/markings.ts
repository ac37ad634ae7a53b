import { buildCells } from './cells';
import { createRange, interpolateNumber, parsePoints, type Point, type PointList } from './geometry';
import { drawMottling, type Mottling } from './mottling';
import { buildRandomWalk, buildSpot, scatterPoints } from './patterns';
import { buildContour, createProfile, type Profile } from './profile';
import { createRandom, type Random } from './random';
import { drawRibbons, type RibbonPaint } from './ribbon';
import { buildEllipse, drawEllipse, drawShape, fillPolygons, type Paint, type Radius } from './shapes';
import { sampleClosedSpline } from './spline';
import type { Markup } from './svg';

/** Depth is 0 on the upper edge of the outline and 1 on the lower edge; values beyond them are valid. */
type DepthRange = readonly [start: number, end: number];

/** Defaults to the full length of the outline. */
type Extent = { startX?: number; endX?: number };

/** `region` is a closed spline and defaults to the whole outline. */
type Region = { region?: PointList };

/** A lengthwise area between two depths. Blurred bands give countershading and sheen. */
type Band = { kind: 'band'; depthRange: DepthRange } & Extent & Paint;

/** Lengthwise stripes that follow the outline. */
type Stripes = { kind: 'stripes'; depths: readonly number[] } & Extent & RibbonPaint;

/** Crosswise bars. `slant` shifts the lower end in x, and `bow` the middle. */
type Bars = {
  kind: 'bars';
  positionsX: readonly number[];
  depthRange: DepthRange;
  slant?: number;
  bow?: number;
} & RibbonPaint;

/** `spacing` is the minimum distance between centres. */
type Spots = { kind: 'spots'; count: number; radius: number; spacing?: number } & Region & Paint;

/** An irregular cluster of spots around each centre. */
type Blotches = { kind: 'blotches'; centers: PointList; radius: number } & Paint;

export type Marking =
  | Band
  | Stripes
  | Bars
  | Spots
  | Blotches
  | ({ kind: 'patch'; outline: PointList } & Paint)
  | ({ kind: 'ellipse'; center: Point; radius: Radius } & Paint)
  | ({ kind: 'ribbons'; paths: readonly PointList[] } & RibbonPaint)
  | ({ kind: 'cells'; cellSize: number; gap: number } & Region & Paint)
  | ({ kind: 'vermiculation'; count: number; length: number } & Region & RibbonPaint)
  | ({ kind: 'mottling' } & Mottling)
  | { kind: 'custom'; draw: (profile: Profile) => Markup };

const SPOTS_PER_BLOTCH = 11;

function drawBand(band: Band, profile: Profile): Markup {
  // The overhang keeps a blurred band at full strength up to both ends of the outline.
  const overhang = 2 * (band.blur ?? 0);
  const { startX = profile.bounds.left - overhang, endX = profile.bounds.right + overhang } = band;
  const [upperDepth, lowerDepth] = band.depthRange;
  return fillPolygons(
    [
      [
        ...buildContour(profile, upperDepth, startX, endX),
        ...buildContour(profile, lowerDepth, endX, startX),
      ],
    ],
    band,
  );
}

function drawBars(bars: Bars, profile: Profile): Markup {
  const { positionsX, depthRange, slant = 0, bow = 8 } = bars;
  const paths = positionsX.map((x) =>
    createRange(5).map((fraction): Point => [
      x + slant * fraction + bow * Math.sin(Math.PI * fraction),
      profile.getPoint(x, interpolateNumber(...depthRange, fraction))[1],
    ]),
  );
  return drawRibbons(paths, bars);
}

function drawSpots(spots: Spots, region: readonly Point[], random: Random): Markup {
  const { count, radius, spacing = radius * 2.6 } = spots;
  const centers = scatterPoints(region, count, spacing, random);
  return fillPolygons(
    centers.map((center) => buildSpot(center, radius * random(0.6, 1.25), 0.15, random)),
    spots,
  );
}

function drawBlotches(blotches: Blotches, random: Random): Markup {
  const { centers, radius, opacity = 1 } = blotches;
  const drawLayer = (): Markup => {
    const spots = parsePoints(centers)
      .flatMap((center) => scatterPoints(buildEllipse(center, radius), SPOTS_PER_BLOTCH, 0, random))
      .map((center) => buildSpot(center, radius * random(0.12, 0.36), 0.3, random));
    return fillPolygons(spots, { ...blotches, opacity: opacity * 0.6 });
  };
  // Two translucent layers overlap, which varies the density within each blotch.
  return drawLayer() + drawLayer();
}

function drawMarking(marking: Marking, polygon: readonly Point[], profile: Profile): Markup {
  const random = createRandom({ ...marking, color: undefined, opacity: undefined });
  const region = 'region' in marking && marking.region ? sampleClosedSpline(marking.region) : polygon;
  switch (marking.kind) {
    case 'band':
      return drawBand(marking, profile);
    case 'stripes':
      return drawRibbons(
        marking.depths.map((depth) => buildContour(profile, depth, marking.startX, marking.endX)),
        marking,
      );
    case 'bars':
      return drawBars(marking, profile);
    case 'spots':
      return drawSpots(marking, region, random);
    case 'blotches':
      return drawBlotches(marking, random);
    case 'patch':
      return drawShape(marking.outline, marking);
    case 'ellipse':
      return drawEllipse(marking.center, marking.radius, marking);
    case 'ribbons':
      return drawRibbons(marking.paths, marking);
    case 'cells':
      return fillPolygons(buildCells(region, marking.cellSize, marking.gap, random), marking);
    case 'vermiculation': {
      const starts = scatterPoints(region, marking.count, marking.length / 2, random);
      return drawRibbons(
        starts.map((start) => buildRandomWalk(start, marking.length, random)),
        marking,
      );
    }
    case 'mottling':
      return drawMottling(profile.bounds, marking);
    case 'custom':
      return marking.draw(profile);
  }
}

/** Draws `markings` in order, positioned on `polygon`. The caller clips them. */
export function drawMarkings(polygon: readonly Point[], markings: readonly Marking[] = []): Markup {
  const profile = createProfile(polygon);
  return markings.map((marking) => drawMarking(marking, polygon, profile)).join('');
}
