import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { GLYPH_ASSETS, PACK_ASSET } from '../../data/mapFiles';
import { GLYPH_RANGES, MAP_FONTS } from '../../lib/map/glyphs';
import type { MapAssets } from '../MapAssets';

/** MapLibre Native can abort the process on a corrupt archive, so it is given verified files only. */
async function loadVerifiedFile(assetId: number): Promise<File> {
  const [{ name, localUri, hash }] = await Asset.loadAsync(assetId);
  const file = localUri === null ? null : new File(localUri);
  if (!file?.exists || file.md5 !== hash) {
    throw new Error(`Map asset is missing or corrupt: name=${name}, localUri=${localUri}`);
  }
  return file;
}

async function preparePackUrl(): Promise<string> {
  // Android's reader of `asset://` URLs ignores byte ranges, so the pack must be a `file://` URL.
  return `pmtiles://${(await loadVerifiedFile(PACK_ASSET)).uri}`;
}

/** Bundled assets lose their names on Android, and the glyph URL template needs them. */
async function prepareGlyphsUrl(): Promise<string> {
  const glyphsDirectory = new Directory(Paths.cache, 'map-glyphs');
  for (const font of MAP_FONTS) {
    const fontDirectory = new Directory(glyphsDirectory, font);
    fontDirectory.create({ intermediates: true, idempotent: true });
    await Promise.all(
      GLYPH_RANGES.map(async (range) => {
        const file = await loadVerifiedFile(GLYPH_ASSETS[font][range]);
        await file.copy(new File(fontDirectory, `${range}.pbf`), { overwrite: true });
      }),
    );
  }
  return `${glyphsDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}

export function createDeviceMapAssets(): MapAssets {
  return {
    async prepareUrls() {
      const [packUrl, glyphsUrl] = await Promise.all([
        preparePackUrl().catch(() => null),
        prepareGlyphsUrl().catch(() => null),
      ]);
      return { packUrl, glyphsUrl };
    },
  };
}
