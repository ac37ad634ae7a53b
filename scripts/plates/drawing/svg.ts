import type { Bounds, Point } from './geometry';

/** A fragment of SVG source. */
export type Markup = string;

type Attributes = Record<string, string | number | undefined>;

export const CANVAS: Bounds = { left: 0, top: 0, right: 1200, bottom: 750 };

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `id${idCount}`;
}

export function createElement(
  name: string,
  attributes: Attributes,
  children: readonly Markup[] = [],
): Markup {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return `<${name}${attributeText}>${children.join('')}</${name}>`;
}

export function createDocument(layers: readonly Markup[]): Markup {
  return createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: CANVAS.right,
      height: CANVAS.bottom,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    layers,
  );
}

function formatPoint([x, y]: Point): string {
  // The rasteriser would drop a path with an invalid coordinate without reporting it.
  if (!Number.isFinite(x + y)) throw new Error(`Invalid path point: x=${x}, y=${y}`);
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

export function formatPath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}
