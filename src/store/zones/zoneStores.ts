import type { StoreApi } from 'zustand/vanilla';

import type { OwnSpot } from '../../lib/spots/ownSpot';
import type { SharedPlan } from '../../lib/trip/sharedPlan';
import type { Services } from '../../services/Services';
import { OWN_SPOTS_DOCUMENT } from '../../storage/ownSpotsDocument';
import { SHARED_PLAN_DOCUMENT } from '../../storage/tripDocument';
import type { CoreStores } from '../coreStores';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import { createGpsCheckStore, type GpsCheckState } from './gpsCheckStore';
import { createTripStore, type TripState } from './tripStore';

export interface ZoneStores {
  gpsCheck: StoreApi<GpsCheckState>;
  ownSpots: DocumentStore<OwnSpot[]>;
  sharedPlan: DocumentStore<SharedPlan | null>;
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
    sharedPlan: createDocumentStore(services.storage, SHARED_PLAN_DOCUMENT),
    trip: createTripStore(services, coreStores),
  };
}
