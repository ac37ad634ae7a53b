import { PAST_HOUR_COUNT } from '../forecast/openMeteoRequest';
import { getHourIndex, type ForecastColumn, type ForecastSeries } from '../forecast/spotForecast';

export interface MurkyWarning {
  cause: 'waves' | 'rain' | 'waves_and_rain';
  maxWaveHeightM: number;
  rainMm: number;
}

const MURKY_WAVE_HEIGHT_M = 1.5;
const MURKY_RAIN_MM = 10;

/** The known values of the 48 hours before `endIndex`. */
function getPrecedingValues(column: ForecastColumn, endIndex: number): number[] {
  return column
    .slice(Math.max(0, endIndex - PAST_HOUR_COUNT), Math.max(0, endIndex))
    .filter((value) => value !== null);
}

/** The visibility estimate depends on one hour only. This reports what stirred the water before that hour. */
export function findMurkyWarning(forecast: ForecastSeries | undefined, timeMs: number): MurkyWarning | null {
  if (!forecast) return null;
  const { waveHeightM, precipitationMm } = forecast.columns;
  const hourIndex = getHourIndex(forecast, timeMs);
  const maxWaveHeightM = Math.max(0, ...getPrecedingValues(waveHeightM, hourIndex));
  // The precipitation value of an hour is the total of the hour before it.
  const hourlyRainMm = getPrecedingValues(precipitationMm, hourIndex + 1);
  const rainMm = Math.round(10 * hourlyRainMm.reduce((totalMm, valueMm) => totalMm + valueMm, 0)) / 10;

  const hasHighWaves = maxWaveHeightM > MURKY_WAVE_HEIGHT_M;
  if (rainMm >= MURKY_RAIN_MM)
    return { cause: hasHighWaves ? 'waves_and_rain' : 'rain', maxWaveHeightM, rainMm };
  return hasHighWaves ? { cause: 'waves', maxWaveHeightM, rainMm } : null;
}
