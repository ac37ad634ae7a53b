import { z } from 'zod';

import type { DocumentDefinition } from './documentRepository';

/** The ids of the starred spots. */
export const FAVOURITES_DOCUMENT: DocumentDefinition<string[]> = {
  key: 'favourites',
  version: 1,
  schema: z.array(z.string()),
  defaultValue: [],
};
