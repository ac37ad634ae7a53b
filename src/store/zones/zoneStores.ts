import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';

export type ZoneStores = object;

export function createZoneStores(_dependencies: { services: Services; coreStores: CoreStores }): ZoneStores {
  return {};
}
