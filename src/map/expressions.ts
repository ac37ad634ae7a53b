import type { FilterSpecification } from '@maplibre/maplibre-react-native';

import type { MapFont } from '../lib/map/glyphs';

export type Expression<Operator extends string> = Extract<FilterSpecification, [Operator, ...unknown[]]>;

/** The native bridge reads any array that starts with a string as an expression, so the list is a literal. */
export function buildFontStack(font: MapFont): ['literal', [MapFont]] {
  return ['literal', [font]];
}

export function toVisibility(isVisible: boolean): 'visible' | 'none' {
  return isVisible ? 'visible' : 'none';
}

/** Looks up `input`, a feature's property name or an expression, in `entries`, which must not be empty. */
export function buildLookup<Value extends string | number>(
  input: string | Expression<'at'>,
  entries: readonly (readonly [key: string | number, value: Value])[],
  fallback: Value,
): Expression<'match'> {
  const [[firstKey, firstValue], ...otherEntries] = entries;
  const key: Expression<'get' | 'at'> = typeof input === 'string' ? ['get', input] : input;
  return ['match', key, firstKey, firstValue, ...otherEntries.flat(), fallback];
}
