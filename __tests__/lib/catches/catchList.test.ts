import { countCatchDays, listRecentSpeciesIds, upsertCatch } from '../../../src/lib/catches/catchList';
import { buildCatchListFixture } from '../../support/buildCatchFixture';

it('moves an edited catch to its sorted index', () => {
  const catches = buildCatchListFixture([{}, {}, {}]);
  const updatedCatches = upsertCatch(catches, { ...catches[0], caughtAtMs: 0 }, catches[0]);
  expect(updatedCatches.map((record) => record.id)).toEqual(['catch-2', 'catch-1', 'catch-3']);
});

it('counts the 25 hours of the autumn clock change as one day', () => {
  const times = ['2027-10-30T20:59:00Z', '2027-10-30T21:00:00Z', '2027-10-31T21:59:00Z'];
  const dayCount = countCatchDays(
    buildCatchListFixture(times.map((time) => ({ caughtAtMs: Date.parse(time) }))),
  );
  expect(dayCount).toBe(2);
});

it('lists each recent species once, newest first', () => {
  const catches = buildCatchListFixture(['a', 'b', 'c', 'c'].map((speciesId) => ({ speciesId })));
  expect(listRecentSpeciesIds(catches, 2)).toEqual(['c', 'b']);
});
