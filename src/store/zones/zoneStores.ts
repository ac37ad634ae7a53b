import type { StoreApi } from 'zustand/vanilla';

import type { OwnSpot } from '../../lib/spots/ownSpot';
import type { Services } from '../../services/Services';
import { OWN_SPOTS_DOCUMENT } from '../../storage/ownSpotsDocument';
import type { CoreStores } from '../coreStores';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import { createGpsCheckStore, type GpsCheckState } from './gpsCheckStore';
import { createTripStore, type TripState } from './tripStore';

export interface ZoneStores {
  gpsCheck: StoreApi<GpsCheckState>;
  ownSpots: DocumentStore<OwnSpot[]>;
  trip: StoreApi<TripState>;
}

export function createZoneStores({
  services,
  coreStores,
}: {
  services: Services;
  coreStores: CoreStores;
}): ZoneStores {
  return {
    gpsCheck: createGpsCheckStore(services, coreStores),
    ownSpots: createDocumentStore(services.storage, OWN_SPOTS_DOCUMENT),
    trip: createTripStore(services, coreStores),
  };
}
