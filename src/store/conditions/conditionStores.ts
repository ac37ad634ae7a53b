import type { Services } from '../../services/Services';
import { FAVOURITES_DOCUMENT } from '../../storage/favouritesDocument';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import { createForecastStore, type ForecastStore } from './forecastStore';

export interface ConditionStores {
  favourites: DocumentStore<string[]>;
  forecast: ForecastStore;
}

export function createConditionStores({ services }: { services: Services }): ConditionStores {
  return {
    favourites: createDocumentStore(services.storage, FAVOURITES_DOCUMENT),
    forecast: createForecastStore(services),
  };
}
