import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { GLYPH_ASSETS, PACK_ASSET } from '../../../src/data/mapFiles';
import type { GlyphRange, MapFont } from '../../../src/lib/map/glyphs';
import type { MapAssets } from '../../../src/services/MapAssets';

const PACK_NAME = 'cyprus';

export async function fetchAsset(assetId: number): Promise<Blob> {
  const { uri } = Asset.fromModule(assetId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Asset request failed: uri=${uri}, status=${response.status}`);
  return response.blob();
}

/** Reads the whole pack, so the server needs no support for range requests. */
async function preparePackUrl(): Promise<string> {
  const archive = new PMTiles(new FileSource(new File([await fetchAsset(PACK_ASSET)], PACK_NAME)));
  await archive.getHeader();
  const protocol = new Protocol();
  protocol.add(archive);
  addProtocol('pmtiles', protocol.tile);
  return `pmtiles://${PACK_NAME}`;
}

/** Exported assets have hashed names, so a protocol maps the template to them. */
function prepareGlyphsUrl(): string {
  addProtocol('glyphs', async ({ url }) => {
    const [font, range] = url.split('/').slice(-2) as [MapFont, GlyphRange];
    const glyphs = await fetchAsset(GLYPH_ASSETS[font][range]);
    return { data: await glyphs.arrayBuffer() };
  });
  return 'glyphs://{fontstack}/{range}';
}

export function createBrowserMapAssets(): MapAssets {
  return {
    prepareUrls: async () => ({
      packUrl: await preparePackUrl().catch(() => null),
      glyphsUrl: prepareGlyphsUrl(),
    }),
  };
}
