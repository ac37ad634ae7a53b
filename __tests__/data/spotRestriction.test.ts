import { SPOTS } from '../../src/data/spots';
import { getSpotRestriction } from '../../src/data/zones/zoneQueries';
import { isRecommendable } from '../../src/lib/spots/spotRestriction';
import { POSITIONS } from '../support/positions';

const JULY_MS = Date.parse('2027-07-10T09:00:00Z');

describe('getSpotRestriction', () => {
  it.each([
    ['none', POSITIONS.openWater],
    ['caution', POSITIONS.naturaSite],
    ['closed', POSITIONS.zenobiaWreck],
    ['near_closed', { lat: 34.955, lon: 33.889 }],
    ['unknown', POSITIONS.northCoast],
  ])('is %s for an own spot at %j', (expectedRestriction, position) => {
    expect(getSpotRestriction({ ...position, isOwn: true }, JULY_MS)).toBe(expectedRestriction);
  });

  it('ignores a zone that is out of season', () => {
    expect(
      getSpotRestriction({ ...POSITIONS.turtleReserve, isOwn: true }, Date.parse('2027-01-10T09:00:00Z')),
    ).toBe('none');
  });

  it('allows every bundled spot to be recommended', () => {
    expect(SPOTS.filter((spot) => !isRecommendable(getSpotRestriction(spot, JULY_MS)))).toEqual([]);
  });
});
