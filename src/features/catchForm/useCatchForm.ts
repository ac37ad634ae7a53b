import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import { findSpecies } from '../../data/species/speciesCatalog';
import { createFormResolver } from '../../hooks/createFormResolver';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useNowMs } from '../../hooks/useNowMs';
import { useServices } from '../../hooks/useServices';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch, CatchInput } from '../../lib/catches/catch';
import {
  buildCatchInput,
  createCatchFormSchema,
  NEAREST_SPOT_ID,
  type CatchFormValues,
} from '../../lib/catches/catchForm';
import type { LocationFix } from '../../lib/geo/locationFix';

interface CatchForm {
  form: UseFormReturn<CatchFormValues>;
  /** What the form would save now. `fix` is a parameter so that a new fix does not render the whole form. */
  buildDraft(fix: LocationFix | null): CatchInput;
  saveCatch(values: CatchFormValues): Promise<Catch>;
}

export function useCatchForm(defaultValues: CatchFormValues, original: Catch | undefined): CatchForm {
  const { units } = useI18n();
  const { clock, createId } = useServices();
  const { catchLog, location } = useStores();
  const saveCatch = useStore(catchLog, (state) => state.saveCatch);
  const spots = useSpots();
  const nowMs = useNowMs();
  // One id for the life of the form, so that a double tap or a retry cannot store the catch twice.
  const [id] = useState(() => original?.id ?? createId());

  const form = useForm<CatchFormValues>({
    defaultValues,
    resolver: (...resolverArguments) =>
      createFormResolver(createCatchFormSchema({ original, units, nowMs: clock.getNowMs() }))(
        ...resolverArguments,
      ),
  });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  useLocationWatch(values.spotId === NEAREST_SPOT_ID);

  const context = { id, original, units, spots, findSpecies };
  return {
    form,
    buildDraft: (fix) => buildCatchInput(values, { ...context, nowMs, fix }),
    saveCatch: (validValues) =>
      saveCatch(
        buildCatchInput(validValues, { ...context, nowMs: clock.getNowMs(), fix: location.getState().fix }),
      ),
  };
}
