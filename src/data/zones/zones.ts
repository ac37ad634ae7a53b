import type { Position } from 'geojson';

import type { Zone } from '../../lib/zones/zone';
import { ZONE_DEFINITIONS } from './zoneDefinitions';
import generatedPolygons from './zonePolygons.generated.json';

const geometryByZoneId: Record<string, { bounds: Zone['bounds']; coordinates: Position[][][] }> =
  generatedPolygons;

export const ZONES: readonly Zone[] = ZONE_DEFINITIONS.map(({ corners, bufferM, ...attributes }) => {
  const { bounds, coordinates } = geometryByZoneId[attributes.id];
  return { ...attributes, bounds, polygon: { type: 'MultiPolygon', coordinates } };
});

export function findZone(zoneId: string): Zone | undefined {
  return ZONES.find(({ id }) => id === zoneId);
}
