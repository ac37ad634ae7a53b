import { formatDecimalDegrees, formatDegreesMinutes } from '../../../src/lib/geo/formatCoordinates';

describe('formatDegreesMinutes', () => {
  it('pads degrees and minutes', () => {
    expect(formatDegreesMinutes({ lat: 34.99183, lon: 34.07715 })).toEqual({
      lat: '34° 59.510′ N',
      lon: '034° 04.629′ E',
    });
  });

  it('carries minutes that round to 60 into the degrees', () => {
    expect(formatDegreesMinutes({ lat: 34.9999999, lon: 33 }).lat).toBe('35° 00.000′ N');
  });

  it('names the southern and western hemispheres', () => {
    expect(formatDegreesMinutes({ lat: -5.5, lon: -120.25 })).toEqual({
      lat: '05° 30.000′ S',
      lon: '120° 15.000′ W',
    });
  });
});

describe('formatDecimalDegrees', () => {
  it('gives five decimal places, latitude first', () => {
    expect(formatDecimalDegrees({ lat: 34.991834, lon: 34.1 })).toBe('34.99183, 34.10000');
  });
});
