import { SPOTS } from '../../../src/data/spots';
import { findNearestLocation, getSpotName } from '../../../src/lib/catches/catchLocation';

const NOW_MS = Date.parse('2027-07-10T06:00:00Z');
const FIX = { lat: 35.187, lon: 32.689, accuracyM: 8, timeMs: NOW_MS };

describe('findNearestLocation', () => {
  it('keeps an accurate fix as the position of a catch made now', () => {
    expect(findNearestLocation(SPOTS, FIX, NOW_MS, null)).toMatchObject({
      spotId: 'til-01',
      position: { lat: 35.187, lon: 32.689 },
    });
  });

  it.each([
    ['a catch made earlier today', FIX, Date.parse('2027-07-09T21:00:00Z')],
    ['an inaccurate fix', { ...FIX, accuracyM: 101 }, null],
  ])('gives a spot without a position for %s', (_, fix, caughtAtMs) => {
    expect(findNearestLocation(SPOTS, fix, NOW_MS, caughtAtMs)).toMatchObject({
      spotId: 'til-01',
      position: null,
    });
  });

  it('keeps a fix at the Larnaca reef, 11 km from a spot', () => {
    const position = { lat: 34.9664, lon: 33.6672 };
    expect(findNearestLocation(SPOTS, { ...FIX, ...position }, NOW_MS, null).position).toEqual(position);
  });

  it('chooses no spot for a catch of an earlier day', () => {
    expect(findNearestLocation(SPOTS, FIX, NOW_MS, Date.parse('2027-07-09T20:59:00Z')).spotId).toBeNull();
  });

  it.each([
    ['no fix', null],
    ['a fix older than ten minutes', { ...FIX, timeMs: NOW_MS - 600_001 }],
    ['a fix in Nicosia', { ...FIX, lat: 35.17, lon: 33.36 }],
  ])('chooses no spot for %s', (_, fix) => {
    expect(findNearestLocation(SPOTS, fix, NOW_MS, null)).toEqual({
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
