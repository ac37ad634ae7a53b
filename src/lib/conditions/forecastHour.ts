import { millisecondsInHour } from 'date-fns/constants';

import { getHourIndex, type ForecastSeries, type Measurements } from '../forecast/spotForecast';
import type { Spot } from '../spots/spot';
import { getHourStartMs } from '../time/cyprusTime';
import { computeDiveScore, estimateVisibilityM, type ScoreInputs } from './diveScore';
import { classifyWindDirection, type WindClass } from './wind';

export interface ForecastHour extends Measurements {
  /** The start of the hour. */
  timeMs: number;
  windClass: WindClass | null;
  visibilityEstM: number | null;
  score: number | null;
}

export type ScoredHour = ForecastHour & ScoreInputs & { visibilityEstM: number; score: number };

function hasScoreInputs(hour: ForecastHour): hour is ForecastHour & ScoreInputs {
  return (
    hour.waveHeightM !== null &&
    hour.swellHeightM !== null &&
    hour.windSpeedKmh !== null &&
    hour.windClass !== null
  );
}

export function isScoredHour<Hour extends ForecastHour>(hour: Hour): hour is Hour & ScoredHour {
  return hour.score !== null;
}

/** The hour that contains `timeMs`. Every value is null without a `forecast`, or outside its range. */
export function getForecastHour(
  spot: Spot,
  forecast: ForecastSeries | undefined,
  timeMs: number,
): ForecastHour {
  const columns = forecast?.columns;
  const hourIndex = forecast ? getHourIndex(forecast, timeMs) : 0;
  const windDirDeg = columns?.windDirDeg[hourIndex] ?? null;
  const hour: ForecastHour = {
    timeMs: getHourStartMs(timeMs),
    waveHeightM: columns?.waveHeightM[hourIndex] ?? null,
    waveDirDeg: columns?.waveDirDeg[hourIndex] ?? null,
    wavePeriodS: columns?.wavePeriodS[hourIndex] ?? null,
    swellHeightM: columns?.swellHeightM[hourIndex] ?? null,
    swellPeriodS: columns?.swellPeriodS[hourIndex] ?? null,
    seaTempC: columns?.seaTempC[hourIndex] ?? null,
    currentSpeedKmh: columns?.currentSpeedKmh[hourIndex] ?? null,
    currentDirDeg: columns?.currentDirDeg[hourIndex] ?? null,
    windSpeedKmh: columns?.windSpeedKmh[hourIndex] ?? null,
    windDirDeg,
    windGustKmh: columns?.windGustKmh[hourIndex] ?? null,
    airTempC: columns?.airTempC[hourIndex] ?? null,
    uvIndex: columns?.uvIndex[hourIndex] ?? null,
    weatherCode: columns?.weatherCode[hourIndex] ?? null,
    precipitationMm: columns?.precipitationMm[hourIndex] ?? null,
    windClass: windDirDeg === null ? null : classifyWindDirection(windDirDeg, spot.coastBearingDeg),
    visibilityEstM: null,
    score: null,
  };
  if (hasScoreInputs(hour)) {
    hour.visibilityEstM = estimateVisibilityM(hour);
    hour.score = computeDiveScore(hour);
  }
  return hour;
}

export function hasScoredHour(spot: Spot, forecast: ForecastSeries): boolean {
  return forecast.columns.waveHeightM.some((_, hourIndex) =>
    isScoredHour(getForecastHour(spot, forecast, forecast.startMs + hourIndex * millisecondsInHour)),
  );
}
