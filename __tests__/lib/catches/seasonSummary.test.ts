import { listPersonalBests, listSeasonYears, summarizeSeason } from '../../../src/lib/catches/seasonSummary';
import { buildCatchListFixture } from '../../support/buildCatchFixture';

const CATCHES = buildCatchListFixture([
  { caughtAtMs: Date.parse('2024-08-01T06:00:00Z'), weightGrams: 900 },
  { caughtAtMs: Date.parse('2026-12-31T22:30:00Z'), weightGrams: 400 },
  { weightGrams: 3000, speciesId: 'dentex-dentex', sizeVerdict: 'no_minimum' },
  { weightGrams: 8000, speciesId: 'dasyatis-pastinaca', sizeVerdict: 'protected' },
  { weightGrams: 700, speciesId: 'epinephelus-costae', sizeVerdict: 'undersize' },
]);

it('lists the Cyprus years that have a catch', () => {
  expect(listSeasonYears(CATCHES)).toEqual([2027, 2024]);
});

it('totals a season', () => {
  expect(summarizeSeason(CATCHES, 2027)).toMatchObject({
    catchCount: 4,
    totalGrams: 12_100,
    dayCount: 2,
    speciesCount: 4,
  });
});

it('counts the catches of each month', () => {
  const catchCounts = summarizeSeason(CATCHES, 2027).months.map((month) => month.catchCount);
  expect(catchCounts).toEqual([1, 0, 0, 0, 0, 0, 3, 0, 0, 0, 0, 0]);
});

it('lists personal bests without protected or undersize fish', () => {
  expect(listPersonalBests(CATCHES)).toMatchObject([
    { heaviest: { weightGrams: 3000 }, catchCount: 1 },
    { heaviest: { weightGrams: 900 }, catchCount: 2 },
  ]);
});
