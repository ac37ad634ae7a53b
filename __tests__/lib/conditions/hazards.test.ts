import { findDiveHazards, findHazards, findUncheckedHazards } from '../../../src/lib/conditions/hazards';
import { buildHourFixture } from '../../support/forecastFixtures';

describe('findHazards', () => {
  it.each([
    ['waves', { waveHeightM: 1.51 }, { waveHeightM: 1.5 }],
    ['gusts', { windGustKmh: 40.1 }, { windGustKmh: 40 }],
    ['current', { currentSpeedKmh: 2.1 }, { currentSpeedKmh: 2 }],
    ['uv', { uvIndex: 8 }, { uvIndex: 7.9 }],
    ['drift', { windDirDeg: 0, windSpeedKmh: 20.1 }, { windDirDeg: 0, windSpeedKmh: 20 }],
    ['drift', { windDirDeg: 0, windSpeedKmh: 30 }, { windDirDeg: 90, windSpeedKmh: 30 }],
    ['thunder', { weatherCode: 95 }, { weatherCode: 86 }],
    ['thunder', { weatherCode: 97 }, { weatherCode: 3 }],
    ['thunder', { weatherCode: 99 }, { weatherCode: 0 }],
  ])('reports %s at %j but not at %j', (hazard, hazardousValues, safeValues) => {
    expect(findHazards(buildHourFixture(hazardousValues))).toEqual([hazard]);
    expect(findHazards(buildHourFixture(safeValues))).toEqual([]);
  });
});

describe('findDiveHazards', () => {
  it('lists the most serious first and omits UV', () => {
    const hour = buildHourFixture({ uvIndex: 9, currentSpeedKmh: 3, waveHeightM: 2, weatherCode: 95 });
    expect(findDiveHazards(hour)).toEqual(['thunder', 'waves', 'current']);
  });
});

describe('findUncheckedHazards', () => {
  it.each([
    ['weatherCode', 'thunder'],
    ['waveHeightM', 'waves'],
    ['windGustKmh', 'gusts'],
    ['windDirDeg', 'drift'],
    ['windSpeedKmh', 'drift'],
    ['currentSpeedKmh', 'current'],
    ['uvIndex', 'uv'],
  ])('without %s reports only %s', (field, hazard) => {
    expect(findUncheckedHazards(buildHourFixture({ [field]: null }))).toEqual([hazard]);
  });
});
