import { SPOTS } from '../../src/data/spots';
import { WAVE_BAND } from '../../src/data/waveBand';
import { findZone, ZONES } from '../../src/data/zones/zones';
import type { SpotPin } from '../../src/lib/map/spotPin';
import type { WindUnit } from '../../src/lib/settings/settings';
import { buildPinData, buildPinLayer } from '../../src/map/overlays/pinOverlay';
import { buildPositionOverlay } from '../../src/map/overlays/positionOverlay';
import { buildWaveOverlay } from '../../src/map/overlays/waveOverlay';
import { buildWindLayers } from '../../src/map/overlays/windLayers';
import { buildZoneOverlay } from '../../src/map/overlays/zoneOverlay';
import { MAP_PALETTES } from '../../src/theme/mapPalettes';
import { evaluateProperty, matchesFilter } from '../support/evaluateLayer';
import { buildPinFixture, JULY_MORNING_MS } from '../support/mapFixtures';

function getPinProperties(pin: SpotPin, windUnit: WindUnit = 'kmh') {
  return buildPinData([pin], windUnit).features[0].properties;
}

function findWindLayer(layerId: string, { spot }: SpotPin, windUnit: WindUnit = 'kmh') {
  const options = { spots: [spot], palette: MAP_PALETTES.light, windUnit, isVisible: true };
  return buildWindLayers('pins', options).find(({ id }) => id === layerId)!;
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
    ['a spot in a closed zone', buildPinFixture({}, { restriction: 'closed' }), 'closed', '85'],
    ['a coast without zone data', buildPinFixture({}, { restriction: 'unknown' }), 'unknown', '85'],
  ])('shows %s', (_, pin, icon, score) => {
    expect(String(evaluateProperty(buildPinLayer(), 'icon-image', getPinProperties(pin)))).toBe(icon);
    expect(String(evaluateProperty(buildPinLayer(), 'text-field', getPinProperties(pin)))).toBe(score);
  });

  it.each([
    [85, 'rgba(255,255,255,1)'],
    [69, 'rgba(16,42,67,1)'],
  ])('writes a score of %d in %s', (score, expectedColor) => {
    const properties = getPinProperties(buildPinFixture({ score }));
    expect(String(evaluateProperty(buildPinLayer(), 'text-color', properties))).toBe(expectedColor);
  });

  it('ranks the selected spot first, then by score, then spots without one', () => {
    const sortKeys = [
      buildPinFixture({ score: null }, { spot: SPOTS[1] }),
      ...[100, 0, null].map((score) => buildPinFixture({ score })),
    ].map((pin) => evaluateProperty(buildPinLayer(SPOTS[1].id), 'symbol-sort-key', getPinProperties(pin)));
    expect(sortKeys).toEqual([1, 900, 1000, 1001]);
  });
});

describe.each(['wind-overview', 'wind-detail'])('%s', (layerId) => {
  it.each([
    [0, 180],
    [270, 90],
    [135, 315],
  ])('points a wind from %d° downwind, to %d°', (windDirDeg, expectedRotationDeg) => {
    const pin = buildPinFixture({ windDirDeg });
    expect(evaluateProperty(findWindLayer(layerId, pin), 'icon-rotate', getPinProperties(pin))).toBe(
      expectedRotationDeg,
    );
  });

  it.each([
    [270, 180],
    [90, 0],
  ])('offsets a wind from %d° to its right on a coast that faces %d°', (windDirDeg, coastBearingDeg) => {
    const pin = buildPinFixture({ windDirDeg }, { spot: { ...SPOTS[0], coastBearingDeg } });
    const [x, y] = evaluateProperty(findWindLayer(layerId, pin), 'icon-offset', getPinProperties(pin));
    expect(x).toBeGreaterThan(0);
    expect(y).toBeCloseTo(0);
  });

  it.each([
    [{ windDirDeg: 180, windSpeedKmh: 0 }, true],
    [{ windDirDeg: null }, false],
    [{ windSpeedKmh: null }, false],
  ])('with %j, draws an arrow: %s', (hour, isDrawn) => {
    const pin = buildPinFixture(hour);
    expect(matchesFilter(findWindLayer(layerId, pin), getPinProperties(pin))).toBe(isDrawn);
  });
});

it.each<[WindUnit, string]>([
  ['kmh', '24\u00a0km/h'],
  ['knots', '13\u00a0kn'],
  ['beaufort', '4\u00a0Bft'],
])('labels a wind arrow in %s', (windUnit, expectedLabel) => {
  const pin = buildPinFixture({ windSpeedKmh: 23.6 });
  const layer = findWindLayer('wind-detail', pin, windUnit);
  expect(String(evaluateProperty(layer, 'text-field', getPinProperties(pin, windUnit)))).toBe(expectedLabel);
});

describe('wave band', () => {
  it.each([
    [0, 'rgba(253,244,255,1)'],
    [1, 'rgba(185,110,224,1)'],
    [4, 'rgba(82,10,117,1)'],
    [null, 'rgba(138,148,158,1)'],
  ])('colours a wave height of %s m %s', (waveHeightM, expectedColor) => {
    const { data, layers } = buildWaveOverlay([buildPinFixture({ waveHeightM }, { spot: SPOTS[7] })], true);
    const { geometry } = WAVE_BAND.features.find(({ properties }) => properties.spotId === SPOTS[7].id)!;
    const { properties } = data.features.find((cell) => cell.geometry === geometry)!;
    const colors = layers
      .filter((layer) => matchesFilter(layer, properties))
      .map((layer) => String(evaluateProperty(layer, 'fill-color', properties)));
    expect(colors).toEqual([expectedColor]);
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
