import fc from 'fast-check';

import { formatClockTime, fromWallClock, getDayKey, getDayStartMs } from '../../../src/lib/time/cyprusTime';
import { isInSeason } from '../../../src/lib/time/season';

describe('Cyprus time', () => {
  it('agrees with the Asia/Nicosia zone of Intl', () => {
    const formatter = new Intl.DateTimeFormat('sv-SE', {
      timeZone: 'Asia/Nicosia',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const instants = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01') });

    fc.assert(
      fc.property(instants, (timeMs) => {
        expect(`${getDayKey(timeMs)} ${formatClockTime(timeMs)}`).toBe(formatter.format(timeMs));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it.each([
    ['2027-03-28T00:59:00Z', '02:59'],
    ['2027-03-28T01:00:00Z', '04:00'],
    ['2027-10-31T00:59:00Z', '03:59'],
    ['2027-10-31T01:00:00Z', '03:00'],
  ])('shows %s as %s at a clock change', (instant, expectedTime) => {
    expect(formatClockTime(Date.parse(instant))).toBe(expectedTime);
  });

  it.each([
    ['2027-03-28T10:00:00Z', 23],
    ['2027-10-31T10:00:00Z', 25],
  ])('gives the day of %s %i hours', (instant, expectedHourCount) => {
    const timeMs = Date.parse(instant);

    expect((getDayStartMs(timeMs, 1) - getDayStartMs(timeMs)) / 3_600_000).toBe(expectedHourCount);
  });

  it('resolves a repeated wall-clock time to its first occurrence', () => {
    expect(fromWallClock({ year: 2027, month: 10, day: 31, hour: 3, minute: 30 })).toBe(
      Date.parse('2027-10-31T00:30:00Z'),
    );
  });
});

describe('isInSeason', () => {
  it.each([
    ['2027-05-31T20:59:00Z', false],
    ['2027-05-31T21:00:00Z', true],
    ['2027-09-30T20:59:00Z', true],
    ['2027-09-30T21:00:00Z', false],
  ])('changes at Cyprus midnight: %s is %s', (instant, expected) => {
    expect(isInSeason({ start: '06-01', end: '09-30' }, Date.parse(instant))).toBe(expected);
  });

  it('spans the new year', () => {
    expect(isInSeason({ start: '11-01', end: '04-30' }, Date.parse('2027-01-15T10:00:00Z'))).toBe(true);
  });
});
