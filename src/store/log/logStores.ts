import type { StoreApi } from 'zustand/vanilla';

import type { Licence } from '../../lib/catches/licence';
import type { Services } from '../../services/Services';
import { LICENCE_DOCUMENT } from '../../storage/licenceDocument';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import { createCatchStore, type CatchState } from './catchStore';

export interface LogStores {
  catchLog: StoreApi<CatchState>;
  licence: DocumentStore<Licence>;
}

export function createLogStores({ services }: { services: Services }): LogStores {
  return {
    catchLog: createCatchStore(services),
    licence: createDocumentStore(services.storage, LICENCE_DOCUMENT),
  };
}
