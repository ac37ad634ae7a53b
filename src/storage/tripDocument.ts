import { z } from 'zod';

import type { SharedPlan } from '../lib/trip/sharedPlan';
import type { Trip } from '../lib/trip/trip';
import type { DocumentDefinition } from './documentRepository';

const tripSchema = z.object({
  spotId: z.string(),
  spotName: z.object({ en: z.string(), el: z.string() }),
  position: z.object({ lat: z.number(), lon: z.number(), isOwn: z.boolean().optional() }),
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

/** The dive plan that was last shared, or `null`. */
export const SHARED_PLAN_DOCUMENT: DocumentDefinition<SharedPlan | null> = {
  key: 'sharedPlan',
  version: 1,
  schema: tripSchema.pick({ spotId: true, dueBackAtMs: true }).nullable(),
  defaultValue: null,
};
