import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createConditionStores, type ConditionStores } from './conditions/conditionStores';
import { createCoreStores, type CoreStores } from './coreStores';
import { createLogStores, type LogStores } from './log/logStores';
import { createTimerStores, type TimerStores } from './timer/timerStores';
import { createZoneStores, type ZoneStores } from './zones/zoneStores';

export type Stores = CoreStores & ConditionStores & LogStores & TimerStores & ZoneStores;

function createStores(services: Services): Stores {
  const coreStores = createCoreStores(services);
  const dependencies = { services, coreStores };
  return {
    ...coreStores,
    ...createConditionStores(dependencies),
    ...createLogStores(dependencies),
    ...createTimerStores(dependencies),
    ...createZoneStores(dependencies),
  };
}

/**
 * Creates the stores and connects the trip to background location. Call it outside React: Android can
 * unmount the app while a trip's location service keeps running.
 */
export function startStores(services: Services): { stores: Stores; stopStores: Unsubscribe } {
  const stores = createStores(services);
  return { stores, stopStores: stores.trip.getState().startMonitoring() };
}
