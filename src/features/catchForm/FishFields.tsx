import { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import type { CatchInput } from '../../lib/catches/catch';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { estimateWeightGrams } from '../../lib/catches/weightEstimate';
import { Button } from '../../ui/Button';
import { ColumnRow } from '../../ui/ColumnRow';
import { MeasureField } from './MeasureField';
import { SpeciesField } from './SpeciesField';
import { useWeightEstimate } from './useWeightEstimate';

/** Species, length and weight. */
export function FishFields({ draft }: { draft: CatchInput }): ReactElement {
  const { t, formatWeight, formatFishLength } = useI18n();
  const { getValues, setValue, setFocus } = useFormContext<CatchFormValues>();
  const updateEstimate = useWeightEstimate();
  const { speciesId, lengthMm, weightGrams, minSizeMm, isWeightEstimated } = draft;
  const species = findSpecies(speciesId);
  const estimatedGrams = estimateWeightGrams(species, lengthMm);

  useEffect(() => {
    if (speciesId !== '' && getValues('lengthText') === '') setFocus('lengthText');
  }, [speciesId, getValues, setFocus]);

  function applyEstimate(): void {
    setValue('isWeightEstimated', true);
    updateEstimate();
    Keyboard.dismiss();
  }

  return (
    <>
      <SpeciesField onSelect={updateEstimate} />
      <ColumnRow>
        <MeasureField
          name="lengthText"
          nextName="weightText"
          label={t(`catchForm.length.${species?.lengthMeasure ?? 'total'}`)}
          hint={
            minSizeMm !== null
              ? t('species.verdicts.minimumSize', { length: formatFishLength(minSizeMm) })
              : undefined
          }
          onEdit={updateEstimate}
        />
        <MeasureField
          name="weightText"
          label={t('catchForm.weight')}
          hint={isWeightEstimated && weightGrams > 0 ? t('catchForm.estimatedHint') : undefined}
          onEdit={() => setValue('isWeightEstimated', false)}
        />
      </ColumnRow>
      {estimatedGrams !== null && weightGrams === 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="scale-balance"
          label={t('catchForm.estimate', { weight: formatWeight(estimatedGrams) })}
          onPress={applyEstimate}
        />
      )}
    </>
  );
}
