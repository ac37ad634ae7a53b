import { z } from 'zod';

export const LENGTH_RANGE_MM = { min: 10, max: 3000 } as const;
export const WEIGHT_RANGE_GRAMS = { min: 10, max: 100_000 } as const;
export const MAX_NOTE_LENGTH = 1000;
/** For a species that the guide does not list. It still counts towards the daily limit. */
export const OTHER_SPECIES_ID = 'other';

const MAX_ID_LENGTH = 100;
const MAX_SPOT_NAME_LENGTH = 200;
/** Keeps every year at four digits, which day and month keys assume. */
const MAX_TIME_MS = Date.UTC(9999, 0, 1);

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const spotNameSchema = z.string().max(MAX_SPOT_NAME_LENGTH);
const timeSchema = z.int().min(0).max(MAX_TIME_MS);

/** Every string is bounded, so a storage page has a maximum size. */
export const catchSchema = z.object({
  id: idSchema,
  speciesId: idSchema,
  lengthMm: z.int().min(LENGTH_RANGE_MM.min).max(LENGTH_RANGE_MM.max),
  weightGrams: z.int().min(WEIGHT_RANGE_GRAMS.min).max(WEIGHT_RANGE_GRAMS.max),
  isWeightEstimated: z.boolean(),
  /** The verdict and the minimum size that applied when the catch was last saved. */
  sizeVerdict: z.enum(['ok', 'undersize', 'protected', 'no_minimum']),
  minSizeMm: z.int().positive().nullable(),
  spotId: idSchema.nullable(),
  /** A copy of the spot's name, shown once the spot no longer exists. */
  spotName: z.object({ en: spotNameSchema, el: spotNameSchema }).nullable(),
  position: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  caughtAtMs: timeSchema,
  createdAtMs: timeSchema,
  updatedAtMs: timeSchema,
});

export type Catch = z.infer<typeof catchSchema>;

export type SizeVerdict = Catch['sizeVerdict'];

/** A catch before the repository assigns its timestamps. */
export type CatchInput = Omit<Catch, 'createdAtMs' | 'updatedAtMs'>;

export function isProhibited({ sizeVerdict }: Catch): boolean {
  return sizeVerdict === 'protected' || sizeVerdict === 'undersize';
}

/** `updatedAtMs` increases on every edit, even after the phone's clock was set back, because merges compare it. */
export function stampCatch(input: CatchInput, previous: Catch | undefined, nowMs: number): Catch {
  return {
    ...input,
    createdAtMs: previous?.createdAtMs ?? nowMs,
    updatedAtMs: previous ? Math.max(nowMs, previous.updatedAtMs + 1) : nowMs,
  };
}
