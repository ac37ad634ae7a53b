import { useEffect } from 'react';

import { useStores } from './useStores';

/** Keeps GPS fixes arriving in the location store while `isActive` is true. It never prompts. */
export function useLocationWatch(isActive = true): void {
  const { location } = useStores();
  useEffect(() => (isActive ? location.getState().retainWatch() : undefined), [isActive, location]);
}
