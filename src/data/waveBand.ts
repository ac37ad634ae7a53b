import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';

import generatedCells from './waveBand.generated.json';

/** The coastal waters, split into one cell for each bundled spot. */
export const WAVE_BAND = generatedCells as FeatureCollection<Polygon | MultiPolygon, { spotId: string }>;
