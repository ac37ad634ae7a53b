import { contours } from 'd3-contour';

import { applyEffects } from '../filters';
import { createRange, getBounds, interpolateValues, type Point } from '../geometry';
import { fillPolygons } from '../shapes';
import { createElement, type Markup } from '../svg';
import { buildHeightField, CELL_SIZE, createGrid, type ReliefForm } from './heightField';

type Direction = readonly [x: number, y: number, z: number];

interface Lighting {
  gloss: number;
  fillLightStrength: number;
  /** Deepens and tints the side that faces away from the light. */
  shadowColor?: string;
}

/** Unit vectors. The main light is at the upper left; the fill light keeps pale undersides pale. */
const LIGHT_DIRECTION: Direction = [-0.3, -0.6, 0.742];
const FILL_LIGHT_DIRECTION: Direction = [0.2, 0.98, 0];
const SPECULAR_NORMAL: Direction = [-0.2, -0.45, 0.87];

/** The hard-light blend mode leaves a colour unchanged at this tone. */
const NEUTRAL_TONE = 0.5;
const NEUTRAL_CHANNEL = 128;
/** The tones at which the tint of `shadowColor` is full and absent. */
const SHADOW_TONE_RANGE = [0.2, 0.485];
const DIFFUSE_STRENGTH = 0.33;
const SPECULAR_EXPONENT = 26;
const TONE_LEVELS = createRange(96, 0.14, 0.76);

function computeTone(slopeX: number, slopeY: number, { gloss, fillLightStrength }: Lighting): number {
  const normalLength = Math.hypot(slopeX, slopeY, 1);
  const getCosine = ([x, y, z]: Direction): number => (z - slopeX * x - slopeY * y) / normalLength;
  const diffuse = (getCosine(LIGHT_DIRECTION) - LIGHT_DIRECTION[2]) * DIFFUSE_STRENGTH;
  const fill = Math.max(0, getCosine(FILL_LIGHT_DIRECTION)) ** 2 * fillLightStrength;
  const specular = gloss * Math.max(0, getCosine(SPECULAR_NORMAL)) ** SPECULAR_EXPONENT;
  // A tone below the first level would be outside every contour, and so unshaded.
  return Math.max(TONE_LEVELS[0], NEUTRAL_TONE + diffuse + fill + specular);
}

function parseHexColor(color: string): number[] {
  if (!/^#[0-9a-f]{6}$/i.test(color)) throw new Error(`Expected a #rrggbb colour: color=${color}`);
  return [...Buffer.from(color.slice(1), 'hex')];
}

function getToneColor(tone: number, shadowColor?: string): string {
  if (!shadowColor || tone >= NEUTRAL_TONE) return `hsl(0, 0%, ${tone * 100}%)`;
  // Hard light doubles a dark colour before it multiplies, so half of `shadowColor` gives the full tint.
  const [fullTone, absentTone] = SHADOW_TONE_RANGE;
  const fraction = (tone - fullTone) / (absentTone - fullTone);
  const channels = parseHexColor(shadowColor).map((channel) =>
    Math.round(interpolateValues([Math.round(channel / 2), NEUTRAL_CHANNEL], fraction)),
  );
  return `rgb(${channels.join(', ')})`;
}

/**
 * Shades the layers below as the surface made of `forms`. The caller clips it to `polygon`.
 * SVG lighting filters read 8-bit heights, which leaves terraces on gentle slopes.
 */
export function drawReliefShading(
  polygon: readonly Point[],
  forms: readonly ReliefForm[],
  lighting: Lighting,
): Markup {
  const grid = createGrid(polygon);
  const heights = buildHeightField(forms, grid);
  const getSlope = (index: number, stride: number): number =>
    ((heights[index + stride] ?? 0) - (heights[index - stride] ?? 0)) / 2;
  const tones = Array.from(heights, (_, index) =>
    computeTone(getSlope(index, 1), getSlope(index, grid.columnCount), lighting),
  );
  const buildContours = contours().size([grid.columnCount, grid.rowCount]).thresholds(TONE_LEVELS);
  const bands = buildContours(tones).map(({ value, coordinates }) =>
    fillPolygons(
      coordinates
        .flat()
        .map((ring) => ring.map(([x, y]): Point => [grid.left + x * CELL_SIZE, grid.top + y * CELL_SIZE])),
      { color: getToneColor(value, lighting.shadowColor) },
    ),
  );
  return createElement('g', { style: 'mix-blend-mode:hard-light' }, [
    applyEffects({ blur: 0.8 }, bands, getBounds(polygon)),
  ]);
}
