import type { UnitSystem } from '../settings/settings';
import { parseDecimal } from '../text/parseDecimal';
import {
  convertFishLength,
  convertWeight,
  GRAMS_PER_POUND,
  MM_PER_INCH,
  type Quantity,
} from '../units/quantity';
import { LENGTH_RANGE_MM, WEIGHT_RANGE_GRAMS } from './catch';

export const MM_PER_CM = 10;
export const GRAMS_PER_KG = 1000;

/** Fewer digits than a double holds, which removes the rounding error of a unit conversion. */
const CONVERSION_PRECISION = 12;

/** A quantity that is typed in the user's unit and stored as whole millimetres or grams. */
export interface Measure {
  range: { min: number; max: number };
  storedUnitsPerTypedUnit: Record<UnitSystem, number>;
  round(exactValue: number): number;
  convert(storedValue: number, units: UnitSystem): Quantity;
}

export const LENGTH_MEASURE: Measure = {
  range: LENGTH_RANGE_MM,
  storedUnitsPerTypedUnit: { metric: MM_PER_CM, imperial: MM_PER_INCH },
  // Rounding up could lift an undersize fish to its minimum.
  round: Math.floor,
  convert: convertFishLength,
};

export const WEIGHT_MEASURE: Measure = {
  range: WEIGHT_RANGE_GRAMS,
  storedUnitsPerTypedUnit: { metric: GRAMS_PER_KG, imperial: GRAMS_PER_POUND },
  round: Math.round,
  convert: convertWeight,
};

export type ParsedMeasure =
  | { value: number; error?: undefined }
  | { value?: undefined; error: 'missing' | 'not_a_number' | 'out_of_range' };

/** Text that equals the rounded display of `storedValue` parses to `storedValue`, so an edit loses no precision. */
export function parseMeasure(
  measure: Measure,
  text: string,
  units: UnitSystem,
  storedValue?: number,
): ParsedMeasure {
  const typedValue = parseDecimal(text);
  if (typedValue === null) return { error: text.trim() === '' ? 'missing' : 'not_a_number' };
  if (storedValue !== undefined && typedValue === measure.convert(storedValue, units).value) {
    return { value: storedValue };
  }
  const exactValue = Number(
    (typedValue * measure.storedUnitsPerTypedUnit[units]).toPrecision(CONVERSION_PRECISION),
  );
  const isInRange = exactValue >= measure.range.min && exactValue <= measure.range.max;
  return isInRange ? { value: measure.round(exactValue) } : { error: 'out_of_range' };
}

/** The valid range in the user's unit, rounded inwards to hundredths so that both ends are accepted. */
export function getTypedRange(
  { range, storedUnitsPerTypedUnit }: Measure,
  units: UnitSystem,
): Measure['range'] {
  return {
    min: Math.ceil((range.min * 100) / storedUnitsPerTypedUnit[units]) / 100,
    max: Math.floor((range.max * 100) / storedUnitsPerTypedUnit[units]) / 100,
  };
}
