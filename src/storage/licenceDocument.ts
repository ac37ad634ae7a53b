import { EMPTY_LICENCE, licenceSchema, type Licence } from '../lib/catches/licence';
import type { DocumentDefinition } from './documentRepository';

export const LICENCE_DOCUMENT: DocumentDefinition<Licence> = {
  key: 'licence',
  version: 1,
  schema: licenceSchema,
  defaultValue: EMPTY_LICENCE,
};
