import type { Localizer } from '../../i18n/localizer';
import type { Catch } from '../../lib/catches/catch';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { LENGTH_MEASURE, WEIGHT_MEASURE, type Measure } from '../../lib/catches/measures';

export function formatMeasureText(
  measure: Measure,
  storedValue: number,
  { units, formatNumber }: Localizer,
): string {
  const { value, decimalCount } = measure.convert(storedValue, units);
  return formatNumber(value, decimalCount);
}

export function toCatchFormValues(record: Catch, i18n: Localizer): CatchFormValues {
  const { speciesId, isWeightEstimated, spotId, caughtAtMs, note } = record;
  return {
    speciesId,
    lengthText: formatMeasureText(LENGTH_MEASURE, record.lengthMm, i18n),
    weightText: formatMeasureText(WEIGHT_MEASURE, record.weightGrams, i18n),
    isWeightEstimated,
    spotId,
    omitsPosition: false,
    caughtAtMs,
    note,
  };
}
