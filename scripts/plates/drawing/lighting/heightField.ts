import { Resvg } from '@resvg/resvg-js';

import { createRange, getBounds, type Point } from '../geometry';
import { fillPolygons } from '../shapes';
import { createElement } from '../svg';

/** A row-major raster whose first cell is at `left`, `top` on the canvas. */
interface Grid {
  left: number;
  top: number;
  columnCount: number;
  rowCount: number;
}

/** A raised or sunken area of a surface. */
export interface ReliefForm {
  polygons: readonly (readonly Point[])[];
  /** 1 gives a long shape a semicircular section. A negative value makes a depression. */
  heightScale: number;
  /** Standard deviation of the blur that merges the form into the surface. */
  blur: number;
}

export const CELL_SIZE = 2;

const GRID_PADDING = 12;
const ITERATION_COUNT = 260;
const RELAXATION_FACTOR = 1.94;
const CHANNEL_COUNT = 4;
const MIN_ALPHA = 128;

export function createGrid(polygon: readonly Point[]): Grid {
  const { left, top, right, bottom } = getBounds(polygon, GRID_PADDING);
  return {
    left,
    top,
    columnCount: Math.ceil((right - left) / CELL_SIZE),
    rowCount: Math.ceil((bottom - top) / CELL_SIZE),
  };
}

/** Skips the first and last rows, so every returned index has four neighbours. */
function findCoveredIndices(polygons: ReliefForm['polygons'], grid: Grid): number[] {
  const { left, top, columnCount, rowCount } = grid;
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: columnCount,
    height: rowCount,
    viewBox: `${left} ${top} ${columnCount * CELL_SIZE} ${rowCount * CELL_SIZE}`,
  };
  const document = createElement(
    'svg',
    attributes,
    polygons.map((polygon) => fillPolygons([polygon], { color: '#000' })),
  );
  const { pixels } = new Resvg(document, { font: { loadSystemFonts: false } }).render();
  const indices: number[] = [];
  for (let index = columnCount; index < columnCount * (rowCount - 1); index += 1) {
    if (pixels[(index + 1) * CHANNEL_COUNT - 1] >= MIN_ALPHA) indices.push(index);
  }
  return indices;
}

/** Solves Poisson's equation inside the form by successive over-relaxation. Its square root is a dome. */
function inflateForm({ polygons, heightScale }: ReliefForm, grid: Grid): Float32Array {
  const { columnCount, rowCount } = grid;
  const indices = findCoveredIndices(polygons, grid);
  const values = new Float32Array(columnCount * rowCount);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (const index of indices) {
      const neighborSum =
        values[index - 1] + values[index + 1] + values[index - columnCount] + values[index + columnCount];
      values[index] += RELAXATION_FACTOR * ((neighborSum + 2) / 4 - values[index]);
    }
  }
  for (const index of indices) values[index] = Math.sqrt(values[index]) * heightScale;
  return values;
}

/** Applies a one-dimensional Gaussian blur between cells that are `stride` apart. */
function blurValues(values: Float32Array, deviation: number, stride: number): Float32Array {
  const radius = Math.ceil(deviation * 3);
  const weights = createRange(2 * radius + 1, -radius, radius).map((offset) =>
    Math.exp(-((offset / deviation) ** 2) / 2),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  const blurred = new Float32Array(values.length);
  values.forEach((value, index) => {
    if (value === 0) return;
    for (let offset = -radius; offset <= radius; offset += 1) {
      const target = index + offset * stride;
      if (target >= 0 && target < values.length)
        blurred[target] += (value * weights[offset + radius]) / weightSum;
    }
  });
  return blurred;
}

/** Returns the summed height of `forms` at each cell of `grid`, in units of `CELL_SIZE`. */
export function buildHeightField(forms: readonly ReliefForm[], grid: Grid): Float32Array {
  return forms
    .map((form) => {
      const deviation = form.blur / CELL_SIZE;
      return blurValues(blurValues(inflateForm(form, grid), deviation, 1), deviation, grid.columnCount);
    })
    .reduce((sums, heights) => sums.map((sum, index) => sum + heights[index]));
}
