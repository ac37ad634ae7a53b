import { useStore } from 'zustand';

import { useLoadDocument } from '../../hooks/useLoadDocument';
import { useStores } from '../../hooks/useStores';
import { useGpsCheck } from '../zones/useGpsCheck';

/** Resumes a trip at launch. During a trip the GPS check runs on every screen, even with alerts off. */
export function TripMonitor(): null {
  const { trip } = useStores();
  useLoadDocument(trip);
  useGpsCheck(useStore(trip, (state) => state.trip !== null));
  return null;
}
