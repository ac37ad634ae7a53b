import { SPOTS } from '../../src/data/spots';
import { findSpotZone, getZoneIndex, hasZoneData } from '../../src/data/zones/zoneQueries';
import { ZONES } from '../../src/data/zones/zones';
import { findContainingZones, findZonesWithin } from '../../src/lib/zones/zoneIndex';
import { POSITIONS } from '../support/positions';

const JULY_MS = Date.parse('2027-07-10T12:00+03:00');
const JANUARY_MS = Date.parse('2027-01-10T12:00+02:00');

describe('ZONES', () => {
  it('has 79 distinct ids', () => {
    expect(new Set(ZONES.map(({ id }) => id)).size).toBe(79);
  });

  it('has a Greek name and rule for every zone', () => {
    const untranslated = ZONES.filter(
      ({ name, ruleText }) => !/[α-ω]/.test(name.el) || !/[α-ω]/.test(ruleText.el),
    );
    expect(untranslated).toEqual([]);
  });

  it('has no closed zone within 300 m of a bundled spot', () => {
    const nearbyZones = SPOTS.flatMap((spot) => findZonesWithin(getZoneIndex(), spot, 300));
    expect(nearbyZones.filter(({ zone }) => zone.restriction === 'closed')).toEqual([]);
  });

  it('lists overlapping zones with the closed one first', () => {
    const zones = findContainingZones(getZoneIndex(), POSITIONS.zenobiaWreck);
    expect(zones.map(({ id }) => id)).toEqual(['zenobia', 'charted-larnaca-marina']);
  });
});

describe('hasZoneData', () => {
  it('covers the position of every bundled spot', () => {
    expect(SPOTS.filter((spot) => !hasZoneData({ ...spot, isOwn: true }))).toEqual([]);
  });

  it('does not cover an own spot on the north coast', () => {
    expect(hasZoneData({ ...POSITIONS.northCoast, isOwn: true })).toBe(false);
  });
});

describe('findSpotZone', () => {
  it('finds nine bundled spots in a caution zone', () => {
    expect(SPOTS.filter((spot) => findSpotZone(spot, JULY_MS)?.restriction === 'caution')).toHaveLength(9);
  });

  it('follows the season for a spot that it has seen before', () => {
    expect(findSpotZone(POSITIONS.turtleReserve, JULY_MS)?.id).toBe('lara-toxeftra');
    expect(findSpotZone(POSITIONS.turtleReserve, JANUARY_MS)).toBeUndefined();
  });

  it('judges an own spot on the shore by the nearest water', () => {
    expect(findSpotZone({ ...POSITIONS.reserveShore, isOwn: true }, JULY_MS)?.id).toBe('amathus');
  });
});
