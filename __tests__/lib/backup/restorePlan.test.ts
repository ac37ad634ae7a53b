import type { UserData } from '../../../src/lib/backup/backupFile';
import { planRestore } from '../../../src/lib/backup/restorePlan';
import { DEFAULT_SETTINGS } from '../../../src/lib/settings/settings';
import { buildCatchListFixture } from '../../support/buildCatchFixture';
import backupVersion1 from './fixtures/backupVersion1.json';

const DATA = backupVersion1.data as UserData;

describe('planRestore', () => {
  it('counts new catches and newer edits, but not older ones', () => {
    const local = { ...DATA, catches: buildCatchListFixture([{ updatedAtMs: 5 }, { updatedAtMs: 5 }]) };
    const incoming = {
      ...DATA,
      catches: buildCatchListFixture([{ updatedAtMs: 4 }, { updatedAtMs: 6 }, {}]),
    };
    expect(planRestore(local, incoming).counts).toMatchObject({ newCatches: 1, updatedCatches: 1 });
  });

  it('counts an id that the file repeats once', () => {
    const incoming = { ...DATA, catches: buildCatchListFixture([{ id: 'a' }, { id: 'a' }]) };
    expect(planRestore(DATA, incoming).counts.newCatches).toBe(1);
  });

  it('keeps a setting that was changed on this phone', () => {
    const local: UserData = {
      ...DATA,
      settings: { ...DEFAULT_SETTINGS, safetyAcknowledged: true, theme: 'dark' },
    };
    expect(planRestore(local, DATA).settingChanges).toEqual({ units: 'imperial', windUnit: 'knots' });
  });

  it('never switches GPS alerts off', () => {
    const local: UserData = { ...DATA, settings: DEFAULT_SETTINGS };
    const incoming: UserData = { ...DATA, settings: { ...DEFAULT_SETTINGS, alertsEnabled: false } };
    expect(planRestore(local, incoming).settingChanges).toEqual({});
  });

  it('keeps a licence that was edited after the backup', () => {
    const local = { ...DATA, licence: { ...DATA.licence, updatedAtMs: DATA.licence.updatedAtMs + 1 } };
    expect(planRestore(local, DATA).counts.licence).toBe(0);
  });

  it('reports own spots that do not fit', () => {
    const ownSpots = Array.from({ length: 50 }, (_, index) => ({
      ...DATA.ownSpots[0],
      id: `local-${index}`,
    }));
    expect(planRestore({ ...DATA, ownSpots }, DATA)).toMatchObject({
      counts: { ownSpots: 0 },
      overflowSpotCount: 1,
    });
  });
});
