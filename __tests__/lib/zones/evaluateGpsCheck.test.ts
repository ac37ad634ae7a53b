import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { getGpsCheckData } from '../../../src/data/zones/zoneQueries';
import { ZONES } from '../../../src/data/zones/zones';
import { locateOnCoast } from '../../../src/lib/coast/coastIndex';
import type { LocationAccess } from '../../../src/lib/geo/locationFix';
import { evaluateGpsCheck } from '../../../src/lib/zones/evaluateGpsCheck';
import { POSITIONS } from '../../support/positions';

const JULY_NOON = '2027-07-10T12:00+03:00';
const JULY_NIGHT = '2027-07-10T22:00+03:00';
const JANUARY_NOON = '2027-01-10T12:00+02:00';

interface CheckOptions {
  time?: string;
  accuracyM?: number | null;
  ageMs?: number;
  access?: LocationAccess;
}

function checkAt(
  position: { lat: number; lon: number },
  { time = JULY_NOON, accuracyM = 8, ageMs = 0, access = 'precise' }: CheckOptions = {},
) {
  const nowMs = Date.parse(time);
  const fix = { ...position, accuracyM, timeMs: nowMs - ageMs };
  return evaluateGpsCheck(getGpsCheckData(), { access, fix, nowMs });
}

describe('without a reliable position', () => {
  it.each(['undetermined', 'denied', 'services_off'] as const)(
    'ignores the fix when access is %s',
    (access) => {
      expect(checkAt(POSITIONS.openWater, { access })).toEqual({ state: 'no_access', access });
    },
  );

  it('waits for the first fix', () => {
    const input = { access: 'precise', fix: null, nowMs: 0 } as const;
    expect(evaluateGpsCheck(getGpsCheckData(), input)).toEqual({ state: 'no_fix' });
  });

  it.each([101, null, 0, -1, NaN])('is uncertain with an accuracy of %s', (accuracyM) => {
    expect(checkAt(POSITIONS.openWater, { accuracyM })).toEqual({
      state: 'uncertain',
      cause: 'poor_accuracy',
      opensAtMs: null,
    });
  });

  it.each([60_001, -60_001, NaN])('is uncertain with a fix aged %s ms', (ageMs) => {
    expect(checkAt(POSITIONS.openWater, { ageMs })).toMatchObject({ state: 'uncertain', cause: 'stale_fix' });
  });

  it('accepts a fix at exactly 100 m accuracy and 60 s age', () => {
    expect(checkAt(POSITIONS.openWater, { accuracyM: 100, ageMs: 60_000 }).state).toBe('legal');
  });

  it('is uncertain under approximate access, whatever accuracy is reported', () => {
    expect(checkAt(POSITIONS.openWater, { access: 'approximate' })).toMatchObject({
      cause: 'approximate_access',
    });
  });

  it('adds that legal hours are over', () => {
    expect(checkAt(POSITIONS.openWater, { accuracyM: 500, time: JULY_NIGHT })).toMatchObject({
      state: 'uncertain',
      opensAtMs: Date.parse('2027-07-11T05:45+03:00'),
    });
  });

  it('survives an inaccurate fix under the midnight sun', () => {
    expect(checkAt({ lat: 85, lon: 10 }, { accuracyM: 500 })).toMatchObject({
      state: 'uncertain',
      opensAtMs: null,
    });
  });
});

describe('far from the coast', () => {
  it.each([
    ['Beirut airport, a common spoofed fix', { lat: 33.82, lon: 35.49 }],
    ['23 km west of Akamas', { lat: 35.06, lon: 32.018 }],
    ['the North Pole', { lat: 90, lon: 0 }],
    ['a position that is not a number', { lat: NaN, lon: NaN }],
  ])('is outside Cyprus waters at %s', (_name, position) => {
    expect(checkAt(position)).toEqual({ state: 'outside_waters' });
  });

  it('still decides 21 km west of Akamas', () => {
    expect(checkAt({ lat: 35.06, lon: 32.045 }).state).toBe('legal');
  });

  it('is inland, with legal hours, more than 22 km from any sea', () => {
    expect(checkAt({ lat: 35.05, lon: 33.25 })).toEqual({
      state: 'inland',
      opensAtMs: Date.parse('2027-07-10T05:41+03:00'),
      closesAtMs: Date.parse('2027-07-10T20:03+03:00'),
    });
  });
});

describe('closed zones', () => {
  it('names the closed zone where a caution zone overlaps it', () => {
    expect(checkAt(POSITIONS.capeGrecoReserve)).toMatchObject({
      state: 'inside_zone',
      zone: { id: 'kavo-gkreko' },
    });
  });

  it('puts the zone before the legal hours', () => {
    expect(checkAt(POSITIONS.zenobiaWreck, { time: JULY_NIGHT }).state).toBe('inside_zone');
  });

  it.each([
    ['2027-05-31T12:00+03:00', 'legal'],
    ['2027-06-01T12:00+03:00', 'inside_zone'],
    ['2027-09-30T12:00+03:00', 'inside_zone'],
    ['2027-10-01T12:00+03:00', 'legal'],
  ])('follows the season of the turtle reserve on %s', (time, expectedState) => {
    expect(checkAt(POSITIONS.turtleReserve, { time }).state).toBe(expectedState);
  });

  it('counts a fix just landward of the coastline as inside', () => {
    expect(checkAt(POSITIONS.reserveWaterline)).toMatchObject({
      state: 'inside_zone',
      zone: { id: 'amathus' },
    });
  });

  it('is only near the zone farther up the shore', () => {
    expect(checkAt(POSITIONS.reserveShore)).toMatchObject({ state: 'near_zone', zone: { id: 'amathus' } });
  });

  it('gives the distance and direction within 300 m', () => {
    expect(checkAt(POSITIONS.nearZenobiaWreck)).toMatchObject({
      state: 'near_zone',
      zone: { id: 'zenobia' },
      distanceM: 180,
      direction: 'w',
    });
  });

  it('widens the warning to the uncertainty of the zone plus the accuracy of the fix', () => {
    const position550mSouthOfRange = { lat: 34.90505, lon: 33.85 };
    expect(checkAt(position550mSouthOfRange, { accuracyM: 10 }).state).toBe('legal');
    expect(checkAt(position550mSouthOfRange, { accuracyM: 80 }).state).toBe('near_zone');
  });

  it('is red inside and never green within 300 m of any closed outline', () => {
    const closedZones = ZONES.filter(({ restriction }) => restriction === 'closed');
    const offsetDeg = fc.integer({ min: -190, max: 190 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(
        fc.constantFrom(...closedZones),
        fc.nat(),
        offsetDeg,
        offsetDeg,
        (zone, index, north, east) => {
          const vertices = zone.polygon.coordinates.flat(2);
          const [lon, lat] = vertices[index % vertices.length];
          const isInside = booleanPointInPolygon([lon + east, lat + north], zone.polygon);
          const expectedStates = isInside ? ['inside_zone'] : ['inside_zone', 'near_zone'];
          expect(expectedStates).toContain(checkAt({ lat: lat + north, lon: lon + east }).state);
        },
      ),
      { seed: 3, numRuns: 2000 },
    );
  });
});

describe('within 1 km of the shore', () => {
  const ABOVE_TURTLE_RESERVE = { lat: 34.954, lon: 32.315 };

  it.each([
    ['Cape Greco', { lat: 34.966, lon: 34.071 }, { distanceM: 330, direction: 'se' }],
    ['Lara', ABOVE_TURTLE_RESERVE, { distanceM: 630, direction: 'nw' }],
    ['Alamanos', { lat: 34.709, lon: 33.231 }, { distanceM: 320, direction: 's' }],
  ])('gives the distance from the land above %s to its closed water', (_name, position, expectedPosition) => {
    expect(checkAt(position)).toMatchObject({ state: 'near_zone', ...expectedPosition });
  });

  it('is legal above a reserve that is out of season', () => {
    expect(checkAt(ABOVE_TURTLE_RESERVE, { time: JANUARY_NOON }).state).toBe('legal');
  });

  it('is legal only if the nearest water is', () => {
    const { coast } = getGpsCheckData();
    const offsetDeg = fc.integer({ min: -900, max: 900 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(fc.nat(coast.segments.length - 1), offsetDeg, offsetDeg, (segmentIndex, north, east) => {
        const { start } = coast.segments[segmentIndex];
        const position = { lat: start.lat + north, lon: start.lon + east };
        const { inlandM, shorePoint } = locateOnCoast(coast, position)!;
        fc.pre(inlandM > 0 && checkAt(position).state === 'legal');
        expect(checkAt(shorePoint).state).toBe('legal');
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});

describe('legal hours', () => {
  it('is legal until the closing minute', () => {
    expect(checkAt(POSITIONS.openWater, { time: '2027-07-10T20:03:59+03:00' })).toEqual({
      state: 'legal',
      closesAtMs: Date.parse('2027-07-10T20:04+03:00'),
    });
  });

  it("gives tomorrow's opening from the closing minute", () => {
    expect(checkAt(POSITIONS.openWater, { time: '2027-07-10T20:04+03:00' })).toEqual({
      state: 'outside_hours',
      opensAtMs: Date.parse('2027-07-11T05:45+03:00'),
      isAshore: false,
    });
  });

  it("gives today's opening before dawn", () => {
    expect(checkAt(POSITIONS.openWater, { time: '2027-07-11T04:00+03:00' })).toMatchObject({
      opensAtMs: Date.parse('2027-07-11T05:45+03:00'),
    });
  });

  it('marks a fix at home in the evening as ashore', () => {
    expect(checkAt(POSITIONS.nicosia, { time: JULY_NIGHT })).toMatchObject({
      state: 'outside_hours',
      isAshore: true,
    });
  });
});

describe('other warnings', () => {
  it('asks for a check in a caution zone', () => {
    expect(checkAt(POSITIONS.naturaSite)).toMatchObject({ state: 'caution_zone', zone: { id: 'nisia' } });
  });

  it.each([
    [400, 34.5964, 'caution_zone'],
    [600, 34.5946, 'legal'],
  ])('applies the 500 m uncertainty of a caution zone at %d m', (_distanceM, lat, expectedState) => {
    expect(checkAt({ lat, lon: 33.35 }).state).toBe(expectedState);
  });

  it.each([
    ['the north coast', POSITIONS.northCoast],
    ['Kokkina', { lat: 35.185, lon: 32.61 }],
    ['the coast east of Kato Pyrgos', { lat: 35.187, lon: 32.71 }],
    ['the coast north of Kapparis', { lat: 35.07, lon: 34.002 }],
  ])('has no zone data for %s', (_name, position) => {
    expect(checkAt(position)).toEqual({ state: 'no_zone_data' });
  });

  it('warns of a bathing beach in summer only', () => {
    expect(checkAt(POSITIONS.nearBathingBeach)).toEqual({
      state: 'near_beach',
      distanceM: 220,
      direction: 'n',
    });
    expect(checkAt(POSITIONS.nearBathingBeach, { time: JANUARY_NOON }).state).toBe('legal');
  });
});
