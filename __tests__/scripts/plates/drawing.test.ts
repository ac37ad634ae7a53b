import { getBounds, parsePoints } from '../../../scripts/plates/drawing/geometry';
import { createProfile } from '../../../scripts/plates/drawing/profile';
import { buildRibbon } from '../../../scripts/plates/drawing/ribbon';
import { createSampler, sampleSpline } from '../../../scripts/plates/drawing/spline';
import { formatPath } from '../../../scripts/plates/drawing/svg';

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
});
