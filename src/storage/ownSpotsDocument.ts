import { z } from 'zod';

import { MAX_OWN_SPOT_COUNT, ownSpotSchema, type OwnSpot } from '../lib/spots/ownSpot';
import type { DocumentDefinition } from './documentRepository';

export const OWN_SPOTS_DOCUMENT: DocumentDefinition<OwnSpot[]> = {
  key: 'ownSpots',
  version: 1,
  schema: z.array(ownSpotSchema).max(MAX_OWN_SPOT_COUNT),
  defaultValue: [],
};
