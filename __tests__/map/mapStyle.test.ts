import { validateStyleMin, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { createFakeMapAssets } from '../../dev/fakes/createFakeMapAssets';
import { PLACES } from '../../src/data/places';
import { SPOTS } from '../../src/data/spots';
import { ZONES } from '../../src/data/zones/zones';
import { createLocalizer } from '../../src/i18n/localizer';
import { MAP_FONTS, removeUnbundledCharacters } from '../../src/lib/map/glyphs';
import { DEFAULT_SETTINGS } from '../../src/lib/settings/settings';
import { buildMapStyle } from '../../src/map/buildMapStyle';
import type { MapOverlay } from '../../src/map/MapCanvasProps';
import { buildPinData, buildPinLayer } from '../../src/map/overlays/pinOverlay';
import { buildPositionOverlay } from '../../src/map/overlays/positionOverlay';
import { removeText } from '../../src/map/overlays/removeText';
import { buildSelectionOverlay } from '../../src/map/overlays/selectionOverlay';
import { buildSpotNameOverlay } from '../../src/map/overlays/spotNameOverlay';
import { buildWaveOverlay } from '../../src/map/overlays/waveOverlay';
import { buildWindLayers } from '../../src/map/overlays/windLayers';
import { buildZoneOverlay } from '../../src/map/overlays/zoneOverlay';
import type { MapAssetUrls } from '../../src/services/MapAssets';
import { MAP_PALETTES } from '../../src/theme/mapPalettes';
import { evaluateProperty } from '../support/evaluateLayer';
import { buildPinFixture, JULY_MORNING_MS } from '../support/mapFixtures';
import { openPack, readTileText } from '../support/readPack';

const localizer = createLocalizer(DEFAULT_SETTINGS, 'el');
const { urls: WORKING_URLS } = createFakeMapAssets();
const PINS = [buildPinFixture(), buildPinFixture({ score: null }, { spot: SPOTS[1] })];
const PIN_DATA = buildPinData(PINS, 'kmh');

function buildPinLayers(palette = MAP_PALETTES.light) {
  const windLayers = buildWindLayers('pins', { spots: SPOTS, palette, windUnit: 'kmh', isVisible: true });
  return [...windLayers, buildPinLayer()];
}

/** The style and every overlay as one document. */
function buildCompleteStyle(urls: MapAssetUrls = WORKING_URLS, palette = MAP_PALETTES.light) {
  const style = buildMapStyle(urls, palette, localizer);
  const overlays: MapOverlay[] = [
    buildWaveOverlay(PINS, true),
    buildZoneOverlay(ZONES, { palette, timeMs: JULY_MORNING_MS, isVisible: true }),
    buildSpotNameOverlay(SPOTS, palette, 'el'),
    buildPositionOverlay({ lat: 35, lon: 34, accuracyM: 10, timeMs: JULY_MORNING_MS }, palette.position),
    buildSelectionOverlay(null, SPOTS, palette),
    { id: 'pins', data: PIN_DATA, layers: buildPinLayers(palette) },
  ];
  for (const { id, data, layers } of style.glyphs ? overlays : overlays.map(removeText)) {
    style.sources[id] = { type: 'geojson', data };
    style.layers.push(...layers);
  }
  return style;
}

describe.each<[string, MapAssetUrls]>([
  ['with all files', WORKING_URLS],
  ['without the pack', { ...WORKING_URLS, packUrl: null }],
  ['without glyphs', { ...WORKING_URLS, glyphsUrl: null }],
  ['without any file', { packUrl: null, glyphsUrl: null }],
])('the style %s', (_, urls) => {
  it.each(Object.entries(MAP_PALETTES))('is valid in the %s theme', (_name, palette) => {
    expect(validateStyleMin(buildCompleteStyle(urls, palette) as StyleSpecification)).toEqual([]);
  });

  it('has no remote URL', () => {
    const schemes = JSON.stringify(buildCompleteStyle(urls)).match(/[a-z]+:\/\//g) ?? [];
    expect(schemes.filter((scheme) => scheme !== 'file://' && scheme !== 'pmtiles://')).toEqual([]);
  });

  it('has the land layer that sea overlays are inserted below', () => {
    expect(buildCompleteStyle(urls).layers.map(({ id }) => id)).toContain('land');
  });
});

it('sets no icon-padding: the Android bridge throws on the plain number that the style format allows', () => {
  expect(buildCompleteStyle().layers.flatMap(({ layout = {} }) => Object.keys(layout))).not.toContain(
    'icon-padding',
  );
});

describe('the style and the bundled files', () => {
  it('reads only source layers that the pack holds', async () => {
    const { layers } = buildCompleteStyle();
    const sourceLayers = new Set(
      layers.flatMap((layer) => ('source-layer' in layer && layer['source-layer']) || []),
    );
    const tileText = await readTileText(openPack(), { lat: 35, lon: 33 }, 6);
    expect(sourceLayers.size).toBe(4);
    expect([...sourceLayers].filter((name) => !tileText.includes(name))).toEqual([]);
  });

  it('sets one bundled font on every text layer', () => {
    const fontStacks = buildCompleteStyle().layers.flatMap((layer) =>
      layer.type === 'symbol' && layer.layout?.['text-field']
        ? [JSON.stringify(layer.layout['text-font'])]
        : [],
    );
    expect(new Set(fontStacks)).toEqual(new Set(MAP_FONTS.map((font) => `["literal",["${font}"]]`)));
  });

  it('bundles the glyph range of every label', () => {
    const textLayers = buildPinLayers().filter(({ layout }) => layout?.['text-field']);
    const labels: string[] = [
      ...[...PLACES, ...SPOTS].flatMap(({ name }) => [name.en, name.el]),
      ...PIN_DATA.features.flatMap(({ properties }) =>
        textLayers.map((layer) => String(evaluateProperty(layer, 'text-field', properties))),
      ),
      localizer.formatDepth(200),
    ];
    expect(labels.map(removeUnbundledCharacters)).toEqual(labels);
  });

  it("drops characters without glyphs from the name of a user's spot", () => {
    const name = 'Ξέρα – Şile 🐙 риф';
    const { data } = buildSpotNameOverlay(
      [{ ...SPOTS[0], name: { en: name, el: name } }],
      MAP_PALETTES.light,
      'en',
    );
    expect(data.features[0].properties?.name).toBe('Ξέρα – Şile');
  });
});
