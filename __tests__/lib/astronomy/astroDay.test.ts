import { computeAstroDay, getMoonPhaseName } from '../../../src/lib/astronomy/astroDay';
import { formatClockTime, getDayKey, getDayStartMs } from '../../../src/lib/time/cyprusTime';

const LIMASSOL = { lat: 34.67, lon: 33.04 };

const computeForDay = (dayKey: string) => computeAstroDay(LIMASSOL, Date.parse(`${dayKey}T10:00:00Z`));

describe('computeAstroDay', () => {
  it.each([
    ['a full moon day', '2027-07-18', ['05:47', '20:00', '20:03', '05:17']],
    ['a day without a moonset', '2027-07-10', ['05:42', '20:03', '12:44', null]],
    ['the 23-hour day, which has no moonrise', '2027-03-28', ['06:41', '19:05', null, '10:08']],
    ['the 25-hour day', '2027-10-31', ['06:07', '16:55', '08:05', '17:56']],
  ])('gives the sun and moon times of %s', (_, dayKey, expectedTimes) => {
    const { sunriseMs, sunsetMs, moonriseMs, moonsetMs } = computeForDay(dayKey);
    const times = [sunriseMs, sunsetMs, moonriseMs, moonsetMs].map(
      (timeMs) => timeMs && formatClockTime(timeMs),
    );
    expect(times).toEqual(expectedTimes);
  });

  it('has no moonrise between a rise before midnight and one after the next midnight', () => {
    const [before, skipped, after] = ['2027-07-26', '2027-07-27', '2027-07-28'].map(computeForDay);
    expect(formatClockTime(before.moonriseMs!)).toMatch(/^23:/);
    expect(skipped.moonriseMs).toBeNull();
    expect(formatClockTime(after.moonriseMs!)).toMatch(/^00:/);
  });

  it('uses the Cyprus day at midnight, when the UTC date is still the previous one', () => {
    const { sunriseMs, moonriseMs } = computeAstroDay(
      LIMASSOL,
      getDayStartMs(Date.parse('2027-07-18T10:00:00Z')),
    );
    expect([getDayKey(sunriseMs), getDayKey(moonriseMs!)]).toEqual(['2027-07-18', '2027-07-18']);
  });
});

describe('getMoonPhaseName', () => {
  it.each([
    ['2027-07-10', 'first_quarter'],
    ['2027-07-18', 'full'],
    ['2027-07-30', 'waning_crescent'],
    ['2027-08-02', 'new'],
  ])('names the phase of %s as %s', (dayKey, expectedName) => {
    expect(getMoonPhaseName(computeForDay(dayKey).moonPhase)).toBe(expectedName);
  });
});
