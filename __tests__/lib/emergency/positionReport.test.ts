import { buildPositionReport } from '../../../src/lib/emergency/positionReport';
import type { Place } from '../../../src/lib/places/place';

const TOWN: Place = { kind: 'town', name: { en: 'Town', el: 'Πόλη' }, lat: 35, lon: 33, rank: 1 };
const BAY: Place = { ...TOWN, kind: 'bay', lat: 34.99 };
const FIX = { lat: 34.99, lon: 33, accuracyM: 5, timeMs: 0 };

describe('buildPositionReport', () => {
  it('locates the fix from the nearest town and ignores a bay label', () => {
    expect(buildPositionReport([BAY, TOWN], 'precise', FIX, 0)).toMatchObject({
      landmark: { place: TOWN, distanceM: expect.closeTo(1112, 0), direction: 's' },
      caveat: null,
    });
  });

  it('names no landmark for a fix more than 50 km from every place', () => {
    expect(buildPositionReport([TOWN], 'precise', { ...FIX, lat: 34.5 }, 0)).toMatchObject({
      landmark: null,
      caveat: 'outside_cyprus',
    });
  });
});
