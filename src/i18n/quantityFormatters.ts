import type { UnitSystem, WindUnit } from '../lib/settings/settings';
import type { Language } from '../lib/text/localizedText';
import {
  convertCurrentSpeed,
  convertDepth,
  convertDistance,
  convertFishLength,
  convertTemperature,
  convertWaveHeight,
  convertWeight,
  convertWindSpeed,
  type Quantity,
} from '../lib/units/quantity';

const NO_BREAK_SPACE = '\u00a0';

export interface QuantityFormatters {
  formatNumber(value: number, decimalCount?: number): string;
  formatQuantity(quantity: Quantity): string;
  formatWaveHeight(heightM: number): string;
  formatDepth(depthM: number): string;
  formatDistance(distanceM: number): string;
  formatTemperature(temperatureC: number): string;
  formatWindSpeed(speedKmh: number): string;
  formatCurrentSpeed(speedKmh: number): string;
  formatFishLength(lengthMm: number): string;
  formatWeight(weightGrams: number): string;
}

export function createQuantityFormatters(
  language: Language,
  units: UnitSystem,
  windUnit: WindUnit,
): QuantityFormatters {
  const decimalSeparator = language === 'el' ? ',' : '.';

  function formatNumber(value: number, decimalCount = 0): string {
    return value.toFixed(decimalCount).replace('.', decimalSeparator);
  }

  function formatQuantity({ value, unit, decimalCount }: Quantity): string {
    return `${formatNumber(value, decimalCount)}${NO_BREAK_SPACE}${unit}`;
  }

  return {
    formatNumber,
    formatQuantity,
    formatWaveHeight: (heightM) => formatQuantity(convertWaveHeight(heightM, units)),
    formatDepth: (depthM) => formatQuantity(convertDepth(depthM, units)),
    formatDistance: (distanceM) => formatQuantity(convertDistance(distanceM, units)),
    formatTemperature: (temperatureC) => formatQuantity(convertTemperature(temperatureC, units)),
    formatWindSpeed: (speedKmh) => formatQuantity(convertWindSpeed(speedKmh, windUnit)),
    formatCurrentSpeed: (speedKmh) => formatQuantity(convertCurrentSpeed(speedKmh, windUnit)),
    formatFishLength: (lengthMm) => formatQuantity(convertFishLength(lengthMm, units)),
    formatWeight: (weightGrams) => formatQuantity(convertWeight(weightGrams, units)),
  };
}
