import {
  createRange,
  getBounds,
  getDistance,
  interpolatePoint,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import { drawMaterialPart, type Material } from '../../drawing/lighting/material';
import { drawMottling, type Mottling } from '../../drawing/mottling';
import { createRandom } from '../../drawing/random';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';

export interface Whorl {
  /** Both edges run towards the apex. */
  upperEdge: PointList;
  lowerEdge: PointList;
  cordCount: number;
  /** Position of a former lip, 0 on the upper edge and 1 on the lower edge. */
  varixTurn?: number;
}

export interface WhorlStyle {
  material: Material;
  mottling: Mottling;
  darkCrescentColor: string;
  paleCrescentColor: string;
}

/** `level` runs towards the apex, and `turn` around the visible half from the upper edge. */
type WhorlSurface = (level: number, turn: number) => Point;

const CORD_BOW = 0.075;
const CORD_HEIGHT = 0.005;

function createSurface({ upperEdge, lowerEdge, cordCount }: Whorl): WhorlSurface {
  const [upper, lower] = [createSampler(upperEdge), createSampler(lowerEdge)];
  return (level, turn) => {
    const swelling = CORD_HEIGHT * Math.abs(Math.sin(level * cordCount * Math.PI));
    const [x, y] = interpolatePoint(
      upper(level),
      lower(level),
      0.5 - (0.5 + swelling) * Math.cos(turn * Math.PI),
    );
    return [x + CORD_BOW * getDistance(upper(level), lower(level)) * Math.sin(turn * Math.PI), y];
  };
}

function drawCrescents(whorl: Whorl, getPoint: WhorlSurface, style: WhorlStyle): Markup[] {
  const random = createRandom(whorl);
  const [dark, fading, pale]: Point[][][] = [[], [], []];
  for (let cordIndex = 0; cordIndex < whorl.cordCount; cordIndex += 1) {
    const buildArc = (turn: number, bulge: number): Point[] =>
      createRange(9, 0.05, 0.95).map((fraction) =>
        getPoint(
          (cordIndex + fraction) / whorl.cordCount,
          turn - bulge * Math.sin(fraction * Math.PI) ** 0.7,
        ),
      );
    const buildCrescent = (start: number, end: number): Point[] => [
      ...buildArc(start, 0.032),
      ...buildArc(end, 0.022).reverse(),
    ];
    for (let turn = random(0, 0.1); turn < 1; turn += random(0.08, 0.19)) {
      const thickness = random(0.004, 0.045);
      pale.push(buildCrescent(turn - random(0.025, 0.05), turn));
      fading.push(buildCrescent(turn, turn + thickness + 0.028));
      dark.push(buildCrescent(turn, turn + thickness));
    }
  }
  return [
    fillPolygons(pale, { color: style.paleCrescentColor, opacity: 0.9, blur: 1.6 }),
    fillPolygons(fading, { color: style.mottling.color, opacity: 0.75, blur: 2 }),
    fillPolygons(dark, { color: style.darkCrescentColor, opacity: 0.9, blur: 0.8 }),
  ];
}

export function drawWhorl(whorl: Whorl, style: WhorlStyle): Markup {
  const { cordCount, varixTurn } = whorl;
  const { shadowColor } = style.material;
  const getPoint = createSurface(whorl);
  const buildSpiral = (level: number): Point[] => createRange(40).map((turn) => getPoint(level, turn));
  const buildAxial = (turn: number): Point[] =>
    createRange(cordCount * 8 + 1).map((level) => getPoint(level, turn));
  const outline = [
    ...buildAxial(0),
    ...buildSpiral(1),
    ...buildAxial(1).reverse(),
    ...buildSpiral(0).reverse(),
  ];
  const diameter = getDistance(getPoint(0.5, 0), getPoint(0.5, 1));
  const cordWidth = getDistance(getPoint(0, 0.5), getPoint(1, 0.5)) / cordCount;
  const buildCordLines = (phase: number): Point[][] =>
    createRange(cordCount + 1).map((level) => buildSpiral(level + phase / cordCount));
  const varix =
    varixTurn === undefined
      ? []
      : [
          strokePolylines([buildAxial(varixTurn + 0.022)], {
            color: shadowColor,
            width: diameter * 0.04,
            opacity: 0.75,
            blur: 2,
            distortion: 'rough',
          }),
          strokePolylines([buildAxial(varixTurn)], {
            color: style.paleCrescentColor,
            width: diameter * 0.04,
            opacity: 0.55,
            blur: 1.2,
          }),
          strokePolylines([buildAxial(varixTurn)], {
            color: style.mottling.color,
            width: diameter * 0.036,
            opacity: 0.7,
            blur: 2,
            distortion: 'rough',
            dashes: `${cordWidth * 0.4} ${cordWidth * 1.6}`,
          }),
        ];
  return drawMaterialPart([outline], style.material, [
    drawMottling(getBounds(outline), style.mottling),
    ...drawCrescents(whorl, getPoint, style),
    strokePolylines(createRange(70).map(buildAxial), { color: shadowColor, width: 0.7, opacity: 0.1 }),
    strokePolylines(buildCordLines(-0.08), {
      color: shadowColor,
      width: cordWidth * 0.24,
      opacity: 0.35,
      blur: cordWidth * 0.09,
    }),
    strokePolylines(buildCordLines(0), { color: shadowColor, width: cordWidth * 0.05, opacity: 0.55 }),
    strokePolylines(buildCordLines(0.35), {
      color: '#fff',
      width: cordWidth * 0.2,
      opacity: 0.2,
      blur: cordWidth * 0.08,
    }),
    ...varix,
    strokePolylines([buildSpiral(0.08)], {
      color: shadowColor,
      width: diameter * 0.06,
      opacity: 0.7,
      blur: diameter * 0.02,
    }),
  ]);
}
