import { SPOTS } from '../../../src/data/spots';
import { findNearestLocation, getSpotName } from '../../../src/lib/catches/catchLocation';

const NOW_MS = Date.parse('2027-07-10T06:00:00Z');
const FIX = { lat: 35.187, lon: 32.689, accuracyM: 8, timeMs: NOW_MS };

describe('findNearestLocation', () => {
  it('keeps an accurate fix as the position of a catch made now', () => {
    expect(findNearestLocation(SPOTS, FIX, NOW_MS, true)).toMatchObject({
      spotId: 'til-01',
      position: { lat: 35.187, lon: 32.689 },
    });
  });

  it.each([
    ['a backdated catch', FIX, false],
    ['an inaccurate fix', { ...FIX, accuracyM: 101 }, true],
  ])("uses the spot's position for %s", (_, fix, isCaughtNow) => {
    expect(findNearestLocation(SPOTS, fix, NOW_MS, isCaughtNow).position).toEqual({
      lat: 35.18648,
      lon: 32.68999,
    });
  });

  it.each([
    ['no fix', null],
    ['a fix older than ten minutes', { ...FIX, timeMs: NOW_MS - 600_001 }],
    ['a fix in Nicosia', { ...FIX, lat: 35.17, lon: 33.36 }],
  ])('chooses no spot for %s', (_, fix) => {
    expect(findNearestLocation(SPOTS, fix, NOW_MS, true)).toEqual({
      spotId: null,
      spotName: null,
      position: null,
    });
  });
});

it("prefers a spot's current name to the stored copy", () => {
  const location = { spotId: 'til-01', spotName: { en: 'Old name', el: 'Old name' }, position: null };
  expect(getSpotName(location, SPOTS, 'en')).toBe('Kato Pyrgos');
});
