import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  area,
  bbox,
  buffer,
  difference,
  featureCollection,
  flatten,
  point,
  polygon,
  rewind,
  truncate,
} from '@turf/turf';
import type { Feature, FeatureCollection, Polygon, Position } from 'geojson';

import { ZONE_DEFINITIONS } from '../../src/data/zones/zoneDefinitions';
import type { Zone, ZoneDefinition } from '../../src/lib/zones/zone';

const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../../src/data');
/** Five decimal places are about one metre. */
const COORDINATE_PRECISION = { precision: 5 };
const BUFFER_STEPS_PER_QUADRANT = 12;

/** The land polygons, largest first, counterclockwise and without holes. */
function normalizeLand(coastline: FeatureCollection<Polygon>): Feature<Polygon>[] {
  return coastline.features
    .map(({ geometry }) => truncate(polygon([geometry.coordinates[0]]), COORDINATE_PRECISION))
    .map((land) => rewind(land) as Feature<Polygon>)
    .sort((first, second) => area(second) - area(first));
}

function cutZoneToSea(
  { id, corners, bufferM }: ZoneDefinition,
  mainIsland: Feature<Polygon>,
): { bounds: Zone['bounds']; coordinates: Position[][][] } {
  const positions = corners.map(([lat, lon]) => [lon, lat]);
  const shape = positions.length === 1 ? point(positions[0]) : polygon([[...positions, positions[0]]]);
  const outline = buffer(shape, bufferM, { units: 'meters', steps: BUFFER_STEPS_PER_QUADRANT });
  // Islets are not subtracted: their outlines are coarse, and the water around them must stay in the zone.
  const seaArea = outline && difference(featureCollection([outline, mainIsland]));
  if (!seaArea) throw new Error(`Zone has no sea area: id=${id}, bufferM=${bufferM}`);
  const parts = flatten(truncate(seaArea, COORDINATE_PRECISION));
  const [west, south, east, north] = bbox(parts);
  return {
    bounds: [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ],
    coordinates: parts.features.map(({ geometry }) => geometry.coordinates),
  };
}

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, `${JSON.stringify(value)}\n`);
}

/** Writes the bundled coastline and the zone polygons that are cut to it. */
export async function buildCoastData(
  coastline: FeatureCollection<Polygon>,
  outputDirectory = DEFAULT_OUTPUT_DIRECTORY,
): Promise<void> {
  const land = normalizeLand(coastline);
  const geometryByZoneId = Object.fromEntries(
    ZONE_DEFINITIONS.map((definition) => [definition.id, cutZoneToSea(definition, land[0])]),
  );
  await writeJson(
    path.join(outputDirectory, 'coastline.generated.json'),
    land.map(({ geometry }) => geometry.coordinates),
  );
  await writeJson(path.join(outputDirectory, 'zones/zonePolygons.generated.json'), geometryByZoneId);
}
