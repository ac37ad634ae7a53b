import { millisecondsInHour } from 'date-fns/constants';

import { getRemainingLegalHours, type DayOutlook } from './dayOutlook';
import { MIN_FAIR_SCORE } from './diveScore';
import type { ScoredHour } from './forecastHour';
import { createTieBreaker, type RankingOptions } from './ranking';
import { isHazardFree } from './verdict';

export interface DiveWindow {
  outlook: DayOutlook;
  startMs: number;
  endMs: number;
  /** The hour that the window is built around. Its score is the window's score. */
  hour: ScoredHour;
}

const MIN_WINDOW_DURATION_MS = 2 * millisecondsInHour;
const MAX_SCORE_DROP = 10;

function getDurationMs({ startMs, endMs }: DiveWindow): number {
  return endMs - startMs;
}

/** The run of consecutive `candidates` around `hour` that score at most 10 points below it. */
function findRunAround(
  hour: ScoredHour,
  candidates: readonly ScoredHour[],
): { startMs: number; endMs: number } {
  const eligibleTimesMs = candidates
    .filter(({ score }) => score >= hour.score - MAX_SCORE_DROP)
    .map(({ timeMs }) => timeMs);
  let startMs = hour.timeMs;
  let endMs = hour.timeMs;
  while (eligibleTimesMs.includes(startMs - millisecondsInHour)) startMs -= millisecondsInHour;
  while (eligibleTimesMs.includes(endMs)) endMs += millisecondsInHour;
  return { startMs, endMs };
}

/**
 * The best window of one spot on one day, clipped to `nowMs` and to legal hours. When the run around the
 * best hour is too short the next best hour is tried, so one calm hour at dusk does not hide a good morning.
 */
export function findDiveWindow(outlook: DayOutlook, nowMs: number): DiveWindow | null {
  const candidates = getRemainingLegalHours(outlook, nowMs)
    .filter((hour) => hour.score >= MIN_FAIR_SCORE && isHazardFree(hour))
    .sort((first, second) => second.score - first.score || first.timeMs - second.timeMs);
  for (const hour of candidates) {
    const run = findRunAround(hour, candidates);
    const startMs = Math.max(run.startMs, nowMs, outlook.legalHours.opensAtMs);
    const endMs = Math.min(run.endMs, outlook.legalHours.closesAtMs);
    if (endMs - startMs >= MIN_WINDOW_DURATION_MS) return { outlook, startMs, endMs, hour };
  }
  return null;
}

/** The best window among the spots of one day: the highest score, then the longest. */
export function findBestWindow(outlooks: readonly DayOutlook[], options: RankingOptions): DiveWindow | null {
  const breakTie = createTieBreaker(options);
  const windows = outlooks
    .flatMap((outlook) => findDiveWindow(outlook, options.nowMs) ?? [])
    .sort(
      (first, second) =>
        second.hour.score - first.hour.score ||
        getDurationMs(second) - getDurationMs(first) ||
        breakTie(first.outlook.spot, second.outlook.spot),
    );
  return windows[0] ?? null;
}

/** The day to offer a window for: 0 for today, or 1 once no window fits before closing time. */
export function getWindowDayOffset(todayOutlooks: readonly DayOutlook[], nowMs: number): 0 | 1 {
  const canFitToday = todayOutlooks.some(
    ({ legalHours }) => legalHours.closesAtMs - nowMs >= MIN_WINDOW_DURATION_MS,
  );
  return canFitToday ? 0 : 1;
}
