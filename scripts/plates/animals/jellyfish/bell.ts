import { createRange, type Point } from '../../drawing/geometry';
import { drawMaterialPart } from '../../drawing/lighting/material';
import { drawRibbon, drawRibbons } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { drawTubercles } from '../../drawing/speckles';
import type { Markup } from '../../drawing/svg';
import type { JellyfishDefinition } from './jellyfishDefinition';
import { mapToCanvas } from './projection';

/** The bell is a little more than a hemisphere, so its margin curves inwards. */
const MARGIN_ANGLE_RAD = 1.82;
/** Apparent curvature of the margin, as a fraction of the radius. */
const PERSPECTIVE_BOW = 0.17;
const LAPPET_DEPTH = 0.03;

/** `level` is 0 at the apex and 1 at the margin; `longitude` runs from -1 to 1 across the near side. */
function getBellPoint(jellyfish: JellyfishDefinition, level: number, longitude: number): Point {
  const { radius, height } = jellyfish.bell;
  const angleRad = level * MARGIN_ANGLE_RAD;
  const ringRadius = radius * Math.sin(angleRad);
  const longitudeRad = (longitude * Math.PI) / 2;
  const x =
    height * (Math.cos(MARGIN_ANGLE_RAD) - Math.cos(angleRad)) +
    PERSPECTIVE_BOW * ringRadius * Math.cos(longitudeRad);
  return mapToCanvas([[x, ringRadius * Math.sin(longitudeRad)]], jellyfish)[0];
}

export function buildBellOutline(jellyfish: JellyfishDefinition): Point[] {
  const margin = createRange(400).map((fraction) => {
    const lappet = Math.abs(Math.sin(fraction * Math.PI * jellyfish.bell.visibleLappetCount)) ** 0.6;
    return getBellPoint(
      jellyfish,
      1 + LAPPET_DEPTH * lappet + 0.008 * Math.sin(fraction * 8 * Math.PI),
      2 * fraction - 1,
    );
  });
  return [
    ...createRange(60).map((level) => getBellPoint(jellyfish, level, -1)),
    ...margin,
    ...createRange(60, 1, 0).map((level) => getBellPoint(jellyfish, level, 1)),
  ];
}

export function drawBell(jellyfish: JellyfishDefinition): Markup {
  const { material, coreColor, visibleLappetCount } = jellyfish.bell;
  const { shadowColor } = material;
  const outline = buildBellOutline(jellyfish);
  const buildMeridians = (count: number, startLevel: number): Point[][] =>
    createRange(count + 1, -1, 1).map((longitude) =>
      createRange(10, startLevel, 1.02).map((level) => getBellPoint(jellyfish, level, longitude)),
    );
  const buildRing = (level: number, start = -1, end = 1): Point[] =>
    createRange(30, start, end).map((longitude) => getBellPoint(jellyfish, level, longitude));
  const gonads = [-0.52, -0.16, 0.2].map((longitude) => buildRing(0.56, longitude, longitude + 0.32));
  return drawMaterialPart([outline], material, [
    fillPolygons(
      [
        [
          ...buildRing(0.34, -0.5, 0.5),
          ...buildRing(0.62, 0.6, 0.62),
          ...buildRing(0.92, 0.68, -0.68),
          ...buildRing(0.62, -0.62, -0.6),
        ],
      ],
      { color: coreColor, opacity: 0.7, blur: 14 },
    ),
    drawRibbons(gonads, { color: '#eef2fa', width: 62, opacity: 0.42, blur: 10 }),
    drawRibbons(buildMeridians(8, 0.3), { color: '#fff', width: 5, opacity: 0.32, blur: 2 }),
    drawRibbons(
      createRange(9, 0.78, 0.94).map((level) => buildRing(level)),
      { color: '#fff', width: 2, opacity: 0.25 },
    ),
    strokePolylines([outline], { color: '#f4fafe', width: 40, opacity: 0.55, blur: 12 }),
    drawRibbons(buildMeridians(visibleLappetCount, 0.91), {
      color: shadowColor,
      width: [0, 1.5, 3],
      opacity: 0.5,
      blur: 0.8,
    }),
    drawTubercles(outline, {
      count: 2400,
      radius: 1.7,
      color: '#dcecf8',
      tipColor: '#fff',
      shadowColor,
      opacity: 0.42,
    }),
    drawRibbon(
      createRange(8, 0.2, 0.78).map((level) => getBellPoint(jellyfish, level, -0.6)),
      { color: '#fff', width: 20, opacity: 0.5, blur: 7 },
    ),
  ]);
}
