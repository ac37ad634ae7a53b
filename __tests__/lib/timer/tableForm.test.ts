import { stepParameter, tableFormSchema, toTableFormValues } from '../../../src/lib/timer/tableForm';
import { buildTableConfigFixture } from '../../support/timerFixtures';

const VALUES = toTableFormValues(buildTableConfigFixture());

describe('tableFormSchema', () => {
  it('accepts surrounding spaces and an empty best hold', () => {
    expect(tableFormSchema.parse({ ...VALUES, holdS: ' 45 ' })).toMatchObject({ holdS: 45, bestHoldS: null });
  });

  it.each(['', '9', '601', '30,5', '-30', '1:30', '3e1'])('rejects the hold "%s" at its field', (holdS) => {
    expect(tableFormSchema.safeParse({ ...VALUES, holdS }).error?.issues[0].path).toEqual(['holdS']);
  });

  it('ignores an invalid hidden field of a CO2 table', () => {
    expect(tableFormSchema.safeParse({ ...VALUES, kind: 'co2', roundCount: '' }).success).toBe(true);
  });
});

describe('stepParameter', () => {
  it.each([
    ['roundCount', '6', 1, 7],
    ['roundCount', '20', 1, 20],
    ['holdS', '47', 1, 50],
    ['holdS', '47', -1, 45],
    ['holdS', '10', -1, 10],
    ['holdS', '999', -1, 600],
    ['bestHoldS', '', 1, 60],
  ] as const)('steps %s from "%s" in direction %d to %d', (parameter, text, direction, expectedValue) => {
    expect(stepParameter(parameter, text, direction)).toBe(expectedValue);
  });
});
