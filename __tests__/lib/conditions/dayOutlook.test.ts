import { findBestHour } from '../../../src/lib/conditions/dayOutlook';
import { formatClockTime } from '../../../src/lib/time/cyprusTime';
import { buildOutlookFixture, getFixtureTimeMs } from '../../support/forecastFixtures';

describe('computeDayOutlook', () => {
  it.each([
    ['2027-07-10T00:00:00+03:00', 24, '05:00', '20:00'],
    ['2027-03-28T00:00:00+02:00', 23, '06:00', '19:00'],
    ['2027-10-31T00:00:00+03:00', 25, '06:00', '16:00'],
  ])('the day from %s has %d hours, legal from %s to %s', (dayStart, hourCount, firstLegal, lastLegal) => {
    const { hours } = buildOutlookFixture(undefined, undefined, Date.parse(dayStart));
    const legalTimes = hours.filter(({ isLegal }) => isLegal).map(({ timeMs }) => formatClockTime(timeMs));
    expect(hours).toHaveLength(hourCount);
    expect([legalTimes[0], legalTimes.at(-1)]).toEqual([firstLegal, lastLegal]);
  });
});

describe('findBestHour', () => {
  const midnightMs = getFixtureTimeMs(0);
  const risingWindOutlook = buildOutlookFixture((hour) => ({ windSpeedKmh: hour }));

  it('ignores better hours before opening', () => {
    expect(findBestHour(risingWindOutlook, midnightMs)).toMatchObject({
      timeMs: getFixtureTimeMs(5),
      score: 90,
    });
  });

  it('counts the current hour but no earlier one', () => {
    expect(findBestHour(risingWindOutlook, getFixtureTimeMs(14.5))?.timeMs).toBe(getFixtureTimeMs(14));
  });

  it('is null after closing, even within an hour that started legal', () => {
    expect(findBestHour(risingWindOutlook, getFixtureTimeMs(20.25))).toBeNull();
  });

  it('prefers a hazard-free hour to a higher score with a hazard', () => {
    const outlook = buildOutlookFixture((hour) => (hour === 15 ? { windSpeedKmh: 20 } : { weatherCode: 95 }));
    expect(findBestHour(outlook, midnightMs)).toMatchObject({ timeMs: getFixtureTimeMs(15), score: 74 });
  });

  it('falls back to the best hazardous hour', () => {
    const outlook = buildOutlookFixture(() => ({ weatherCode: 95 }));
    expect(findBestHour(outlook, midnightMs)).toMatchObject({ timeMs: getFixtureTimeMs(5), weatherCode: 95 });
  });

  it('is null when no hour has a score', () => {
    const outlook = buildOutlookFixture(() => ({ waveHeightM: null }));
    expect(findBestHour(outlook, midnightMs)).toBeNull();
  });
});
