import { millisecondsInHour } from 'date-fns/constants';

import type { SpotForecast } from '../forecast/spotForecast';
import { computeLegalHours, type LegalHours } from '../rules/legalHours';
import type { RuleParams } from '../rules/ruleParams';
import type { Spot } from '../spots/spot';
import { getDayStartMs, getHourStartMs } from '../time/cyprusTime';
import { getForecastHour, isScoredHour, type ForecastHour, type ScoredHour } from './forecastHour';
import { isHazardFree } from './verdict';

export interface OutlookHour extends ForecastHour {
  /** Whether any part of the hour is legal. To judge an instant, use `isWithinLegalHours`. */
  isLegal: boolean;
}

/** One spot on one Cyprus day. It does not depend on the current time, so it can be cached. */
export interface DayOutlook {
  spot: Spot;
  forecast: SpotForecast | undefined;
  dayStartMs: number;
  legalHours: LegalHours;
  /** From midnight: 24 hours, or 23 or 25 on the day of a clock change. */
  hours: readonly OutlookHour[];
}

export function computeDayOutlook(
  spot: Spot,
  forecast: SpotForecast | undefined,
  dayStartMs: number,
  rules: RuleParams,
): DayOutlook {
  const dayEndMs = getDayStartMs(dayStartMs, 1);
  const legalHours = computeLegalHours(spot, dayStartMs, rules);
  const hours: OutlookHour[] = [];
  for (let timeMs = dayStartMs; timeMs < dayEndMs; timeMs += millisecondsInHour) {
    const isLegal = timeMs + millisecondsInHour > legalHours.opensAtMs && timeMs < legalHours.closesAtMs;
    hours.push(Object.assign(getForecastHour(spot, forecast, timeMs), { isLegal }));
  }
  return { spot, forecast, dayStartMs, legalHours, hours };
}

/** The start of a legal `hour`, or the opening time if that falls within it. */
export function getLegalStartMs({ legalHours }: DayOutlook, hour: ForecastHour): number {
  return Math.max(hour.timeMs, legalHours.opensAtMs);
}

/** The scored legal hours that are not over at `nowMs`, in time order. */
export function getRemainingLegalHours({ hours, legalHours }: DayOutlook, nowMs: number): ScoredHour[] {
  if (nowMs >= legalHours.closesAtMs) return [];
  const currentHourMs = getHourStartMs(nowMs);
  return hours.filter((hour) => hour.isLegal && hour.timeMs >= currentHourMs).filter(isScoredHour);
}

/** The earliest of the best remaining legal hours. A hazard-free hour wins over any other. */
export function findBestHour(outlook: DayOutlook, nowMs: number): ScoredHour | null {
  const remainingHours = getRemainingLegalHours(outlook, nowMs);
  if (remainingHours.length === 0) return null;
  const hazardFreeHours = remainingHours.filter(isHazardFree);
  const candidates = hazardFreeHours.length > 0 ? hazardFreeHours : remainingHours;
  return candidates.reduce((bestHour, hour) => (hour.score > bestHour.score ? hour : bestHour));
}
