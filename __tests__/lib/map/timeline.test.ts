import { RULE_PARAMS } from '../../../src/data/ruleParams';
import { computeTimelineDays, getTimelineTimeMs } from '../../../src/lib/map/timeline';

const NOW_MS = Date.parse('2027-07-10T06:20:00Z');
const POSITION = { lat: 35, lon: 33 };

function getMidnightIndexes(nowMs: number) {
  return computeTimelineDays(nowMs, POSITION, RULE_PARAMS).map(({ span }) => Math.round(span.start * 167));
}

describe('timeline', () => {
  it('starts at the current minute', () => {
    expect(getTimelineTimeMs(NOW_MS, 0)).toBe(NOW_MS);
  });

  it('continues in whole hours', () => {
    expect(getTimelineTimeMs(NOW_MS, 167)).toBe(Date.parse('2027-07-17T05:00:00Z'));
  });

  it('starts each day at Cyprus midnight', () => {
    expect(getMidnightIndexes(NOW_MS)).toEqual([0, 15, 39, 63, 87, 111, 135, 159]);
  });

  it('gives 25 hours to the day on which summer time ends', () => {
    expect(getMidnightIndexes(Date.parse('2027-10-30T06:00:00Z')).slice(0, 4)).toEqual([0, 15, 40, 64]);
  });

  it('has no legal span left today after closing time', () => {
    const [today] = computeTimelineDays(Date.parse('2027-07-10T19:00:00Z'), POSITION, RULE_PARAMS);
    expect(today.legalSpan).toEqual({ start: 0, end: 0 });
  });
});
