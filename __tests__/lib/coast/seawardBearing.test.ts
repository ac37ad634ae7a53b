import { SPOTS } from '../../../src/data/spots';
import { getCoastIndex } from '../../../src/data/zones/zoneQueries';
import { locateOnCoast } from '../../../src/lib/coast/coastIndex';
import { computeSeawardBearingDeg } from '../../../src/lib/coast/seawardBearing';
import { getAngleBetweenDeg } from '../../../src/lib/geo/compass';

describe('computeSeawardBearingDeg', () => {
  it.each(SPOTS)('is within 25 degrees of the bundled bearing at $id', (spot) => {
    const bearingDeg = computeSeawardBearingDeg(getCoastIndex(), locateOnCoast(getCoastIndex(), spot)!);
    expect(getAngleBetweenDeg(bearingDeg, spot.coastBearingDeg)).toBeLessThanOrEqual(25);
  });
});
