import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';

export type TimerStores = object;

export function createTimerStores(_dependencies: {
  services: Services;
  coreStores: CoreStores;
}): TimerStores {
  return {};
}
