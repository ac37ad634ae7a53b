import { RULE_PARAMS } from '../../../src/data/ruleParams';
import { SPOTS } from '../../../src/data/spots';
import { getZoneIndex } from '../../../src/data/zones/zoneQueries';
import type { Catch } from '../../../src/lib/catches/catch';
import { listTimeAndZoneWarnings } from '../../../src/lib/catches/timeAndZoneWarnings';
import { buildCatchFixture } from '../../support/buildCatchFixture';
import { POSITIONS } from '../../support/positions';

const NIGHT_MS = Date.parse('2027-07-10T20:00:00Z');

function listWarnings(overrides: Partial<Catch>) {
  const ruleData = { rules: RULE_PARAMS, zones: getZoneIndex(), spots: SPOTS };
  return listTimeAndZoneWarnings(buildCatchFixture(overrides), ruleData);
}

it.each<[string, Partial<Catch>, string[]]>([
  ['open water by day', { position: POSITIONS.openWater }, []],
  ['a closed zone', { position: POSITIONS.zenobiaWreck }, ['closed_zone']],
  ['the shore of a closed zone', { position: POSITIONS.reserveShore }, []],
  ['a seasonal zone in season', { position: POSITIONS.turtleReserve }, ['closed_zone']],
  [
    'a seasonal zone out of season',
    { position: POSITIONS.turtleReserve, caughtAtMs: Date.parse('2027-01-10T10:00:00Z') },
    [],
  ],
  ['a time set to the night', { caughtAtMs: NIGHT_MS }, ['outside_hours']],
  ['the default time at night', { caughtAtMs: NIGHT_MS, createdAtMs: NIGHT_MS + 20 }, ['time_unconfirmed']],
  ['a position where the sun does not set', { position: { lat: 89, lon: 33 } }, []],
])('lists the warnings for %s', (_, overrides, expectedWarnings) => {
  expect(listWarnings(overrides)).toEqual(expectedWarnings);
});

it('uses the sunset at the spot of a catch without a position', () => {
  const caughtAtMs = Date.parse('2027-07-10T17:05:00Z');
  expect(listWarnings({ caughtAtMs })).toEqual(['outside_hours']);
  expect(listWarnings({ caughtAtMs, spotId: 'aka-01' })).toEqual([]);
});
