import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Catch, CatchInput } from '../../lib/catches/catch';
import type { Services } from '../../services/Services';
import { createCatchRepository, type CatchLog } from '../../storage/catchRepository';

export interface CatchState extends CatchLog {
  status: 'loading' | 'ready' | 'failed';
  /** Never rejects. Call it from every screen that shows the log: it also retries a failed read. */
  load(): Promise<void>;
  /** The write actions reject on a storage error, and the state shows only what was written. */
  saveCatch(input: CatchInput): Promise<Catch>;
  deleteCatch(id: string): Promise<void>;
  /** Restores catches from a backup, or one that was deleted. */
  mergeCatches(records: readonly Catch[]): Promise<void>;
}

export function createCatchStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): StoreApi<CatchState> {
  const repository = createCatchRepository(storage);

  return createStore<CatchState>()((set) => {
    function publishLog(): void {
      const log = repository.getLog();
      set(log ? { ...log, status: 'ready' } : { status: 'failed' });
    }

    return {
      status: 'loading',
      catches: [],
      unreadablePages: [],
      load: () => repository.load().then(publishLog, publishLog),
      saveCatch: (input) => repository.save(input, clock.getNowMs()).finally(publishLog),
      deleteCatch: (id) => repository.remove(id).finally(publishLog),
      mergeCatches: (records) => repository.merge(records).finally(publishLog),
    };
  });
}
