import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { ForecastHour } from '../../lib/conditions/forecastHour';
import { normalizeBearingDeg } from '../../lib/geo/compass';
import { RADIANS_PER_DEGREE } from '../../lib/geo/distance';
import { ICON_PIXEL_RATIO } from '../../lib/map/packSchema';
import type { WindUnit } from '../../lib/settings/settings';
import type { Spot } from '../../lib/spots/spot';
import { convertWindSpeed } from '../../lib/units/quantity';
import type { MapPalette } from '../../theme/mapPalettes';
import { buildFontStack, buildLookup, toVisibility, type Expression } from '../expressions';
import { MISSING_PIN_VALUE, readPinValue, type PinValues } from './pinValues';

/** From this zoom every spot has an arrow and its speed. Further out, arrows give way to pins and each other. */
const DETAIL_MIN_ZOOM = 9.5;
/** Distances from the pin's centre, in points. */
const OVERVIEW_ARROW_DISTANCE = 52;
const DETAIL_ARROW_DISTANCE = 35;
const SPEED_DISTANCE = { x: 74, y: 58 };
const SPEED_TEXT_SIZE = 11;
/** From -360 to 360, the range of the difference between two bearings. */
const OFFSET_STOPS_DEG = Array.from({ length: 17 }, (_, index) => 45 * index - 360);

interface WindLayerOptions {
  spots: readonly Spot[];
  palette: MapPalette;
  windUnit: WindUnit;
  isVisible: boolean;
}

/** `arrowDeg` is the bearing towards which the wind blows, and `windSpeed` is in `windUnit`. */
export function getWindValues(
  { windDirDeg, windSpeedKmh }: ForecastHour,
  windUnit: WindUnit,
): Pick<PinValues, 'arrowDeg' | 'windSpeed'> {
  if (windDirDeg === null || windSpeedKmh === null) {
    return { arrowDeg: MISSING_PIN_VALUE, windSpeed: MISSING_PIN_VALUE };
  }
  return {
    arrowDeg: normalizeBearingDeg(Math.round(windDirDeg) + 180),
    windSpeed: Math.round(convertWindSpeed(windSpeedKmh, windUnit).value),
  };
}

/** An offset towards `bearingDeg`, on an ellipse with the given radii. */
function buildBearingOffset(
  bearingDeg: Expression<'match' | '-'>,
  radiusX: number,
  radiusY = radiusX,
): Expression<'interpolate'> {
  const stops = OFFSET_STOPS_DEG.flatMap((stopDeg): [number, ['literal', number[]]] => {
    const stopRad = stopDeg * RADIANS_PER_DEGREE;
    return [stopDeg, ['literal', [radiusX * Math.sin(stopRad), -radiusY * Math.cos(stopRad)]]];
  });
  return ['interpolate', ['linear'], bearingDeg, ...stops];
}

/** Draws each arrow on the seaward side of its pin. */
export function buildWindLayers(
  source: string,
  { spots, palette, windUnit, isVisible }: WindLayerOptions,
): SymbolLayerSpecification[] {
  const arrowDeg = readPinValue('arrowDeg');
  const seawardDeg = buildLookup(
    'id',
    spots.map(({ id, coastBearingDeg }) => [id, coastBearingDeg]),
    0,
  );
  // `icon-offset` rotates with the icon, so its bearing is relative to the arrow.
  const offsetDeg: Expression<'-'> = ['-', seawardDeg, arrowDeg];
  const layer = {
    type: 'symbol',
    source,
    filter: ['!=', arrowDeg, MISSING_PIN_VALUE],
  } satisfies Partial<SymbolLayerSpecification>;
  const arrowLayout: SymbolLayerSpecification['layout'] = {
    visibility: toVisibility(isVisible),
    'icon-image': 'wind-arrow',
    'icon-size': 1 / ICON_PIXEL_RATIO,
    'icon-rotate': arrowDeg,
  };
  return [
    {
      ...layer,
      id: 'wind-overview',
      maxzoom: DETAIL_MIN_ZOOM,
      layout: {
        ...arrowLayout,
        'icon-offset': buildBearingOffset(offsetDeg, OVERVIEW_ARROW_DISTANCE * ICON_PIXEL_RATIO),
      },
    },
    {
      ...layer,
      id: 'wind-detail',
      minzoom: DETAIL_MIN_ZOOM,
      layout: {
        ...arrowLayout,
        'icon-offset': buildBearingOffset(offsetDeg, DETAIL_ARROW_DISTANCE * ICON_PIXEL_RATIO),
        'icon-allow-overlap': true,
        'text-field': [
          'concat',
          ['to-string', readPinValue('windSpeed')],
          `\u00a0${convertWindSpeed(0, windUnit).unit}`,
        ],
        'text-font': buildFontStack('Inter-Bold'),
        'text-size': SPEED_TEXT_SIZE,
        'text-offset': buildBearingOffset(
          seawardDeg,
          SPEED_DISTANCE.x / SPEED_TEXT_SIZE,
          SPEED_DISTANCE.y / SPEED_TEXT_SIZE,
        ),
        'text-optional': true,
      },
      paint: { 'text-color': palette.label, 'text-halo-color': palette.labelHalo, 'text-halo-width': 1.2 },
    },
  ];
}
