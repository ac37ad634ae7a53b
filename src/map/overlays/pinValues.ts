import type { Expression } from '../expressions';

const VALUE_NAMES = ['iconIndex', 'score', 'arrowDeg', 'windSpeed'] as const;
const VALUES_PROPERTY = 'v';

export const MISSING_PIN_VALUE = -1;

/** What changes from hour to hour. Each is an integer, or `MISSING_PIN_VALUE`. */
export type PinValues = Record<(typeof VALUE_NAMES)[number], number>;

/** A slider step sends every pin again. One array avoids repeating the property names in each feature. */
export function encodePinValues(values: PinValues): { [VALUES_PROPERTY]: number[] } {
  return { [VALUES_PROPERTY]: VALUE_NAMES.map((name) => values[name]) };
}

/** The expression that reads one value from a feature. */
export function readPinValue(name: keyof PinValues): Expression<'at'> {
  return ['at', VALUE_NAMES.indexOf(name), ['get', VALUES_PROPERTY]];
}
