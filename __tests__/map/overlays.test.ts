import {
  createPropertyExpression,
  latest,
  type StylePropertySpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { GeoJsonProperties } from 'geojson';

import { SPOTS } from '../../src/data/spots';
import { findZone, ZONES } from '../../src/data/zones/zones';
import type { SpotPin } from '../../src/lib/map/spotPin';
import { buildPinData, buildPinLayers } from '../../src/map/overlays/pinOverlay';
import { buildPositionOverlay } from '../../src/map/overlays/positionOverlay';
import { buildWaveOverlay } from '../../src/map/overlays/waveOverlay';
import { buildZoneOverlay } from '../../src/map/overlays/zoneOverlay';
import { MAP_PALETTES } from '../../src/theme/mapPalettes';
import { buildPinFixture, JULY_MORNING_MS } from '../support/mapFixtures';

/** Evaluates a layer's property for a feature, as a map engine does. */
function evaluateProperty(layer: LayerSpecification, name: string, properties: GeoJsonProperties, zoom = 12) {
  const values: Record<string, unknown> = { ...layer.layout, ...layer.paint };
  const specifications: Record<string, unknown> = {
    ...latest.layout_symbol,
    ...latest.paint_fill,
    ...latest.paint_circle,
  };
  const expression = createPropertyExpression(
    values[name],
    name,
    specifications[name] as StylePropertySpecification,
  );
  if (expression.result === 'error') throw new Error(`Invalid expression: layerId=${layer.id}, name=${name}`);
  return expression.value.evaluate({ zoom }, { type: 'Point', properties: properties ?? {} });
}

function getPinProperties(pin: SpotPin, selectedSpotId?: string) {
  return buildPinData([pin], { selectedSpotId, formatWindSpeed: String }).features[0].properties;
}

describe('pins', () => {
  it.each<[string, SpotPin, string, string]>([
    ['a good hour', buildPinFixture(), 'good', '85'],
    ['a fair hour', buildPinFixture({ score: 69 }), 'fair', '69'],
    ['a score of zero', buildPinFixture({ score: 0 }), 'poor', '0'],
    ['a hazard in a good hour', buildPinFixture({ windGustKmh: 50 }), 'good-hazard', '85'],
    ['a missing score', buildPinFixture({ score: null }), 'unknown', '—'],
    ['unknown gusts', buildPinFixture({ windGustKmh: null }), 'unknown', '85'],
    ['an hour outside legal hours', buildPinFixture({}, { isLegalHour: false }), 'night', '85'],
    ['a spot in a closed zone', buildPinFixture({}, { zone: findZone('kavo-gkreko') }), 'closed', '85'],
  ])('shows %s', (_, pin, icon, score) => {
    expect(getPinProperties(pin)).toMatchObject({ icon, score });
  });

  it('ranks the selected spot first, then by score, then spots without one', () => {
    const ranks = [
      getPinProperties(buildPinFixture({ score: 5 }), SPOTS[0].id),
      ...[100, 0, null].map((score) => getPinProperties(buildPinFixture({ score }))),
    ].map((properties) => properties?.rank);
    expect(ranks).toEqual([0, 1, 101, 102]);
  });
});

describe.each(buildPinLayers(MAP_PALETTES.light, true).filter(({ id }) => id.startsWith('wind')))(
  '$id',
  (layer) => {
    it.each([
      [0, 180],
      [270, 90],
      [135, 315],
    ])('points a wind from %d° downwind, to %d°', (windDirDeg, expectedRotationDeg) => {
      const properties = getPinProperties(buildPinFixture({ windDirDeg }));
      expect(evaluateProperty(layer, 'icon-rotate', properties)).toBe(expectedRotationDeg);
    });

    it('puts an arrow that points east on its right side for a coast that faces south', () => {
      const pin = buildPinFixture({ windDirDeg: 270 }, { spot: { ...SPOTS[0], coastBearingDeg: 180 } });
      const [x, y] = evaluateProperty(layer, 'icon-offset', getPinProperties(pin));
      expect(x).toBeGreaterThan(0);
      expect(y).toBeCloseTo(0);
    });
  },
);

describe('wave band', () => {
  it.each([
    [0, 'rgba(253,244,255,1)'],
    [1, 'rgba(185,110,224,1)'],
    [4, 'rgba(82,10,117,1)'],
    [null, 'rgba(138,148,158,1)'],
  ])('colours a wave height of %s m %s', (waveHeightM, expectedColor) => {
    const [layer] = buildWaveOverlay([buildPinFixture({ waveHeightM })], true).layers;
    expect(String(evaluateProperty(layer, 'fill-color', { spotId: SPOTS[0].id }))).toBe(expectedColor);
  });
});

describe('zones', () => {
  function getOutline(zone = ZONES[0], timeMs = JULY_MORNING_MS) {
    const { data } = buildZoneOverlay([zone], { palette: MAP_PALETTES.light, timeMs, isVisible: true });
    return data.features[0].properties?.outline;
  }

  it('distinguishes firm, approximate and caution outlines', () => {
    expect(getOutline(findZone('kavo-gkreko'))).toBe('firm');
    expect(getOutline(findZone('port-latsi-harbour'))).toBe('approximate');
    expect(getOutline(ZONES.find(({ restriction }) => restriction === 'caution'))).toBe('caution');
  });

  it('draws a seasonal zone as closed only in its season', () => {
    const seasonalZone = ZONES.find(({ season }) => season);
    expect(getOutline(seasonalZone)).toBe('approximate');
    expect(getOutline(seasonalZone, Date.parse('2027-01-10T10:00:00Z'))).toBe('caution');
  });
});

describe('position', () => {
  it('draws the accuracy circle at its size on the ground', () => {
    const fix = { lat: 35, lon: 34, accuracyM: 625, timeMs: JULY_MORNING_MS };
    const [layer] = buildPositionOverlay(fix, '#000000').layers;
    expect(evaluateProperty(layer, 'circle-radius', null, 10)).toBeCloseTo(10, 1);
  });
});
