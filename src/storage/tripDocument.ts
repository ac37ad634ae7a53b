import { z } from 'zod';

import type { Trip } from '../lib/trip/trip';
import type { DocumentDefinition } from './documentRepository';

const tripSchema = z.object({
  spotId: z.string(),
  spotName: z.object({ en: z.string(), el: z.string() }),
  position: z.object({ lat: z.number(), lon: z.number() }),
  dueBackAtMs: z.number(),
  closesAtMs: z.number(),
});

/** The running trip, or `null`. */
export const TRIP_DOCUMENT: DocumentDefinition<Trip | null> = {
  key: 'trip',
  version: 1,
  schema: tripSchema.nullable(),
  defaultValue: null,
};
