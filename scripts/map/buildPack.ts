import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { bbox, featureCollection, point } from '@turf/turf';
import type { FeatureCollection, Polygon } from 'geojson';
import GeoJSONVT from 'geojson-vt';

import { PLACES } from '../../src/data/places';
import { PACK_LAYERS, PACK_MAX_ZOOM, PACK_MIN_ZOOM } from '../../src/lib/map/packSchema';
import { buildDepthFeatures } from './buildDepthFeatures';
import type { DepthGrid } from './depthGrid';
import { encodePmtiles, type Tile } from './encodePmtiles';

const ATTRIBUTION = '© OpenStreetMap contributors, EMODnet Bathymetry, GeoNames';

/** Encodes the tile at `zoom`, `x`, `y` and all of its descendants that hold features. */
function cutTiles(
  indexes: [layerName: string, index: GeoJSONVT][],
  zoom: number,
  x: number,
  y: number,
): Tile[] {
  const layers = indexes.flatMap(([layerName, index]) => {
    const layer = index.getTile(zoom, x, y);
    return layer?.features.length ? [[layerName, layer] as const] : [];
  });
  if (layers.length === 0) return [];
  const tile = { zoom, x, y, data: fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 }) };
  if (zoom === PACK_MAX_ZOOM) return [tile];
  const descendants = [0, 1, 2, 3].flatMap((quadrant) =>
    cutTiles(indexes, zoom + 1, 2 * x + (quadrant % 2), 2 * y + Math.floor(quadrant / 2)),
  );
  return zoom < PACK_MIN_ZOOM ? descendants : [tile, ...descendants];
}

export function buildPack(coastline: FeatureCollection<Polygon>, depthGrid: DepthGrid): Buffer {
  const { areas, contourLines } = buildDepthFeatures(depthGrid);
  const places = PLACES.map(({ lat, lon, kind, rank, name }) => point([lon, lat], { kind, rank, ...name }));
  const layers: Record<string, FeatureCollection> = {
    [PACK_LAYERS.depthAreas]: areas,
    [PACK_LAYERS.depthContours]: contourLines,
    [PACK_LAYERS.land]: coastline,
    [PACK_LAYERS.places]: featureCollection(places),
  };
  const indexes = Object.entries(layers).map(([layerName, features]): [string, GeoJSONVT] => [
    layerName,
    new GeoJSONVT(features, { maxZoom: PACK_MAX_ZOOM, tolerance: 1 }),
  ]);
  return encodePmtiles({
    tiles: cutTiles(indexes, 0, 0, 0),
    bounds: bbox(areas),
    minZoom: PACK_MIN_ZOOM,
    maxZoom: PACK_MAX_ZOOM,
    metadata: {
      attribution: ATTRIBUTION,
      vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })),
    },
  });
}
