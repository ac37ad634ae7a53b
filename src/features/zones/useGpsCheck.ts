import { useEffect } from 'react';

import { useStores } from '../../hooks/useStores';

/** Keeps the GPS check running while `isActive` is true. It never prompts. */
export function useGpsCheck(isActive: boolean): void {
  const { gpsCheck } = useStores();
  useEffect(() => (isActive ? gpsCheck.getState().retainCheck() : undefined), [isActive, gpsCheck]);
}
