import fc from 'fast-check';

import { constrainCamera, fitCamera, getMetresPerPoint, offsetCamera } from '../../../src/lib/map/camera';
import { computeScaleBar } from '../../../src/lib/map/scaleBar';

const CAMERA = { lat: 35, lon: 33, zoom: 10 };

describe('camera', () => {
  it('covers 62.5 m a point at zoom 10 and 35° N', () => {
    expect(getMetresPerPoint(CAMERA)).toBeCloseTo(62.5, 1);
  });

  it('fits positions to the width of the view', () => {
    const positions = [
      { lat: 35, lon: 33 },
      { lat: 35, lon: 33.3515625 },
    ];
    expect(fitCamera(positions, { width: 256, height: 256 }, 14)).toEqual({
      lat: 35,
      lon: 33.17578125,
      zoom: 9,
    });
  });

  it('fits a single position at the maximum zoom', () => {
    expect(fitCamera([CAMERA], { width: 256, height: 256 }, 14).zoom).toBe(14);
  });

  it('moves south to show a target higher in the view', () => {
    expect(offsetCamera(CAMERA, 100).lat).toBeCloseTo(34.944, 3);
  });

  it('stays near the island and within the zoom range', () => {
    expect(constrainCamera({ lat: 0, lon: 50, zoom: 20 })).toEqual({ lat: 34.1, lon: 34.9, zoom: 16 });
  });
});

describe('computeScaleBar', () => {
  it.each([
    ['metric', 5000],
    ['imperial', 3219],
  ] as const)('chooses the longest round %s distance that fits', (units, expectedDistanceM) => {
    expect(computeScaleBar(CAMERA, units, 96).distanceM).toBe(expectedDistanceM);
  });

  it('fills between a third and all of the width at every zoom', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 6, max: 16, noNaN: true }),
        fc.constantFrom('metric', 'imperial'),
        (zoom, units) => {
          const { width } = computeScaleBar({ ...CAMERA, zoom }, units, 96);
          return width > 32 && width <= 96;
        },
      ),
      { seed: 1 },
    );
  });
});
