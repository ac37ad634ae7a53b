import { SHELF_PROFILES } from '../../../src/data/shelfProfiles';
import { SPOTS } from '../../../src/data/spots';
import { getCoastIndex } from '../../../src/data/zones/zoneQueries';
import { mergeOwnSpots, ownSpotSchema, toSpot } from '../../../src/lib/spots/ownSpot';
import { resolveOwnSpotPosition } from '../../../src/lib/spots/ownSpotPosition';
import { buildOwnSpotFixture } from '../../support/buildOwnSpotFixture';

describe('resolveOwnSpotPosition', () => {
  it.each([
    ['at sea', '34.65127, 32.67389'],
    ['on the shore', '34.7113, 33.143'],
    ['in a closed zone', '34.8972, 33.6575'],
  ])('accepts a position %s', (_name, text) => {
    expect(resolveOwnSpotPosition(getCoastIndex(), text).error).toBeUndefined();
  });

  it.each([
    ['34.7128, 33.143', 'inland'],
    ['36.5, 30.5', 'outside_waters'],
    ['32.67389, 34.65127', 'swapped_axes'],
    ['34.65127', 'incomplete'],
  ])('refuses %s as %s', (text, expectedError) => {
    expect(resolveOwnSpotPosition(getCoastIndex(), text)).toEqual({ error: expectedError });
  });
});

describe('ownSpotSchema', () => {
  it('refuses a restored spot far from Cyprus', () => {
    expect(ownSpotSchema.safeParse(buildOwnSpotFixture({ lat: 85 })).success).toBe(false);
  });
});

describe('toSpot', () => {
  it('derives the region, exposure and depth', () => {
    const ownSpot = buildOwnSpotFixture({ lat: 35.1866, lon: 32.69, coastBearingDeg: 350 });
    expect(toSpot(ownSpot, SPOTS, SHELF_PROFILES)).toMatchObject({
      name: { en: 'Grouper ledge', el: 'Grouper ledge' },
      region: 'tillyria',
      exposure: 'north',
      depthMaxM: 13,
      isOwn: true,
    });
  });
});

describe('mergeOwnSpots', () => {
  const current = buildOwnSpotFixture();

  it('takes the newer edit', () => {
    const renamed = { ...current, name: 'Dentex point', updatedAtMs: 2000 };
    expect(mergeOwnSpots([current], [renamed])).toEqual({
      ownSpots: [renamed],
      changedCount: 1,
      overflowCount: 0,
    });
  });

  it('ignores an older edit', () => {
    const outdated = { ...current, name: 'Dentex point', updatedAtMs: 500 };
    expect(mergeOwnSpots([current], [outdated])).toEqual({
      ownSpots: [current],
      changedCount: 0,
      overflowCount: 0,
    });
  });

  it('keeps every current spot and counts those beyond 50', () => {
    const incoming = Array.from({ length: 52 }, (_, index) =>
      buildOwnSpotFixture({ id: `restored-${index}` }),
    );
    const merge = mergeOwnSpots([current], incoming);
    expect(merge).toMatchObject({ changedCount: 49, overflowCount: 3 });
    expect(merge.ownSpots).toEqual([current, ...incoming.slice(0, 49)]);
  });
});
