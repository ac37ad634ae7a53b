import { readFile } from 'node:fs/promises';

import { featureCollection, polygon } from '@turf/turf';
import type { FeatureCollection, Polygon } from 'geojson';
import { z } from 'zod';

const DEGREES_MESSAGE = 'Expected WGS 84 degrees';

const positionSchema = z.tuple(
  [
    z.number().min(-180, DEGREES_MESSAGE).max(180, DEGREES_MESSAGE),
    z.number().min(-90, DEGREES_MESSAGE).max(90, DEGREES_MESSAGE),
  ],
  z.number(),
);
const ringsSchema = z.array(z.array(positionSchema).min(4)).min(1);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
]);
const coastlineSchema = z.object({ features: z.array(z.object({ geometry: geometrySchema })).min(1) });

/** Reads a GeoJSON feature collection of land polygons. */
export async function readCoastline(filePath: string): Promise<FeatureCollection<Polygon>> {
  const result = coastlineSchema.safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(
      `Coastline must hold land polygons: file=${filePath}, path=${path.join('.')}: ${message}`,
    );
  }
  return featureCollection(
    result.data.features
      .flatMap(({ geometry }) =>
        geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
      )
      .map((rings) => polygon(rings)),
  );
}
