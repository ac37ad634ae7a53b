import type { UserData } from '../../lib/backup/backupFile';
import { selectNewerLicence, type RestorePlan } from '../../lib/backup/restorePlan';
import { mergeOwnSpots } from '../../lib/spots/ownSpot';
import type { Stores } from '../stores';

export type UserDataStores = Pick<
  Stores,
  'catchLog' | 'licence' | 'favourites' | 'ownSpots' | 'settings' | 'tableConfig' | 'timer'
>;

export interface LoadedUserData {
  data: UserData;
  /** False when a stored value could not be read. */
  isComplete: boolean;
}

/** Never rejects. */
export async function loadUserData(stores: UserDataStores): Promise<LoadedUserData> {
  const { catchLog, licence, favourites, ownSpots, settings, tableConfig, timer } = stores;
  const documentStores = [licence, favourites, ownSpots, settings, tableConfig];
  const unreadDocuments = documentStores
    .map((store) => store.getState())
    .filter((state) => !state.isLoaded || state.readFailure);
  const [history] = await Promise.all([
    timer.getState().loadHistory(),
    catchLog.getState().load(),
    ...unreadDocuments.map((state) => state.load()),
  ]);
  const { status, catches, unreadablePages } = catchLog.getState();

  return {
    data: {
      settings: settings.getState().value,
      licence: licence.getState().value,
      favouriteSpotIds: favourites.getState().value,
      ownSpots: ownSpots.getState().value,
      tableConfig: tableConfig.getState().value,
      breathSessions: history.sessions,
      catches,
    },
    isComplete:
      status === 'ready' &&
      unreadablePages.length === 0 &&
      history.isComplete &&
      documentStores.every((store) => store.getState().readFailure === null),
  };
}

/** Every step is an idempotent merge, so a restore that rejects part way can be repeated. */
export async function restoreUserData(
  stores: UserDataStores,
  incoming: UserData,
  plan: RestorePlan,
): Promise<void> {
  const { catchLog, licence, favourites, ownSpots, settings, tableConfig, timer } = stores;
  const { counts, settingChanges, tableConfigChanges } = plan;
  const outcomes = await Promise.allSettled([
    catchLog.getState().mergeCatches(incoming.catches),
    counts.ownSpots > 0 &&
      ownSpots.getState().update((spots) => mergeOwnSpots(spots, incoming.ownSpots).ownSpots),
    counts.favourites > 0 &&
      favourites.getState().update((spotIds) => [...new Set([...spotIds, ...incoming.favouriteSpotIds])]),
    counts.breathSessions > 0 && timer.getState().addToHistory(incoming.breathSessions),
    counts.licence > 0 && licence.getState().update((value) => selectNewerLicence(value, incoming.licence)),
    counts.settings > 0 && tableConfig.getState().update((config) => ({ ...config, ...tableConfigChanges })),
    counts.settings > 0 && settings.getState().changeSettings(settingChanges),
  ]);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
