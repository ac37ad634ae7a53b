import { createLocalizer } from '../../i18n/localizer';
import type { Translate } from '../../i18n/translate';
import type { TableConfig } from '../../lib/timer/breathTable';
import type { Services } from '../../services/Services';
import { TABLE_CONFIG_DOCUMENT } from '../../storage/timerDocuments';
import type { CoreStores } from '../coreStores';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import { createTimerStore, type TimerStore } from './timerStore';

export interface TimerStores {
  timer: TimerStore;
  tableConfig: DocumentStore<TableConfig>;
}

export function createTimerStores({
  services,
  coreStores,
}: {
  services: Services;
  coreStores: CoreStores;
}): TimerStores {
  function getTranslate(): Translate {
    return createLocalizer(coreStores.settings.getState().value, services.appInfo.getDeviceLanguage()).t;
  }

  return {
    timer: createTimerStore(services, getTranslate),
    tableConfig: createDocumentStore(services.storage, TABLE_CONFIG_DOCUMENT),
  };
}
