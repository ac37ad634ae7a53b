import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';

export type LogStores = object;

export function createLogStores(_dependencies: { services: Services; coreStores: CoreStores }): LogStores {
  return {};
}
