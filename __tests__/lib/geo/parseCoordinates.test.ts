import fc from 'fast-check';

import { formatDecimalDegrees, formatDegreesMinutes } from '../../../src/lib/geo/formatCoordinates';
import { parseCoordinates } from '../../../src/lib/geo/parseCoordinates';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -9_000_000, max: 9_000_000 }).map((value) => value / 1e5),
  lon: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 1e5),
});

function expectPosition(text: string, expected: { lat: number; lon: number }) {
  expect(parseCoordinates(text)).toEqual({
    value: { lat: expect.closeTo(expected.lat, 4), lon: expect.closeTo(expected.lon, 4) },
  });
}

describe('parseCoordinates', () => {
  it.each([
    '34.99183, 34.07715',
    '34.99183,34.07715',
    '  34.99183\n34.07715 ',
    '(34.99183, 34.07715)',
    '34,99183 34,07715',
    '34,99183, 34,07715',
    '34,99183;34,07715',
    '34,99183,34,07715',
    '34,99183 34.07715',
    '+34.99183 +34.07715',
    '34.99183° N, 34.07715° E',
    '34.99183n34.07715e',
    '34,99183° Β, 34,07715° Α',
    'E 34.07715 N 34.99183',
    'Lat: 34.99183 Lon: 34.07715',
    'Longitude 34.07715 E, Latitude 34.99183 N',
    '34° 59.510′ N 034° 04.629′ E',
    '34º59,510’N 34º04,629’E',
    'N34 59.510 E034 04.629',
    'Ν 34 59,510 Ε 34 04,629',
    '34 59.510, 34 04.629',
    '34-59.510N 034-04.629E',
    `34°59'30.6"N 34°04'37.7"E`,
    'geo:34.99183,34.07715',
    'https://maps.apple.com/?ll=34.99183%2C34.07715&z=15',
    'https://www.google.com/maps/search/34.99183,+34.07715',
    'https://www.google.com/maps/place/Cave/@34.98,34.06,15z/data=!3m1!3d34.99183!4d34.07715',
  ])('reads %j', (text) => {
    expectPosition(text, { lat: 34.99183, lon: 34.07715 });
  });

  it.each([
    ['', 'incomplete'],
    ['34.99183', 'incomplete'],
    ['34° 59.510′ N', 'incomplete'],
    ['34 59.510 34.07715', 'incomplete'],
    ['35,34,077', 'ambiguous_commas'],
    ['Cape Greco', 'unreadable'],
    ['34.59.510 34.04.629', 'unreadable'],
    ['34.99 34.07 34.98 34.06', 'unreadable'],
    ['34 99.183 34 07.715', 'minutes_out_of_range'],
    ['3499183 3407715', 'degrees_out_of_range'],
    ['https://maps.app.goo.gl/a1B2c3', 'link_without_position'],
  ])('refuses %j as %s', (text, expectedError) => {
    expect(parseCoordinates(text)).toEqual({ error: expectedError });
  });

  it('refuses oversized text', () => {
    expect(parseCoordinates('1 '.repeat(100_000))).toEqual({ error: 'unreadable' });
  });

  it('reads back every formatted position, with a decimal point or comma', () => {
    fc.assert(
      fc.property(positionArbitrary, fc.constantFrom('.', ','), (position, separator) => {
        const { lat, lon } = formatDegreesMinutes(position);
        for (const text of [formatDecimalDegrees(position), `${lat} ${lon}`, `${lon}, ${lat}`]) {
          expectPosition(text.replaceAll('.', separator), position);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a position on Earth or an error for any text', () => {
    const coordinateLikeText = fc.string({ unit: fc.constantFrom(...'0123456789 ,.-°′NESW;') });
    fc.assert(
      fc.property(fc.oneof(coordinateLikeText, fc.string({ unit: 'binary' })), (text) => {
        const { value, error } = parseCoordinates(text);
        return error !== undefined || (Math.abs(value.lat) <= 90 && Math.abs(value.lon) <= 180);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
