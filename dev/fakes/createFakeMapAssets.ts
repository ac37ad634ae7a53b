import type { MapAssets, MapAssetUrls } from '../../src/services/MapAssets';

export interface FakeMapAssets extends MapAssets {
  /** Set a member to `null` to simulate a missing or corrupt file. */
  urls: MapAssetUrls;
}

export function createFakeMapAssets(): FakeMapAssets {
  const mapAssets: FakeMapAssets = {
    urls: {
      packUrl: 'pmtiles://file:///cyprus.pmtiles',
      glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
    },
    prepareUrls: async () => mapAssets.urls,
  };
  return mapAssets;
}
