import { z } from 'zod';

export const LENGTH_RANGE_MM = { min: 10, max: 3000 } as const;
export const WEIGHT_RANGE_GRAMS = { min: 10, max: 100_000 } as const;
export const MAX_NOTE_LENGTH = 1000;
/** For a species that the guide does not list. It still counts towards the daily limit. */
export const OTHER_SPECIES_ID = 'other';

const ID_LENGTH_RANGE = { min: 1, max: 100 };
const MAX_SPOT_NAME_LENGTH = 200;
/** Keeps every year at four digits, which day and month keys assume. */
const TIME_RANGE_MS = { min: 0, max: Date.UTC(9999, 0, 1) };

const catchFieldsSchema = z.object({
  id: z.string(),
  speciesId: z.string(),
  lengthMm: z.number(),
  weightGrams: z.number(),
  isWeightEstimated: z.boolean(),
  /** The verdict and the minimum size that applied when the catch was last saved. */
  sizeVerdict: z.enum(['ok', 'undersize', 'protected', 'no_minimum']),
  minSizeMm: z.number().nullable(),
  spotId: z.string().nullable(),
  /** A copy of the spot's name, shown once the spot no longer exists. */
  spotName: z.object({ en: z.string(), el: z.string() }).nullable(),
  position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  note: z.string(),
  caughtAtMs: z.number(),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
});

export type Catch = z.infer<typeof catchFieldsSchema>;

/** The unit of `MAX_NOTE_LENGTH`, and of zod's length checks: an emoji counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function isIntegerInRange(value: number, range: { min: number; max: number }): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

/** Every string is bounded, so a storage page has a maximum size. */
function isWithinBounds(record: Catch): boolean {
  const { minSizeMm, spotId, spotName, position, note } = record;
  return (
    isIntegerInRange(record.id.length, ID_LENGTH_RANGE) &&
    isIntegerInRange(record.speciesId.length, ID_LENGTH_RANGE) &&
    isIntegerInRange(record.lengthMm, LENGTH_RANGE_MM) &&
    isIntegerInRange(record.weightGrams, WEIGHT_RANGE_GRAMS) &&
    (minSizeMm === null || isIntegerInRange(minSizeMm, LENGTH_RANGE_MM)) &&
    (spotId === null || isIntegerInRange(spotId.length, ID_LENGTH_RANGE)) &&
    (spotName === null || Math.max(spotName.en.length, spotName.el.length) <= MAX_SPOT_NAME_LENGTH) &&
    (position === null || (Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180)) &&
    (note.length <= MAX_NOTE_LENGTH || countCodePoints(note) <= MAX_NOTE_LENGTH) &&
    isIntegerInRange(record.caughtAtMs, TIME_RANGE_MS) &&
    isIntegerInRange(record.createdAtMs, TIME_RANGE_MS) &&
    isIntegerInRange(record.updatedAtMs, TIME_RANGE_MS)
  );
}

/** Without a JIT, one refinement validates a large log twice as fast as a zod check on each field. */
export const catchSchema = catchFieldsSchema.refine(isWithinBounds, 'A catch field is out of bounds');

export type SizeVerdict = Catch['sizeVerdict'];

/** A catch before the repository assigns its timestamps. */
export type CatchInput = Omit<Catch, 'createdAtMs' | 'updatedAtMs'>;

export function isProhibited({ sizeVerdict }: CatchInput): boolean {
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
