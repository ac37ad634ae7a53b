import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import { featureCollection, point } from '@turf/helpers';
import type { FeatureCollection, Point } from 'geojson';

import { findDiveHazards } from '../../lib/conditions/hazards';
import { ICON_PIXEL_RATIO } from '../../lib/map/packSchema';
import { getPinTone, type SpotPin } from '../../lib/map/spotPin';
import type { WindUnit } from '../../lib/settings/settings';
import { PIN_COLORS } from '../../theme/mapPalettes';
import { buildFontStack, buildLookup, type Expression } from '../expressions';
import { encodePinValues, MISSING_PIN_VALUE, readPinValue } from './pinValues';
import { getWindValues } from './windLayers';

export const PIN_OVERLAY_ID = 'pins';

/** Added to the sort key of every pin but the selected one. It exceeds the range of scores. */
const UNSELECTED_SORT_OFFSET = 1000;

const PIN_ICONS = Object.entries(PIN_COLORS).flatMap(([tone, { text }]) => [
  { name: tone, textColor: text },
  { name: `${tone}-hazard`, textColor: text },
]);

function getIconIndex(pin: SpotPin): number {
  const tone = getPinTone(pin);
  const iconName = findDiveHazards(pin.hour).length > 0 ? `${tone}-hazard` : tone;
  return PIN_ICONS.findIndex(({ name }) => name === iconName);
}

function readIconField(field: 'name' | 'textColor', fallback: string): Expression<'match'> {
  const entries = PIN_ICONS.map((icon, index) => [index, icon[field]] as const);
  return buildLookup(readPinValue('iconIndex'), entries, fallback);
}

export function buildPinData(pins: readonly SpotPin[], windUnit: WindUnit): FeatureCollection<Point> {
  return featureCollection(
    pins.map((pin) =>
      point([pin.spot.lon, pin.spot.lat], {
        id: pin.spot.id,
        ...encodePinValues({
          iconIndex: getIconIndex(pin),
          score: pin.hour.score ?? MISSING_PIN_VALUE,
          ...getWindValues(pin.hour, windUnit),
        }),
      }),
    ),
  );
}

export function buildPinLayer(selectedSpotId = ''): SymbolLayerSpecification {
  const score = readPinValue('score');
  return {
    id: 'pin',
    type: 'symbol',
    source: PIN_OVERLAY_ID,
    layout: {
      // Where pins overlap, the lowest key is drawn: the selected spot, then the highest score.
      'symbol-sort-key': ['-', buildLookup('id', [[selectedSpotId, 0]], UNSELECTED_SORT_OFFSET), score],
      'icon-image': readIconField('name', 'unknown'),
      'icon-size': ['interpolate', ['linear'], ['zoom'], 7, 0.8 / ICON_PIXEL_RATIO, 10, 1 / ICON_PIXEL_RATIO],
      'text-field': ['match', score, MISSING_PIN_VALUE, '—', ['to-string', score]],
      'text-font': buildFontStack('Inter-Bold'),
      'text-size': ['interpolate', ['linear'], ['zoom'], 7, 13, 10, 15],
      'text-padding': 0,
    },
    paint: { 'text-color': readIconField('textColor', PIN_COLORS.unknown.text) },
  };
}
