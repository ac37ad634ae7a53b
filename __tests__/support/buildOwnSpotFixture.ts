import type { OwnSpot } from '../../src/lib/spots/ownSpot';

export function buildOwnSpotFixture(overrides: Partial<OwnSpot> = {}): OwnSpot {
  return {
    id: 'own-1',
    name: 'Grouper ledge',
    lat: 34.65127,
    lon: 32.67389,
    coastBearingDeg: 200,
    updatedAtMs: 1000,
    ...overrides,
  };
}
