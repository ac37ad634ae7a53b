import fc from 'fast-check';

import {
  getTypedRange,
  LENGTH_MEASURE,
  parseMeasure,
  WEIGHT_MEASURE,
} from '../../../src/lib/catches/measures';
import { convertFishLength } from '../../../src/lib/units/quantity';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const measureArbitrary = fc.constantFrom(LENGTH_MEASURE, WEIGHT_MEASURE);
const unitsArbitrary = fc.constantFrom('metric', 'imperial');

describe('parseMeasure', () => {
  it.each([
    ['1', { value: 10 }],
    ['300', { value: 3000 }],
    ['19,99', { value: 199 }],
    ['0.99', { error: 'out_of_range' }],
    ['300.01', { error: 'out_of_range' }],
    ['1,2,3', { error: 'not_a_number' }],
    [' ', { error: 'missing' }],
  ])('parses %j cm as %j', (text, expectedResult) => {
    expect(parseMeasure(LENGTH_MEASURE, text, 'metric')).toEqual(expectedResult);
  });

  it('converts pounds to grams', () => {
    expect(parseMeasure(WEIGHT_MEASURE, '2,5', 'imperial')).toEqual({ value: 1134 });
  });

  it('never parses a displayed minimum as less than the minimum', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 2990 }), unitsArbitrary, (minSizeMm, units) => {
        const text = String(convertFishLength(minSizeMm, units).value);
        expect(parseMeasure(LENGTH_MEASURE, text, units).value).toBeGreaterThanOrEqual(minSizeMm);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps any stored value whose displayed text is unchanged', () => {
    fc.assert(
      fc.property(
        measureArbitrary,
        fc.integer({ min: 10, max: 3000 }),
        unitsArbitrary,
        (measure, value, units) => {
          expect(parseMeasure(measure, String(measure.convert(value, units).value), units, value)).toEqual({
            value,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns an error or a storable integer for any keypad input', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789., '), maxLength: 5 });
    fc.assert(
      fc.property(measureArbitrary, textArbitrary, unitsArbitrary, (measure, text, units) => {
        const { value, error } = parseMeasure(measure, text, units);
        const { min, max } = measure.range;
        expect(error !== undefined || (Number.isInteger(value) && value >= min && value <= max)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('states the imperial weight range with ends that are accepted', () => {
  expect(getTypedRange(WEIGHT_MEASURE, 'imperial')).toEqual({ min: 0.03, max: 220.46 });
});

describe('lengths in inches', () => {
  it.each(['5', '12', '12.3', '9.25', '17.75', '30'])('displays %s as it was typed', (text) => {
    const lengthMm = parseMeasure(LENGTH_MEASURE, text, 'imperial').value!;
    expect(String(convertFishLength(lengthMm, 'imperial').value)).toBe(text);
  });

  it('displays a length below the minimum only when it is undersize', () => {
    for (let minSizeMm = 11; minSizeMm < 3000; minSizeMm += 1) {
      const minimumInches = convertFishLength(minSizeMm, 'imperial').value;
      expect(convertFishLength(minSizeMm, 'imperial').value).toBe(minimumInches);
      expect(convertFishLength(minSizeMm - 1, 'imperial').value).toBeLessThan(minimumInches);
    }
  });
});
