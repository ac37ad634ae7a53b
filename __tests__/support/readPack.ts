import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { PMTiles } from 'pmtiles';

import type { Coordinates } from '../../src/lib/geo/coordinates';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const PACK_PATH = 'assets/map/cyprus.pmtiles';

export function openPack(rootDirectory = PROJECT_DIRECTORY) {
  const { buffer } = new Uint8Array(readFileSync(path.join(rootDirectory, PACK_PATH)));
  return new PMTiles(
    {
      getKey: () => rootDirectory,
      getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
    },
    undefined,
    async (compressed) => new Uint8Array(gunzipSync(new Uint8Array(compressed))).buffer,
  );
}

/** A vector tile stores layer names and text properties as UTF-8, so they can be found in the result. */
export async function readTileText(pack: PMTiles, { lat, lon }: Coordinates, zoom: number) {
  const x = Math.floor((0.5 + lon / 360) * 2 ** zoom);
  const y = Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** zoom);
  const tile = await pack.getZxy(zoom, x, y);
  return tile ? Buffer.from(tile.data).toString() : '';
}
