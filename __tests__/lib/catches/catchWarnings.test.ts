import { millisecondsInDay } from 'date-fns/constants';

import { findSpecies } from '../../../src/data/species/speciesCatalog';
import type { Catch } from '../../../src/lib/catches/catch';
import { listCatchWarnings, listDraftWarnings } from '../../../src/lib/catches/catchWarnings';
import { buildCatchListFixture, FIXTURE_TIME_MS } from '../../support/buildCatchFixture';

const GROUPER = { speciesId: 'epinephelus-marginatus' };
const DENTEX = { speciesId: 'dentex-dentex' };

function listWarningsOldestFirst(overridesList: Partial<Catch>[]) {
  const catches = buildCatchListFixture(overridesList);
  return catches.map((record) => listCatchWarnings(record, findSpecies(record.speciesId), catches)).reverse();
}

describe('listCatchWarnings', () => {
  it('flags the second dusky grouper and the second dentex only', () => {
    expect(listWarningsOldestFirst([GROUPER, DENTEX, GROUPER, DENTEX])).toEqual([
      [],
      [],
      ['bag_limit'],
      ['bag_limit'],
    ]);
  });

  it('flags one of two groupers with the same time', () => {
    const grouper = { ...GROUPER, caughtAtMs: FIXTURE_TIME_MS };
    expect(listWarningsOldestFirst([grouper, grouper])).toEqual([[], ['bag_limit']]);
  });

  it.each([
    [millisecondsInDay - 1, ['bag_limit']],
    [millisecondsInDay, []],
  ])('gives a grouper %d ms after another the warnings %j', (intervalMs, expectedWarnings) => {
    const laterGrouper = { ...GROUPER, caughtAtMs: FIXTURE_TIME_MS + intervalMs };
    expect(listWarningsOldestFirst([GROUPER, laterGrouper])[1]).toEqual(expectedWarnings);
  });

  it('flags albacore from the first Cyprus minute of its closed season', () => {
    const albacores = ['2027-09-30T20:59:00Z', '2027-09-30T21:00:00Z'].map((time) => ({
      speciesId: 'thunnus-alalunga',
      caughtAtMs: Date.parse(time),
    }));
    expect(listWarningsOldestFirst(albacores)).toEqual([[], ['closed_season']]);
  });

  it('flags a lobster of legal size', () => {
    expect(listWarningsOldestFirst([{ speciesId: 'palinurus-elephas' }])).toEqual([['spearing_unconfirmed']]);
  });

  it('flags a species that is not in the guide', () => {
    expect(listWarningsOldestFirst([{ speciesId: 'removed-species' }])).toEqual([['unlisted_species']]);
  });
});

describe('listDraftWarnings', () => {
  it('flags a grouper that is backdated before a logged one', () => {
    const catches = buildCatchListFixture([GROUPER, GROUPER]);
    expect(listDraftWarnings(catches[1], findSpecies(GROUPER.speciesId), catches)).toEqual(['bag_limit']);
  });
});
