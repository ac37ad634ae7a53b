import type { Measurements } from '../forecast/spotForecast';
import type { WindClass } from './wind';

export type Hazard = 'thunder' | 'waves' | 'gusts' | 'drift' | 'current' | 'uv';

type HazardInputs = Measurements & { windClass: WindClass | null };

export const HAZARD_WAVE_HEIGHT_M = 1.5;
export const HAZARD_GUST_KMH = 40;
const HAZARD_OFFSHORE_WIND_KMH = 20;
const HAZARD_CURRENT_KMH = 2;
const HAZARD_UV_INDEX = 8;
const THUNDER_WEATHER_CODES = { min: 95, max: 99 };

/** Most serious first. An empty result means "no hazards" only if `findUncheckedHazards` is empty too. */
export function findHazards(hour: HazardInputs): Hazard[] {
  const hazards = findDiveHazards(hour);
  if (hour.uvIndex !== null && hour.uvIndex >= HAZARD_UV_INDEX) hazards.push('uv');
  return hazards;
}

/** The hazards that disqualify an hour, which is all of them but UV. Most serious first. */
export function findDiveHazards(hour: HazardInputs): Hazard[] {
  const { weatherCode, waveHeightM, windGustKmh, windSpeedKmh, windClass, currentSpeedKmh } = hour;
  const hazards: Hazard[] = [];
  if (weatherCode !== null && isThunderstorm(weatherCode)) hazards.push('thunder');
  if (waveHeightM !== null && waveHeightM > HAZARD_WAVE_HEIGHT_M) hazards.push('waves');
  if (windGustKmh !== null && windGustKmh > HAZARD_GUST_KMH) hazards.push('gusts');
  if (windClass === 'offshore' && windSpeedKmh !== null && windSpeedKmh > HAZARD_OFFSHORE_WIND_KMH) {
    hazards.push('drift');
  }
  if (currentSpeedKmh !== null && currentSpeedKmh > HAZARD_CURRENT_KMH) hazards.push('current');
  return hazards;
}

/** The hazards that cannot be ruled out because their data is missing. */
export function findUncheckedHazards(hour: HazardInputs): Hazard[] {
  const hazards: Hazard[] = [];
  if (hour.weatherCode === null) hazards.push('thunder');
  if (hour.waveHeightM === null) hazards.push('waves');
  if (hour.windGustKmh === null) hazards.push('gusts');
  if (hour.windClass === null || hour.windSpeedKmh === null) hazards.push('drift');
  if (hour.currentSpeedKmh === null) hazards.push('current');
  if (hour.uvIndex === null) hazards.push('uv');
  return hazards;
}

function isThunderstorm(weatherCode: number): boolean {
  return weatherCode >= THUNDER_WEATHER_CODES.min && weatherCode <= THUNDER_WEATHER_CODES.max;
}
