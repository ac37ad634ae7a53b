import type { Spot } from '../spots/spot';
import { getRequestPosition } from './requestPosition';
import type { ForecastField } from './spotForecast';

export const PAST_HOUR_COUNT = 48;
export const FORECAST_HOUR_COUNT = 168;

export interface Endpoint {
  url: string;
  /** Keyed by the provider's name for the hourly variable. */
  fieldsByVariable: Readonly<Record<string, ForecastField>>;
}

// An endpoint counts as more than one call against the quota above 10 variables.
export const MARINE_ENDPOINT: Endpoint = {
  url: 'https://marine-api.open-meteo.com/v1/marine',
  fieldsByVariable: {
    wave_height: 'waveHeightM',
    wave_direction: 'waveDirDeg',
    wave_period: 'wavePeriodS',
    swell_wave_height: 'swellHeightM',
    swell_wave_period: 'swellPeriodS',
    sea_surface_temperature: 'seaTempC',
    ocean_current_velocity: 'currentSpeedKmh',
    ocean_current_direction: 'currentDirDeg',
  },
};

export const WEATHER_ENDPOINT: Endpoint = {
  url: 'https://api.open-meteo.com/v1/forecast',
  fieldsByVariable: {
    wind_speed_10m: 'windSpeedKmh',
    wind_direction_10m: 'windDirDeg',
    wind_gusts_10m: 'windGustKmh',
    temperature_2m: 'airTempC',
    uv_index: 'uvIndex',
    weather_code: 'weatherCode',
    precipitation: 'precipitationMm',
  },
};

export function buildRequestUrl({ url, fieldsByVariable }: Endpoint, spot: Spot): string {
  const { lat, lon } = getRequestPosition(spot);
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    hourly: Object.keys(fieldsByVariable).join(','),
    // The default format has no zone designator, so JavaScript would read it as local time.
    timeformat: 'unixtime',
    past_hours: String(PAST_HOUR_COUNT),
    forecast_hours: String(FORECAST_HOUR_COUNT),
    // The weather endpoint defaults to a land cell.
    cell_selection: 'sea',
  });
  return `${url}?${query}`;
}
