import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import type { DayOutlook } from '../../../src/lib/conditions/dayOutlook';
import { findBestWindow, findDiveWindow, getWindowDayOffset } from '../../../src/lib/conditions/diveWindow';
import { formatClockTime } from '../../../src/lib/time/cyprusTime';
import { buildOutlookFixture, buildSpotFixture, getFixtureTimeMs } from '../../support/forecastFixtures';

function formatWindow(outlook: DayOutlook, nowHour = 0): string | null {
  const window = findDiveWindow(outlook, getFixtureTimeMs(nowHour));
  return window && `${formatClockTime(window.startMs)}-${formatClockTime(window.endMs)} ${window.hour.score}`;
}

describe('findDiveWindow', () => {
  it('is clipped to legal hours', () => {
    expect(formatWindow(buildOutlookFixture())).toBe('05:43-20:03 96');
  });

  it('is clipped to the current time', () => {
    expect(formatWindow(buildOutlookFixture(), 9.5)).toBe('09:30-20:03 96');
  });

  it('includes hours 10 points below the best and excludes those 11 below', () => {
    const speedsKmh: Record<number, number> = { 8: 9, 9: 0, 10: 9 };
    const outlook = buildOutlookFixture((hour) => ({ windSpeedKmh: speedsKmh[hour] ?? 10 }));
    expect(formatWindow(outlook)).toBe('08:00-11:00 96');
  });

  it.each([{ weatherCode: 95 }, { windGustKmh: null }, { waveHeightM: null }])(
    'ends before an hour with %j',
    (values) => {
      const outlook = buildOutlookFixture((hour) => (hour === 10 ? values : {}));
      expect(formatWindow(outlook)).toBe('05:43-10:00 96');
    },
  );

  it('continues through high UV', () => {
    expect(formatWindow(buildOutlookFixture(() => ({ uvIndex: 11 })))).toBe('05:43-20:03 96');
  });

  it('uses the next best hour when the best one is isolated', () => {
    const outlook = buildOutlookFixture((hour) => (hour === 19 ? {} : { windSpeedKmh: hour < 10 ? 2 : 20 }));
    expect(formatWindow(outlook)).toBe('05:43-10:00 94');
  });

  it('is null with less than 2 legal hours left', () => {
    expect(formatWindow(buildOutlookFixture(), 18.25)).toBeNull();
  });

  it('is null when every score is below 40', () => {
    expect(formatWindow(buildOutlookFixture(() => ({ waveHeightM: 1.4, swellHeightM: 1.4 })))).toBeNull();
  });

  it('is never short, illegal, past, red or hazardous', () => {
    const hourArbitrary = fc.record({
      waveHeightM: fc.constantFrom(0.2, 0.4, 1.4, 1.6),
      swellHeightM: fc.constantFrom(0.9, 1.2),
    });
    const dayArbitrary = fc.array(hourArbitrary, { minLength: 24, maxLength: 24 });
    const property = fc.property(dayArbitrary, fc.nat(95), (rows, quarterHourIndex) => {
      const nowMs = getFixtureTimeMs(quarterHourIndex / 4);
      const outlook = buildOutlookFixture((hour) => rows[hour]);
      const window = findDiveWindow(outlook, nowMs);
      fc.pre(window !== null);
      const { startMs, endMs } = window;
      const hours = outlook.hours.filter(
        ({ timeMs }) => timeMs + millisecondsInHour > startMs && timeMs < endMs,
      );
      expect(startMs).toBeGreaterThanOrEqual(Math.max(nowMs, outlook.legalHours.opensAtMs));
      expect(endMs).toBeLessThanOrEqual(outlook.legalHours.closesAtMs);
      expect(endMs - startMs).toBeGreaterThanOrEqual(2 * millisecondsInHour);
      expect(hours.filter((hour) => hour.score! < 40 || hour.waveHeightM! > 1.5)).toEqual([]);
    });
    fc.assert(property, { seed: 3 });
  });
});

describe('findBestWindow', () => {
  const options = { nowMs: getFixtureTimeMs(0), favouriteIds: [], language: 'en' } as const;
  const windyOutlook = buildOutlookFixture(() => ({ windSpeedKmh: 5 }), buildSpotFixture({ id: 'windy' }));
  const shortOutlook = buildOutlookFixture(
    (hour) => (hour > 8 ? { weatherCode: 95 } : {}),
    buildSpotFixture({ id: 'short' }),
  );
  const longOutlook = buildOutlookFixture(undefined, buildSpotFixture({ id: 'long' }));

  it('selects the highest score', () => {
    expect(findBestWindow([windyOutlook, shortOutlook], options)?.outlook.spot.id).toBe('short');
  });

  it('selects the longer of two windows with equal scores', () => {
    expect(findBestWindow([shortOutlook, longOutlook], options)?.outlook.spot.id).toBe('long');
  });

  it('selects the favourite among equal windows', () => {
    const window = findBestWindow([buildOutlookFixture(), longOutlook], {
      ...options,
      favouriteIds: ['long'],
    });
    expect(window?.outlook.spot.id).toBe('long');
  });

  it('is null when no spot has a window', () => {
    expect(findBestWindow([shortOutlook], { ...options, nowMs: getFixtureTimeMs(12) })).toBeNull();
  });
});

describe('getWindowDayOffset', () => {
  it.each([
    [2, 0],
    [18, 0],
    [18.25, 1],
    [23, 1],
  ])('at hour %d is %d', (nowHour, expectedOffset) => {
    expect(getWindowDayOffset([buildOutlookFixture()], getFixtureTimeMs(nowHour))).toBe(expectedOffset);
  });
});
