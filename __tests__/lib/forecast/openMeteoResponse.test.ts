import fc from 'fast-check';
import { ZodError } from 'zod';

import { MARINE_ENDPOINT, WEATHER_ENDPOINT } from '../../../src/lib/forecast/openMeteoRequest';
import { joinByTimestamp, parseHourlyResponse } from '../../../src/lib/forecast/openMeteoResponse';

const START_S = Date.parse('2027-07-10T06:00:00Z') / 1000;

function buildBody(columns: Record<string, unknown[]>, startHour = 0): string {
  const time = Object.values(columns)[0].map((_, hourIndex) => START_S + (startHour + hourIndex) * 3600);
  return JSON.stringify({ hourly: { time, ...columns } });
}

function parseAndJoin(marineBody: string, weatherBody: string) {
  return joinByTimestamp(
    parseHourlyResponse(MARINE_ENDPOINT, marineBody),
    parseHourlyResponse(WEATHER_ENDPOINT, weatherBody),
  );
}

const columnArbitrary = fc.array(fc.option(fc.nat(5000).map((hundredths) => hundredths / 100)), {
  minLength: 1,
});

describe('parseHourlyResponse', () => {
  it('maps known variables to fields and keeps null distinct from zero', () => {
    const body = buildBody({ wave_height: [0.4, null, 0], wind_wave_height: [1, 1, 1] });
    expect(parseHourlyResponse(MARINE_ENDPOINT, body)).toEqual({
      startMs: Date.parse('2027-07-10T06:00:00Z'),
      hourCount: 3,
      columns: { waveHeightM: [0.4, null, 0] },
    });
  });

  it('treats a negative speed as missing and keeps a negative temperature', () => {
    const body = buildBody({ wind_speed_10m: [-999], temperature_2m: [-1] });
    expect(parseHourlyResponse(WEATHER_ENDPOINT, body).columns).toEqual({
      windSpeedKmh: [null],
      airTempC: [-1],
    });
  });

  it.each([
    ['no hours', { time: [] }],
    ['times without a zone', { time: ['2027-07-10T06:00'] }],
    ['a gap in the times', { time: [START_S, START_S + 7200] }],
    ['times off the hour', { time: [START_S + 900] }],
    ['a short column', { wave_height: [1, 1], swell_wave_height: [1] }],
    ['a text value', { wave_height: ['0.4'] }],
    ['too many hours', { wave_height: Array(1001).fill(0) }],
  ])('rejects %s', (_, columns) => {
    expect(() => parseHourlyResponse(MARINE_ENDPOINT, buildBody(columns))).toThrow(ZodError);
  });

  it('rejects every truncation of a valid body', () => {
    const property = fc.property(columnArbitrary, fc.nat(), (column, length) => {
      const body = buildBody({ wave_height: column });
      expect(() => parseHourlyResponse(MARINE_ENDPOINT, body.slice(0, length % body.length))).toThrow(/JSON/);
    });
    fc.assert(property, { seed: 4 });
  });

  it('gives a valid column or a validation error for any JSON value', () => {
    const valueArbitrary = fc.oneof(fc.jsonValue(), fc.tuple(fc.jsonValue({ maxDepth: 0 })));
    const property = fc.property(valueArbitrary, (value) => {
      const body = JSON.stringify({ hourly: { time: [START_S], wave_height: value } });
      try {
        const [heightM, ...otherValues] = parseHourlyResponse(MARINE_ENDPOINT, body).columns.waveHeightM!;
        return otherValues.length === 0 && (heightM === null || (Number.isFinite(heightM) && heightM >= 0));
      } catch (error) {
        return error instanceof ZodError;
      }
    });
    fc.assert(property, { seed: 5, numRuns: 500 });
  });
});

describe('joinByTimestamp', () => {
  it('aligns a weather response that starts an hour later', () => {
    const { columns } = parseAndJoin(
      buildBody({ wave_height: [1, 2, 3] }),
      buildBody({ wind_speed_10m: [20, 30, 40] }, 1),
    );
    expect(columns).toMatchObject({ waveHeightM: [1, 2, 3], windSpeedKmh: [null, 20, 30] });
  });

  it('fills an absent variable with null', () => {
    const { columns } = parseAndJoin(
      buildBody({ wave_height: [1, 2] }),
      buildBody({ wind_speed_10m: [5, 6] }),
    );
    expect(columns).toMatchObject({ currentSpeedKmh: [null, null], windGustKmh: [null, null] });
  });

  it('keeps every weather value at its own timestamp', () => {
    const startHourArbitrary = fc.integer({ min: -12, max: 12 });
    const property = fc.property(
      columnArbitrary,
      columnArbitrary,
      startHourArbitrary,
      (heightsM, speedsKmh, startHour) => {
        const speedsByHour = new Map(speedsKmh.map((speedKmh, index) => [startHour + index, speedKmh]));
        const { columns } = parseAndJoin(
          buildBody({ wave_height: heightsM }),
          buildBody({ wind_speed_10m: speedsKmh }, startHour),
        );
        expect(columns.windSpeedKmh).toEqual(heightsM.map((_, hour) => speedsByHour.get(hour) ?? null));
      },
    );
    fc.assert(property, { seed: 6 });
  });
});
