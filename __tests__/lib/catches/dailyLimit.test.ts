import fc from 'fast-check';

import { RULE_PARAMS } from '../../../src/data/ruleParams';
import { computeCatchLimit, computeDailyLimit, computeLimitUsage } from '../../../src/lib/catches/dailyLimit';
import { buildCatchListFixture } from '../../support/buildCatchFixture';

const NOW_MS = Date.parse('2027-07-10T06:00:00Z');

function buildCatches(weightsGrams: number[]) {
  return buildCatchListFixture(weightsGrams.map((weightGrams) => ({ weightGrams })));
}

function buildTimedCatches(weightsGramsByTime: Record<string, number>) {
  return buildCatchListFixture(
    Object.entries(weightsGramsByTime).map(([time, weightGrams]) => ({
      caughtAtMs: Date.parse(time),
      weightGrams,
    })),
  );
}

describe('computeLimitUsage', () => {
  it.each([
    [[], 0, 'within'],
    [[40_000], 0, 'within'],
    [[3000, 2000, 1500], 3500, 'within'],
    [[3300, 2500, 2500], 5000, 'reached'],
    [[3300, 2500, 2501], 5001, 'exceeded'],
    [[6000, 6000], 6000, 'exceeded'],
  ])('counts %j g as %d g: %s', (weightsGrams, countedGrams, status) => {
    expect(computeLimitUsage(buildCatches(weightsGrams), RULE_PARAMS)).toMatchObject({
      countedGrams,
      status,
    });
  });

  it('exempts the earlier of two equally heavy fish', () => {
    const usage = computeLimitUsage(buildCatches([500, 2000, 2000]), RULE_PARAMS);
    expect(usage.exemptCatches).toMatchObject([{ id: 'catch-2' }]);
  });

  it('counts the total less the heaviest fish for any weights', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 10, max: 100_000 }), { minLength: 1 }), (weightsGrams) => {
        const totalGrams = weightsGrams.reduce((sum, weightGrams) => sum + weightGrams);
        expect(computeLimitUsage(buildCatches(weightsGrams), RULE_PARAMS)).toMatchObject({
          totalGrams,
          countedGrams: totalGrams - Math.max(...weightsGrams),
        });
      }),
      { seed: 1 },
    );
  });
});

describe('computeDailyLimit', () => {
  it('starts the day at Cyprus midnight', () => {
    const catches = buildTimedCatches({ '2027-07-09T20:59:59Z': 1000, '2027-07-09T21:00:00Z': 2000 });
    expect(computeDailyLimit(catches, [], NOW_MS, RULE_PARAMS).day.totalGrams).toBe(2000);
  });

  it("adds yesterday evening's fish to the last 24 hours", () => {
    const catches = buildTimedCatches({
      '2027-07-09T06:00:00Z': 9000,
      '2027-07-09T15:00:00Z': 4000,
      '2027-07-09T16:00:00Z': 3000,
      '2027-07-10T05:00:00Z': 2500,
    });
    expect(computeDailyLimit(catches, [], NOW_MS, RULE_PARAMS)).toMatchObject({
      day: { status: 'within', countedGrams: 0 },
      last24Hours: { status: 'exceeded', countedGrams: 5500 },
    });
  });

  it('is unknown when a page of the current month is unreadable', () => {
    const { day } = computeDailyLimit(buildCatches([500]), [{ monthKey: '2027-07' }], NOW_MS, RULE_PARAMS);
    expect(day.status).toBe('unknown');
  });

  it('is exceeded when the readable catches alone exceed the limit', () => {
    const { day } = computeDailyLimit(
      buildCatches([6000, 6000]),
      [{ monthKey: '2027-07' }],
      NOW_MS,
      RULE_PARAMS,
    );
    expect(day.status).toBe('exceeded');
  });

  it('lets an unreadable previous month affect only the 24 hours that reach into it', () => {
    const firstOfJulyMs = Date.parse('2027-07-01T06:00:00Z');
    expect(computeDailyLimit([], [{ monthKey: '2027-06' }], firstOfJulyMs, RULE_PARAMS)).toMatchObject({
      day: { status: 'within' },
      last24Hours: { status: 'unknown' },
    });
  });
});

describe('computeCatchLimit', () => {
  it.each([
    ['2027-07-10T09:01:00Z', { status: 'exceeded', countedGrams: 6000 }],
    ['2027-07-10T09:00:30Z', { status: 'within', countedGrams: 0 }],
  ])('checks the later windows that contain a catch backdated to %s', (time, expectedUsage) => {
    const catches = buildTimedCatches({
      [time]: 3000,
      '2027-07-11T08:00:00Z': 4000,
      '2027-07-11T09:00:00Z': 3000,
    });
    expect(computeCatchLimit(catches, [], Date.parse(time), RULE_PARAMS).last24Hours).toMatchObject(
      expectedUsage,
    );
  });
});
