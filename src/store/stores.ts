import type { Services } from '../services/Services';
import { createConditionStores, type ConditionStores } from './conditions/conditionStores';
import { createCoreStores, type CoreStores } from './coreStores';
import { createLogStores, type LogStores } from './log/logStores';
import { createTimerStores, type TimerStores } from './timer/timerStores';
import { createZoneStores, type ZoneStores } from './zones/zoneStores';

export type Stores = CoreStores & ConditionStores & LogStores & TimerStores & ZoneStores;

/** Creates the stores of one app instance. It reads no storage and starts no subscription. */
export function createStores(services: Services): Stores {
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
