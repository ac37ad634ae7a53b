import { useStore } from 'zustand';

import { useStores } from './useStores';

/** The current time. The component renders again at every full minute and on resume. */
export function useNowMs(): number {
  return useStore(useStores().device, (state) => state.nowMs);
}
