import type { Localizer } from '../../../i18n/localizer';
import type { ForecastHour } from '../../../lib/conditions/forecastHour';
import { HAZARD_GUST_KMH, HAZARD_WAVE_HEIGHT_M } from '../../../lib/conditions/hazards';
import { getCompassPoint } from '../../../lib/geo/compass';
import {
  convertDepth,
  convertWaveHeight,
  convertWindSpeed,
  type Quantity,
} from '../../../lib/units/quantity';

export type SeriesField = 'waveHeightM' | 'swellHeightM' | 'windSpeedKmh' | 'windGustKmh' | 'visibilityEstM';

export interface SeriesDefinition {
  name: 'waves' | 'swell' | 'wind' | 'visibility';
  field: SeriesField;
  /** Drawn as a dashed line. */
  secondaryField?: SeriesField;
  /** The top of the scale, so that days are comparable. It rises only to fit a larger value. */
  scaleMax: number;
  hazardThreshold?: number;
  convertValue(value: number, localizer: Localizer): Quantity;
  /** Shown after the value of the selected hour. */
  describeDetails(hour: ForecastHour, localizer: Localizer): (string | null)[];
}

function describePeriod(periodS: number | null): string | null {
  return periodS === null ? null : `${Math.round(periodS)} s`;
}

function describeDirection(directionDeg: number | null, { t }: Localizer): string | null {
  return directionDeg === null ? null : t(`compass.short.${getCompassPoint(directionDeg)}`);
}

export const WAVE_SERIES: SeriesDefinition = {
  name: 'waves',
  field: 'waveHeightM',
  scaleMax: 2,
  hazardThreshold: HAZARD_WAVE_HEIGHT_M,
  convertValue: (heightM, { units }) => convertWaveHeight(heightM, units),
  describeDetails: (hour, localizer) => [
    describePeriod(hour.wavePeriodS),
    describeDirection(hour.waveDirDeg, localizer),
  ],
};

export const SWELL_SERIES: SeriesDefinition = {
  name: 'swell',
  field: 'swellHeightM',
  scaleMax: 2,
  convertValue: (heightM, { units }) => convertWaveHeight(heightM, units),
  describeDetails: (hour) => [describePeriod(hour.swellPeriodS)],
};

export const WIND_SERIES: SeriesDefinition = {
  name: 'wind',
  field: 'windSpeedKmh',
  secondaryField: 'windGustKmh',
  scaleMax: 50,
  hazardThreshold: HAZARD_GUST_KMH,
  convertValue: (speedKmh, { windUnit }) => convertWindSpeed(speedKmh, windUnit),
  describeDetails: ({ windDirDeg, windGustKmh }, localizer) => [
    describeDirection(windDirDeg, localizer),
    windGustKmh === null
      ? null
      : localizer.t('spot.gusts', { speed: localizer.formatWindSpeed(windGustKmh) }),
  ],
};

export const VISIBILITY_SERIES: SeriesDefinition = {
  name: 'visibility',
  field: 'visibilityEstM',
  scaleMax: 25,
  convertValue: (visibilityM, { units }) => convertDepth(visibilityM, units),
  describeDetails: (_hour, { t }) => [t('spot.estimate')],
};
