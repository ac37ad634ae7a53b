import { SPOTS } from '../../src/data/spots';
import { getAngleBetweenDeg } from '../../src/lib/geo/compass';
import { REGIONS } from '../../src/lib/spots/spot';

describe('SPOTS', () => {
  it('has 45 spots with distinct ids', () => {
    expect(SPOTS).toHaveLength(45);
    expect(new Set(SPOTS.map(({ id }) => id)).size).toBe(45);
  });

  it('covers every region', () => {
    expect(new Set(SPOTS.map(({ region }) => region))).toEqual(new Set(REGIONS));
  });

  it('writes every Greek name and note in Greek', () => {
    const greekTexts = SPOTS.flatMap(({ name, note }) => (note ? [name.el, note.el] : [name.el]));
    expect(greekTexts.filter((text) => !/^\p{Script=Greek}/u.test(text))).toEqual([]);
  });

  it('has an exposure that agrees with each coast bearing', () => {
    const bearingsDeg = { north: 0, east: 90, south: 180, west: 270 };
    const mismatches = SPOTS.filter(
      (spot) => getAngleBetweenDeg(spot.coastBearingDeg, bearingsDeg[spot.exposure]) > 45,
    );
    expect(mismatches).toEqual([]);
  });
});
