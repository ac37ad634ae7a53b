import { useFormContext } from 'react-hook-form';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { LENGTH_MEASURE, parseMeasure, WEIGHT_MEASURE } from '../../lib/catches/measures';
import { estimateWeightGrams } from '../../lib/catches/weightEstimate';
import { formatMeasureText } from './catchFormValues';

/** Returns a function that rewrites an estimated weight from the current species and length. A typed weight stays. */
export function useWeightEstimate(): () => void {
  const i18n = useI18n();
  const { getValues, setValue, clearErrors } = useFormContext<CatchFormValues>();

  return () => {
    const { speciesId, lengthText, isWeightEstimated } = getValues();
    if (!isWeightEstimated) return;
    const lengthMm = parseMeasure(LENGTH_MEASURE, lengthText, i18n.units).value ?? 0;
    const weightGrams = estimateWeightGrams(findSpecies(speciesId), lengthMm);
    const weightText = weightGrams === null ? '' : formatMeasureText(WEIGHT_MEASURE, weightGrams, i18n);
    setValue('weightText', weightText, { shouldDirty: true });
    clearErrors('weightText');
  };
}
