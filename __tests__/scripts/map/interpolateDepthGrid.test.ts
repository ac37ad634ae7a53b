import { circle, featureCollection } from '@turf/turf';

import { buildDepthFeatures } from '../../../scripts/map/buildDepthFeatures';
import { interpolateDepthGrid } from '../../../scripts/map/interpolateDepthGrid';
import { getDistanceM } from '../../../src/lib/geo/distance';

describe('contours around a round island of radius 1000 m', () => {
  const center = { lat: 35, lon: 33 };
  const coastline = featureCollection([circle([center.lon, center.lat], 1)]);
  const grid = interpolateDepthGrid(coastline, [
    { ...center, distancesM: [300, 600, 900, 1400, 2200, 3400] },
  ]);
  const { contourLines } = buildDepthFeatures(grid);

  it.each([
    [10, 1300],
    [20, 1600],
    [30, 1900],
    [50, 2400],
    [100, 3200],
    [200, 4400],
  ])('draws %d m as one ring within 50 m of radius %d m', (depthM, expectedRadiusM) => {
    const rings = contourLines.features
      .filter(({ properties }) => properties.depthM === depthM)
      .flatMap(({ geometry }) => geometry.coordinates);
    const errorsM = rings
      .flat()
      .map(([lon, lat]) => Math.abs(getDistanceM(center, { lat, lon }) - expectedRadiusM));
    expect(rings).toHaveLength(1);
    expect(Math.max(...errorsM)).toBeLessThan(50);
  });
});
