import { findZone } from '../../../src/data/zones/zones';
import { getNextAlertKey } from '../../../src/lib/zones/gpsAlert';
import type { GpsCheck } from '../../../src/lib/zones/gpsCheck';

const zone = findZone('zenobia')!;
const OPENS_AT_MS = Date.parse('2027-07-11T05:45+03:00');

const INSIDE: GpsCheck = { state: 'inside_zone', zone };
const INSIDE_OTHER: GpsCheck = { state: 'inside_zone', zone: findZone('amathus')! };
const AT_BOUNDARY: GpsCheck = { state: 'near_zone', zone, distanceM: 10, direction: 'w' };
const CLEAR_OF_BOUNDARY: GpsCheck = { ...AT_BOUNDARY, distanceM: 30 };
const STALE: GpsCheck = { state: 'uncertain', cause: 'stale_fix', opensAtMs: null };
const NIGHT: GpsCheck = { state: 'outside_hours', opensAtMs: OPENS_AT_MS, isAshore: false };

function countAlerts(checks: GpsCheck[]): number {
  let key: string | null = null;
  return checks.filter((check) => {
    const previousKey = key;
    key = getNextAlertKey(previousKey, check);
    return key !== null && key !== previousKey;
  }).length;
}

describe('getNextAlertKey', () => {
  it.each<[string, number, GpsCheck[]]>([
    ['staying in a zone', 1, [INSIDE, INSIDE, INSIDE]],
    ['losing the fix in a zone', 1, [INSIDE, STALE, INSIDE]],
    ['drifting on the boundary', 1, [INSIDE, AT_BOUNDARY, INSIDE]],
    ['leaving and returning', 2, [INSIDE, CLEAR_OF_BOUNDARY, INSIDE]],
    ['moving into another zone', 2, [INSIDE, INSIDE_OTHER]],
    [
      'moving at night, which shifts the opening minute',
      1,
      [NIGHT, { ...NIGHT, opensAtMs: OPENS_AT_MS + 60_000 }],
    ],
    ['a second night', 2, [NIGHT, STALE, { ...NIGHT, opensAtMs: OPENS_AT_MS + 86_400_000 }]],
    ['a night ashore', 0, [{ ...NIGHT, isAshore: true }]],
  ])('%s raises %d alerts', (_name, expectedCount, checks) => {
    expect(countAlerts(checks)).toBe(expectedCount);
  });
});
