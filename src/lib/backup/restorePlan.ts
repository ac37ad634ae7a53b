import type { Licence } from '../catches/licence';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import { mergeOwnSpots } from '../spots/ownSpot';
import { DEFAULT_TABLE_CONFIG, type TableConfig } from '../timer/breathTable';
import type { UserData } from './backupFile';
import { selectNewerRecords } from './selectNewerRecords';

/** How many items of each kind a restore would add or replace. */
export interface RestoreCounts {
  newCatches: number;
  updatedCatches: number;
  ownSpots: number;
  favourites: number;
  breathSessions: number;
  licence: number;
  settings: number;
}

export interface RestorePlan {
  counts: RestoreCounts;
  /** The backup's own spots that do not fit on this phone. */
  overflowSpotCount: number;
  settingChanges: Partial<Settings>;
  tableConfigChanges: Partial<TableConfig>;
}

/** Preferences have no edit time, so a backup changes only those that still have their default value. */
function selectPreferenceChanges<T extends object>(local: T, incoming: T, defaults: T): Partial<T> {
  const changes: Partial<T> = {};
  for (const name in defaults) {
    if (local[name] === defaults[name] && incoming[name] !== local[name]) changes[name] = incoming[name];
  }
  return changes;
}

function countNewIds(localIds: readonly string[], incomingIds: readonly string[]): number {
  return new Set([...localIds, ...incomingIds]).size - new Set(localIds).size;
}

export function selectNewerLicence(local: Licence, incoming: Licence): Licence {
  return incoming.updatedAtMs > local.updatedAtMs ? incoming : local;
}

export function planRestore(local: UserData, incoming: UserData): RestorePlan {
  const catches = selectNewerRecords(local.catches, incoming.catches);
  const ownSpots = mergeOwnSpots(local.ownSpots, incoming.ownSpots);
  // A restore must not silence a safety alert without the user noticing.
  const incomingSettings = { ...incoming.settings, alertsEnabled: local.settings.alertsEnabled };
  const settingChanges = selectPreferenceChanges(local.settings, incomingSettings, DEFAULT_SETTINGS);
  const tableConfigChanges = selectPreferenceChanges(
    local.tableConfig,
    incoming.tableConfig,
    DEFAULT_TABLE_CONFIG,
  );
  const listSessionIds = ({ breathSessions }: UserData): string[] => breathSessions.map(({ id }) => id);

  return {
    counts: {
      newCatches: catches.added.length,
      updatedCatches: catches.updated.length,
      ownSpots: ownSpots.changedCount,
      favourites: countNewIds(local.favouriteSpotIds, incoming.favouriteSpotIds),
      breathSessions: countNewIds(listSessionIds(local), listSessionIds(incoming)),
      licence: Number(selectNewerLicence(local.licence, incoming.licence) !== local.licence),
      settings: Object.keys({ ...settingChanges, ...tableConfigChanges }).length,
    },
    overflowSpotCount: ownSpots.overflowCount,
    settingChanges,
    tableConfigChanges,
  };
}
