import {
  buildSymmetricOutline,
  getAngleDeg,
  getBounds,
  parsePoints,
  transformPoints,
} from '../../../scripts/plates/drawing/geometry';
import { createProfile } from '../../../scripts/plates/drawing/profile';
import { buildRibbon } from '../../../scripts/plates/drawing/ribbon';
import { createSampler, sampleSpline } from '../../../scripts/plates/drawing/spline';
import { formatPath } from '../../../scripts/plates/drawing/svg';
import { createTube } from '../../../scripts/plates/drawing/tube';

describe('plate drawing', () => {
  it('names the malformed pair of a point list', () => {
    expect(() => parsePoints('10,20 30;40')).toThrow('Invalid point: pair=30;40');
  });

  it('rejects a path with a non-finite coordinate', () => {
    expect(() => formatPath([[NaN, 5]])).toThrow('Invalid path point: x=NaN, y=5');
  });

  it('makes a corner without overshoot at a repeated point', () => {
    expect(getBounds(sampleSpline('0,0 100,0 100,0 100,100'))).toEqual({
      left: 0,
      top: 0,
      right: 100,
      bottom: 100,
    });
  });

  it('samples unevenly spaced points by arc length', () => {
    const [middleX] = createSampler('0,0 10,0 100,0')(0.5);
    expect(middleX).toBeCloseTo(50);
  });

  it('centres a ribbon of the given width on its path', () => {
    expect(getBounds(buildRibbon('0,50 100,50', 20))).toEqual({ left: 0, top: 40, right: 100, bottom: 60 });
  });

  it('measures depth between the upper and lower edge at the given x', () => {
    const profile = createProfile(parsePoints('0,100 100,0 200,100 100,200'));
    expect(profile.getPoint(50, 0.25)).toEqual([50, 75]);
  });

  it('measures angles clockwise on the canvas', () => {
    expect(getAngleDeg([10, 10], [10, 30])).toBe(90);
  });

  it('scales local coordinates about their origin', () => {
    expect(transformPoints('1,-1', [100, 50], 10, 20)).toEqual([[110, 30]]);
  });

  it('mirrors a half outline without repeating its points on the axis', () => {
    expect(buildSymmetricOutline('0,0 10,5 20,8 30,0')).toEqual(
      parsePoints('0,0 10,5 20,8 30,0 20,-8 10,-5'),
    );
  });

  it('puts offset 1 on the upper edge of a tapered tube', () => {
    expect(createTube('0,50 100,50', [40, 0]).getPoint(0.5, 1)).toEqual([
      expect.closeTo(50),
      expect.closeTo(40),
    ]);
  });
});
