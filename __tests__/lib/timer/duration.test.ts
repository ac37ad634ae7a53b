import { formatTimerDuration } from '../../../src/lib/timer/duration';

describe('formatTimerDuration', () => {
  it.each([
    [0, '0:00'],
    [68, '1:08'],
    [600, '10:00'],
    [3599, '59:59'],
    [3605, '1:00:05'],
  ])('formats %d s as %s', (durationS, expectedText) => {
    expect(formatTimerDuration(durationS)).toBe(expectedText);
  });
});
