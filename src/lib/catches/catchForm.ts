import { z } from 'zod';

import type { LocationFix } from '../geo/locationFix';
import type { UnitSystem } from '../settings/settings';
import type { Species } from '../species/species';
import type { Spot } from '../spots/spot';
import { MAX_NOTE_LENGTH, type Catch, type CatchInput } from './catch';
import { findNearestLocation, getSpotLocation, NO_LOCATION, type CatchLocation } from './catchLocation';
import { LENGTH_MEASURE, parseMeasure, WEIGHT_MEASURE, type Measure } from './measures';
import { checkSize, recheckSize } from './sizeVerdict';

/** The value of `spotId` that follows the GPS fix. */
export const NEAREST_SPOT_ID = 'nearest';

export interface CatchFormValues {
  speciesId: string;
  lengthText: string;
  weightText: string;
  isWeightEstimated: boolean;
  spotId: string | null;
  /** The user has said that the fish was not caught at the position that would be stored. */
  omitsPosition: boolean;
  /** `null` means the moment of saving. */
  caughtAtMs: number | null;
  note: string;
}

export const EMPTY_CATCH_FORM: CatchFormValues = {
  speciesId: '',
  lengthText: '',
  weightText: '',
  isWeightEstimated: false,
  spotId: NEAREST_SPOT_ID,
  omitsPosition: false,
  caughtAtMs: null,
  note: '',
};

export interface CatchFormContext {
  id: string;
  /** The stored catch, when the form edits one. */
  original: Catch | undefined;
  units: UnitSystem;
  spots: readonly Spot[];
  fix: LocationFix | null;
  nowMs: number;
  findSpecies(speciesId: string): Species | undefined;
}

/** The messages are error codes, which the form translates. */
export function createCatchFormSchema({
  original,
  units,
  nowMs,
}: Pick<CatchFormContext, 'original' | 'units' | 'nowMs'>): z.ZodType<CatchFormValues, CatchFormValues> {
  function createMeasureSchema(measure: Measure, storedValue: number | undefined): z.ZodString {
    return z.string().superRefine((text, context) => {
      const { error } = parseMeasure(measure, text, units, storedValue);
      if (error) context.addIssue({ code: 'custom', message: error });
    });
  }

  return z.object({
    speciesId: z.string().min(1, 'missing'),
    lengthText: createMeasureSchema(LENGTH_MEASURE, original?.lengthMm),
    weightText: createMeasureSchema(WEIGHT_MEASURE, original?.weightGrams),
    isWeightEstimated: z.boolean(),
    spotId: z.string().nullable(),
    omitsPosition: z.boolean(),
    caughtAtMs: z.number().max(nowMs, 'in_future').nullable(),
    note: z.string().trim().max(MAX_NOTE_LENGTH, 'too_long'),
  });
}

function resolveLocation({ spotId, caughtAtMs }: CatchFormValues, context: CatchFormContext): CatchLocation {
  const { original, spots, fix, nowMs } = context;
  if (original?.spotId === spotId)
    return { spotId, spotName: original.spotName, position: original.position };
  if (spotId === NEAREST_SPOT_ID) return findNearestLocation(spots, fix, nowMs, caughtAtMs);
  const spot = spots.find(({ id }) => id === spotId);
  return spot ? getSpotLocation(spot) : NO_LOCATION;
}

/** Also accepts an incomplete form, for the live verdict: a missing or invalid length or weight is 0. */
export function buildCatchInput(values: CatchFormValues, context: CatchFormContext): CatchInput {
  const { id, original, units, nowMs } = context;
  const { speciesId, isWeightEstimated } = values;
  const species = context.findSpecies(speciesId);
  const lengthMm = parseMeasure(LENGTH_MEASURE, values.lengthText, units, original?.lengthMm).value ?? 0;
  const storedCheck = original?.speciesId === speciesId ? original : undefined;
  return {
    id,
    speciesId,
    lengthMm,
    weightGrams: parseMeasure(WEIGHT_MEASURE, values.weightText, units, original?.weightGrams).value ?? 0,
    isWeightEstimated,
    ...(species ? checkSize(species, lengthMm) : recheckSize(storedCheck, lengthMm)),
    ...resolveLocation(values, context),
    ...(values.omitsPosition && { position: null }),
    note: values.note.trim(),
    caughtAtMs: values.caughtAtMs ?? nowMs,
  };
}
