import { getBeaufortForce } from '../conditions/wind';
import type { UnitSystem, WindUnit } from '../settings/settings';

export const MM_PER_INCH = 25.4;
export const GRAMS_PER_POUND = 453.59237;
const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const KMH_PER_KNOT = 1.852;
/** Tenths, then twentieths, which include quarters. */
const PREFERRED_STEPS_PER_INCH = [10, 20];

/** A value converted to the user's unit, and the number of decimals to show. */
export interface Quantity {
  value: number;
  unit: string;
  decimalCount: number;
}

/** Rounds to `maxDecimalCount` and shows no trailing zeros. */
function createTrimmedQuantity(exactValue: number, unit: string, maxDecimalCount: number): Quantity {
  const value = Number(exactValue.toFixed(maxDecimalCount));
  const [, decimals = ''] = String(value).split('.');
  return { value, unit, decimalCount: decimals.length };
}

export function convertWaveHeight(heightM: number, units: UnitSystem): Quantity {
  return units === 'metric'
    ? { value: heightM, unit: 'm', decimalCount: 1 }
    : { value: heightM / METRES_PER_FOOT, unit: 'ft', decimalCount: 1 };
}

/** Whole metres or feet, for depth, visibility and GPS accuracy. */
export function convertDepth(depthM: number, units: UnitSystem): Quantity {
  return { ...convertWaveHeight(depthM, units), decimalCount: 0 };
}

export function convertDistance(distanceM: number, units: UnitSystem): Quantity {
  const { value, unit } = convertDepth(distanceM, units);
  const roundedValue = Math.round(value / 10) * 10;
  if (roundedValue < 1000) return { value: roundedValue, unit, decimalCount: 0 };

  const longValue = distanceM / (units === 'metric' ? 1000 : METRES_PER_MILE);
  return createTrimmedQuantity(longValue, units === 'metric' ? 'km' : 'mi', longValue < 10 ? 1 : 0);
}

export function convertTemperature(temperatureC: number, units: UnitSystem): Quantity {
  return units === 'metric'
    ? { value: Math.round(temperatureC), unit: '°C', decimalCount: 0 }
    : { value: Math.round(temperatureC * 1.8 + 32), unit: '°F', decimalCount: 0 };
}

export function convertWindSpeed(speedKmh: number, windUnit: WindUnit): Quantity {
  switch (windUnit) {
    case 'kmh':
      return { value: speedKmh, unit: 'km/h', decimalCount: 0 };
    case 'knots':
      return { value: speedKmh / KMH_PER_KNOT, unit: 'kn', decimalCount: 0 };
    case 'beaufort':
      return { value: getBeaufortForce(speedKmh), unit: 'Bft', decimalCount: 0 };
  }
}

/** The Beaufort scale does not apply to water, so currents then use km/h. */
export function convertCurrentSpeed(speedKmh: number, windUnit: WindUnit): Quantity {
  return { ...convertWindSpeed(speedKmh, windUnit === 'knots' ? 'knots' : 'kmh'), decimalCount: 1 };
}

/** The roundest number of inches that rounds down to `lengthMm`, as a typed length does. */
function convertToInches(lengthMm: number): number {
  const roundUp = (stepsPerInch: number): number =>
    Math.ceil(Number(((lengthMm * stepsPerInch) / MM_PER_INCH).toFixed(6))) / stepsPerInch;
  const preferredInches = PREFERRED_STEPS_PER_INCH.map(roundUp).find(
    (inches) => Number((inches * MM_PER_INCH).toFixed(6)) < lengthMm + 1,
  );
  return preferredInches ?? roundUp(100);
}

/** Each millimetre has its own displayed value, so displayed lengths compare as the stored ones do. */
export function convertFishLength(lengthMm: number, units: UnitSystem): Quantity {
  return units === 'metric'
    ? createTrimmedQuantity(lengthMm / 10, 'cm', 1)
    : createTrimmedQuantity(convertToInches(lengthMm), 'in', 2);
}

/** Kilograms keep every gram, so that a weight just above a limit never displays as the limit. */
export function convertWeight(weightGrams: number, units: UnitSystem): Quantity {
  return units === 'metric'
    ? createTrimmedQuantity(weightGrams / 1000, 'kg', 3)
    : createTrimmedQuantity(weightGrams / GRAMS_PER_POUND, 'lb', 2);
}
