import type { Position } from 'geojson';

import type { Zone } from '../../lib/zones/zone';
import { ZONE_DEFINITIONS } from './zoneDefinitions';
import generatedPolygons from './zonePolygons.generated.json';

const coordinatesByZoneId: Record<string, Position[][][]> = generatedPolygons;

export const ZONES: readonly Zone[] = ZONE_DEFINITIONS.map(({ corners, bufferM, ...attributes }) => ({
  ...attributes,
  polygon: { type: 'MultiPolygon', coordinates: coordinatesByZoneId[attributes.id] },
}));

export function findZone(zoneId: string): Zone | undefined {
  return ZONES.find(({ id }) => id === zoneId);
}
