import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { Compression, TileType } from 'pmtiles';

import { PLACES } from '../../src/data/places';
import { SPOTS } from '../../src/data/spots';
import { WAVE_BAND } from '../../src/data/waveBand';
import { GLYPH_RANGES, MAP_FONTS } from '../../src/lib/map/glyphs';
import { openPack, PACK_PATH, PROJECT_DIRECTORY, readTileText } from '../support/readPack';

describe('the committed map files', () => {
  const pack = openPack();

  it('keeps the pack under 5 MB', () => {
    expect(statSync(path.join(PROJECT_DIRECTORY, PACK_PATH)).size).toBeLessThan(5_000_000);
  });

  it('has a pack header that MapLibre Native accepts', async () => {
    expect(await pack.getHeader()).toMatchObject({
      specVersion: 3,
      internalCompression: Compression.Gzip,
      tileCompression: Compression.Gzip,
      tileType: TileType.Mvt,
      minZoom: 5,
      maxZoom: 13,
    });
  });

  it('has no boundary layer, and no tile URL that would override the local file', async () => {
    expect(await pack.getMetadata()).toEqual({
      attribution: expect.stringContaining('OpenStreetMap'),
      vector_layers: ['depth_areas', 'depth_contours', 'land', 'places'].map((id) => ({ id, fields: {} })),
    });
  });

  it('holds both names of every place', async () => {
    for (const place of PLACES) {
      const tileText = await readTileText(pack, place, 13);
      expect(Object.values(place.name).filter((name) => !tileText.includes(name))).toEqual([]);
    }
  });

  it('holds depth contours at every spot', async () => {
    for (const spot of SPOTS) expect(await readTileText(pack, spot, 11)).toContain('depth_contours');
  });

  it('has a glyph file for every font and range', () => {
    for (const font of MAP_FONTS) {
      for (const range of GLYPH_RANGES) {
        const glyphs = readFileSync(path.join(PROJECT_DIRECTORY, `assets/map/glyphs/${font}/${range}.pbf`));
        expect(glyphs.includes(range)).toBe(true);
      }
    }
  });

  it('has one wave cell for every spot', () => {
    expect(WAVE_BAND.features.map(({ properties }) => properties.spotId)).toEqual(SPOTS.map(({ id }) => id));
  });
});
