import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import { featureCollection, point } from '@turf/helpers';
import type { FeatureCollection, Point } from 'geojson';

import { findDiveHazards } from '../../lib/conditions/hazards';
import { ICON_PIXEL_RATIO } from '../../lib/map/packSchema';
import { getPinTone, type SpotPin } from '../../lib/map/spotPin';
import { PIN_COLORS, type MapPalette } from '../../theme/mapPalettes';
import { buildFontStack, buildLookup } from '../expressions';
import { buildWindLayers, getWindProperties } from './windLayers';

export const PIN_OVERLAY_ID = 'pins';

const SELECTED_RANK = 0;
const UNSCORED_RANK = 102;

interface PinDataOptions {
  selectedSpotId: string | undefined;
  formatWindSpeed(speedKmh: number): string;
}

/** Where pins overlap, the one with the lowest rank is drawn: the selected spot, then the highest score. */
function getPinRank({ spot, hour }: SpotPin, selectedSpotId: string | undefined): number {
  if (spot.id === selectedSpotId) return SELECTED_RANK;
  return hour.score === null ? UNSCORED_RANK : UNSCORED_RANK - 1 - hour.score;
}

export function buildPinData(
  pins: readonly SpotPin[],
  { selectedSpotId, formatWindSpeed }: PinDataOptions,
): FeatureCollection<Point> {
  return featureCollection(
    pins.map((pin) => {
      const { spot, hour } = pin;
      const tone = getPinTone(pin);
      return point([spot.lon, spot.lat], {
        id: spot.id,
        icon: findDiveHazards(hour).length > 0 ? `${tone}-hazard` : tone,
        score: String(hour.score ?? '—'),
        rank: getPinRank(pin, selectedSpotId),
        ...getWindProperties(pin, formatWindSpeed),
      });
    }),
  );
}

export function buildPinLayers(palette: MapPalette, isWindVisible: boolean): LayerSpecification[] {
  const textColorsByIcon = Object.entries(PIN_COLORS).flatMap(([tone, { text }]) => [
    [tone, text] as const,
    [`${tone}-hazard`, text] as const,
  ]);
  return [
    ...buildWindLayers(PIN_OVERLAY_ID, palette, isWindVisible),
    {
      id: 'pin',
      type: 'symbol',
      source: PIN_OVERLAY_ID,
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'icon-image': ['get', 'icon'],
        'icon-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          7,
          0.8 / ICON_PIXEL_RATIO,
          10,
          1 / ICON_PIXEL_RATIO,
        ],
        'text-field': ['get', 'score'],
        'text-font': buildFontStack('Inter-Bold'),
        'text-size': ['interpolate', ['linear'], ['zoom'], 7, 13, 10, 15],
        'text-padding': 0,
      },
      paint: { 'text-color': buildLookup('icon', textColorsByIcon, PIN_COLORS.unknown.text) },
    },
  ];
}
