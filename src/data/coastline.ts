import type { MultiPolygon } from 'geojson';

import generatedCoordinates from './coastline.generated.json';

/** The main island first, then the islets. Rings run counterclockwise and have no holes. */
export const COASTLINE: MultiPolygon = { type: 'MultiPolygon', coordinates: generatedCoordinates };
