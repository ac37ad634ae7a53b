import { daysInYear, millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Coordinates } from '../../../src/lib/geo/coordinates';

const { cos, exp, max, min, PI, round } = Math;

const HOURS_IN_WEEK = 168;
/** Monday 12:00 UTC, in hours from Thursday 00:00 UTC, where epoch weeks start. */
const FRONT_PEAK_HOUR = 108;
const WEST_LON = 32.3;
const EAST_LON = 34.1;
/** The morning land breeze is strong near Cape Kiti, so that every day has a drift hazard. */
const LAND_BREEZE_LON = 33.57;
const WEATHER_CODES = { clear: 0, overcast: 3, rain: 63, thunderstorm: 95 };

/** The island-wide state of one hour. Every factor is between 0 and 1. */
export interface WeatherFactors {
  sunElevation: number;
  airSeason: number;
  seaSeason: number;
  seaBreeze: number;
  landBreeze: number;
  backgroundSwell: number;
  front: number;
  frontSwell: number;
}

/** What distinguishes one position from another. Every factor is between 0 and 1. */
export interface SiteFactors {
  exposure: number;
  landBreezeExposure: number;
  variation: number;
}

function clampToUnit(value: number): number {
  return min(1, max(0, value));
}

function computeGaussian(distance: number, width: number): number {
  return exp(-((distance / width) ** 2));
}

/** A cosine between 0 and 1 that peaks at whole values of `cycleCount`. */
function computeCycle(cycleCount: number): number {
  return (1 + cos(2 * PI * cycleCount)) / 2;
}

function roundToTenth(value: number): number {
  return round(value * 10) / 10;
}

function roundToHundredth(value: number): number {
  return round(value * 100) / 100;
}

/** Calm mornings, an afternoon westerly, and a front every Monday. `isStorm` holds the front at its peak. */
export function computeWeatherFactors(timeMs: number, isStorm: boolean): WeatherFactors {
  const epochHour = timeMs / millisecondsInHour;
  const epochDay = timeMs / millisecondsInDay;
  const epochYear = epochDay / daysInYear;
  const utcHour = epochHour % 24;
  const hoursFromFront = (epochHour % HOURS_IN_WEEK) - FRONT_PEAK_HOUR;
  const declinationTerm = 0.45 * computeCycle(epochYear - 0.47) - 0.23;
  return {
    sunElevation: clampToUnit(declinationTerm + 0.76 * cos(((utcHour - 9.8) * PI) / 12)),
    airSeason: computeCycle(epochYear - 0.58),
    seaSeason: computeCycle(epochYear - 0.64),
    seaBreeze: computeGaussian(utcHour - 12.5, 3.4) * (0.7 + 0.3 * computeCycle(epochDay / 3.1)),
    landBreeze: computeGaussian(utcHour - 5.5, 3.5),
    backgroundSwell: computeCycle(epochDay / 4.3),
    front: isStorm ? 1 : computeGaussian(hoursFromFront, 10),
    frontSwell: isStorm ? 1 : computeGaussian(hoursFromFront - 6, 17),
  };
}

export function computeSiteFactors({ lat, lon }: Coordinates): SiteFactors {
  const variation = computeCycle(lat * 23.7 + lon * 31.3);
  const westFraction = clampToUnit((EAST_LON - lon) / (EAST_LON - WEST_LON));
  return {
    variation,
    exposure: (0.06 + 0.94 * westFraction ** 3) * (0.4 + 0.6 * variation),
    landBreezeExposure: computeGaussian(lon - LAND_BREEZE_LON, 0.12),
  };
}

type VariableModel = (weather: WeatherFactors, site: SiteFactors) => number;

const computeSwellHeightM: VariableModel = ({ backgroundSwell, frontSwell }, { exposure }) =>
  roundToHundredth(
    1.2 * exposure + backgroundSwell * (0.15 + 0.15 * exposure) + frontSwell * (0.5 + 0.5 * exposure),
  );

const computeWindSpeedKmh: VariableModel = ({ seaBreeze, landBreeze, front }, site) => {
  const breezeKmh = seaBreeze * (11 + 12 * site.exposure) + 20 * landBreeze * site.landBreezeExposure;
  return roundToTenth(3 + 5 * site.variation + breezeKmh * (1 - front) + 36 * front);
};

/** The sample value of each Open-Meteo hourly variable, in its default unit. */
export const VARIABLE_MODELS = {
  wave_height: (weather, site) =>
    roundToHundredth(
      0.05 +
        computeSwellHeightM(weather, site) +
        weather.seaBreeze * (0.2 + 0.2 * site.exposure) +
        weather.front,
    ),
  wave_direction: (_weather, { exposure }) => round(205 + 70 * exposure),
  wave_period: ({ frontSwell }, { exposure }) => roundToTenth(3 + 2 * exposure + 2.5 * frontSwell),
  swell_wave_height: computeSwellHeightM,
  swell_wave_period: ({ frontSwell }, { exposure }) => roundToTenth(4 + 2 * exposure + 3 * frontSwell),
  sea_surface_temperature: ({ seaSeason }, { exposure }) =>
    roundToTenth(16.6 + seaSeason * (11.8 - 1.8 * exposure)),
  ocean_current_velocity: ({ seaBreeze, front }, { variation }) =>
    roundToTenth(0.2 + 0.5 * variation + 0.3 * seaBreeze + 1.4 * front),
  ocean_current_direction: ({ seaBreeze }, { variation }) => round(45 + 60 * variation + 20 * seaBreeze),
  wind_speed_10m: computeWindSpeedKmh,
  wind_direction_10m: ({ seaBreeze, front }, { variation }) =>
    round(335 + 40 * variation - 105 * clampToUnit(2 * (seaBreeze + front))) % 360,
  wind_gusts_10m: (weather, site) => roundToTenth(2 + 1.4 * computeWindSpeedKmh(weather, site)),
  temperature_2m: ({ airSeason, sunElevation, front }) =>
    roundToTenth(13 + 14 * airSeason + 5 * sunElevation - 3 * front),
  uv_index: ({ sunElevation, front }) => roundToTenth(10.5 * sunElevation ** 2 * (1 - 0.8 * front)),
  weather_code: ({ front }) => {
    if (front > 0.9) return WEATHER_CODES.thunderstorm;
    if (front > 0.5) return WEATHER_CODES.rain;
    return front > 0.1 ? WEATHER_CODES.overcast : WEATHER_CODES.clear;
  },
  precipitation: ({ front }, { exposure }) => roundToTenth(max(0, front - 0.5) * (2.5 + 3 * exposure)),
} satisfies Record<string, VariableModel>;

export type HourlyVariable = keyof typeof VARIABLE_MODELS;
