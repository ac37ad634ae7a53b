import { RULE_PARAMS } from '../../../src/data/ruleParams';
import { isTripExpired, listTripReminders, type Trip } from '../../../src/lib/trip/trip';
import { clampDueBackMs, computeTripWindow } from '../../../src/lib/trip/tripWindow';
import { POSITIONS } from '../../support/positions';

function toMs(clockTime: string, day = '2027-07-10'): number {
  return Date.parse(`${day}T${clockTime}+03:00`);
}

function computeWindowAt(clockTime: string) {
  return computeTripWindow(POSITIONS.openWater, toMs(clockTime), RULE_PARAMS);
}

const TRIP: Trip = {
  spotId: 'lim-08',
  spotName: { en: 'Pissouri Bay', el: 'Κόλπος Πισσουρίου' },
  position: POSITIONS.openWater,
  dueBackAtMs: toMs('12:00'),
  closesAtMs: toMs('20:04'),
};

describe('listTripReminders', () => {
  it('reminds at the time due back and 30 minutes before closing', () => {
    expect(listTripReminders(TRIP, toMs('09:00'))).toEqual([
      { kind: 'due_back', atMs: toMs('12:00') },
      { kind: 'closing', atMs: toMs('19:34') },
    ]);
  });

  it('omits a reminder that is less than 2 s ahead', () => {
    expect(listTripReminders(TRIP, toMs('19:33:59'))).toEqual([]);
  });
});

describe('isTripExpired', () => {
  it('expires exactly an hour after closing', () => {
    expect(isTripExpired(TRIP, toMs('21:03:59'))).toBe(false);
    expect(isTripExpired(TRIP, toMs('21:04'))).toBe(true);
  });
});

describe('computeTripWindow', () => {
  it('starts at the opening time before dawn', () => {
    expect(computeWindowAt('04:30')).toMatchObject({ isTomorrow: false, startsAtMs: toMs('05:45') });
  });

  it('plans for tomorrow from closing time', () => {
    expect(computeWindowAt('20:04')).toMatchObject({
      isTomorrow: true,
      startsAtMs: toMs('05:45', '2027-07-11'),
    });
  });
});

describe('clampDueBackMs', () => {
  it.each([
    ['12:07', '12:00'],
    ['08:00', '09:30'],
    ['23:00', '21:00'],
  ])('turns %s into %s', (clockTime, expectedClockTime) => {
    expect(clampDueBackMs(computeWindowAt('09:07'), toMs(clockTime))).toBe(toMs(expectedClockTime));
  });
});
