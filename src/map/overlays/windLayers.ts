import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { normalizeBearingDeg } from '../../lib/geo/compass';
import { RADIANS_PER_DEGREE } from '../../lib/geo/distance';
import { ICON_PIXEL_RATIO } from '../../lib/map/packSchema';
import type { SpotPin } from '../../lib/map/spotPin';
import type { MapPalette } from '../../theme/mapPalettes';
import { buildFontStack, toVisibility, type Expression } from '../expressions';

/** From this zoom every spot has an arrow and its speed. Further out, arrows give way to pins and each other. */
const DETAIL_MIN_ZOOM = 9.5;
/** Distances from the pin's centre, in points. */
const OVERVIEW_ARROW_DISTANCE = 52;
const DETAIL_ARROW_DISTANCE = 35;
const SPEED_DISTANCE = { x: 74, y: 58 };
const SPEED_TEXT_SIZE = 11;
const OFFSET_STOPS_DEG = [0, 45, 90, 135, 180, 225, 270, 315, 360];

interface WindProperties {
  /** The bearing towards which the wind blows. */
  arrowDeg: number;
  /** `seaDeg` relative to the arrow, because `icon-offset` rotates with the icon. */
  offsetDeg: number;
  seaDeg: number;
  speed: string;
}

export function getWindProperties(
  { spot, hour }: SpotPin,
  formatWindSpeed: (speedKmh: number) => string,
): WindProperties | null {
  if (hour.windDirDeg === null || hour.windSpeedKmh === null) return null;
  const arrowDeg = normalizeBearingDeg(hour.windDirDeg + 180);
  return {
    arrowDeg,
    offsetDeg: normalizeBearingDeg(spot.coastBearingDeg - arrowDeg),
    seaDeg: spot.coastBearingDeg,
    speed: formatWindSpeed(hour.windSpeedKmh),
  };
}

/** An offset towards the bearing in the feature's `property`, on an ellipse with the given radii. */
function buildBearingOffset(
  property: keyof WindProperties,
  radiusX: number,
  radiusY = radiusX,
): Expression<'interpolate'> {
  const stops = OFFSET_STOPS_DEG.flatMap((bearingDeg): [number, ['literal', number[]]] => {
    const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
    return [bearingDeg, ['literal', [radiusX * Math.sin(bearingRad), -radiusY * Math.cos(bearingRad)]]];
  });
  return ['interpolate', ['linear'], ['get', property], ...stops];
}

/** Draws each arrow on the seaward side of its pin. */
export function buildWindLayers(
  source: string,
  palette: MapPalette,
  isVisible: boolean,
): SymbolLayerSpecification[] {
  const layer = {
    type: 'symbol',
    source,
    filter: ['has', 'arrowDeg'],
  } satisfies Partial<SymbolLayerSpecification>;
  const arrowLayout: SymbolLayerSpecification['layout'] = {
    visibility: toVisibility(isVisible),
    'icon-image': 'wind-arrow',
    'icon-size': 1 / ICON_PIXEL_RATIO,
    'icon-rotate': ['get', 'arrowDeg'],
  };
  return [
    {
      ...layer,
      id: 'wind-overview',
      maxzoom: DETAIL_MIN_ZOOM,
      layout: {
        ...arrowLayout,
        'icon-offset': buildBearingOffset('offsetDeg', OVERVIEW_ARROW_DISTANCE * ICON_PIXEL_RATIO),
      },
    },
    {
      ...layer,
      id: 'wind-detail',
      minzoom: DETAIL_MIN_ZOOM,
      layout: {
        ...arrowLayout,
        'icon-offset': buildBearingOffset('offsetDeg', DETAIL_ARROW_DISTANCE * ICON_PIXEL_RATIO),
        'icon-allow-overlap': true,
        'text-field': ['get', 'speed'],
        'text-font': buildFontStack('Inter-Bold'),
        'text-size': SPEED_TEXT_SIZE,
        'text-offset': buildBearingOffset(
          'seaDeg',
          SPEED_DISTANCE.x / SPEED_TEXT_SIZE,
          SPEED_DISTANCE.y / SPEED_TEXT_SIZE,
        ),
        'text-optional': true,
      },
      paint: { 'text-color': palette.label, 'text-halo-color': palette.labelHalo, 'text-halo-width': 1.2 },
    },
  ];
}
