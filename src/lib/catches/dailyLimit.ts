import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { RuleParams } from '../rules/ruleParams';
import { getDayStartMs } from '../time/cyprusTime';
import type { Catch } from './catch';
import { selectCatchesBetween, selectDayCatches, sumWeightGrams, type CatchList } from './catchList';
import { GRAMS_PER_KG } from './measures';
import { getMonthKey } from './monthKey';

/** `unknown`: catches of the period may be missing, and the readable ones do not exceed the limit. */
export type LimitStatus = 'within' | 'reached' | 'exceeded' | 'unknown';

export interface LimitUsage {
  status: LimitStatus;
  limitGrams: number;
  countedGrams: number;
  /** Negative when the limit is exceeded. */
  remainingGrams: number;
  totalGrams: number;
  catchCount: number;
  /** The heaviest fish, which the limit does not count. */
  exemptCatches: Catch[];
  /** Oldest first. */
  countedCatches: Catch[];
}

export interface DailyLimit {
  day: LimitUsage;
  last24Hours: LimitUsage;
}

function classifyRemainder(remainingGrams: number): LimitStatus {
  if (remainingGrams < 0) return 'exceeded';
  return remainingGrams === 0 ? 'reached' : 'within';
}

/** Applies the limit to the catches of one period. Of two equally heavy fish, the earlier one is exempt. */
export function computeLimitUsage(catches: CatchList, rules: RuleParams): LimitUsage {
  const oldestFirst = [...catches].reverse();
  const exemptCatches = [...oldestFirst]
    .sort((first, second) => second.weightGrams - first.weightGrams)
    .slice(0, rules.extraFishAllowed);
  const countedCatches = oldestFirst.filter((record) => !exemptCatches.includes(record));
  const limitGrams = Math.round(rules.dailyKgLimit * GRAMS_PER_KG);
  const countedGrams = sumWeightGrams(countedCatches);
  const remainingGrams = limitGrams - countedGrams;
  return {
    status: classifyRemainder(remainingGrams),
    limitGrams,
    countedGrams,
    remainingGrams,
    totalGrams: sumWeightGrams(catches),
    catchCount: catches.length,
    exemptCatches,
    countedCatches,
  };
}

/** The start of the 24 hours that end with the minute of `timeMs`. */
function getWindowStartMs(timeMs: number): number {
  return (Math.floor(timeMs / millisecondsInMinute) + 1) * millisecondsInMinute - millisecondsInDay;
}

function selectWindowCatches(catches: CatchList, timeMs: number): CatchList {
  const startMs = getWindowStartMs(timeMs);
  return selectCatchesBetween(catches, startMs, startMs + millisecondsInDay);
}

/** The limit on the Cyprus day of `timeMs`, and in the 24 hours that end with the minute of `timeMs`. */
export function computeDailyLimit(
  catches: CatchList,
  unreadablePages: readonly { monthKey: string }[],
  timeMs: number,
  rules: RuleParams,
): DailyLimit {
  function computeUsageSince(startMs: number, periodCatches: CatchList): LimitUsage {
    const usage = computeLimitUsage(periodCatches, rules);
    const monthKeys = [getMonthKey(startMs), getMonthKey(timeMs)];
    const isIncomplete = unreadablePages.some((page) => monthKeys.includes(page.monthKey));
    // A missing catch can only increase the counted weight, so `exceeded` is certain.
    return isIncomplete && usage.status !== 'exceeded' ? { ...usage, status: 'unknown' } : usage;
  }

  return {
    day: computeUsageSince(getDayStartMs(timeMs), selectDayCatches(catches, timeMs)),
    last24Hours: computeUsageSince(getWindowStartMs(timeMs), selectWindowCatches(catches, timeMs)),
  };
}

/** Like `computeDailyLimit`, but `last24Hours` is a later window if a backdated catch is part of an excess in it. */
export function computeCatchLimit(
  catches: CatchList,
  unreadablePages: readonly { monthKey: string }[],
  caughtAtMs: number,
  rules: RuleParams,
): DailyLimit {
  const limit = computeDailyLimit(catches, unreadablePages, caughtAtMs, rules);
  if (limit.last24Hours.status === 'exceeded') return limit;
  for (const laterCatch of selectCatchesBetween(catches, caughtAtMs + 1, caughtAtMs + millisecondsInDay)) {
    if (getWindowStartMs(laterCatch.caughtAtMs) > caughtAtMs) continue;
    const usage = computeLimitUsage(selectWindowCatches(catches, laterCatch.caughtAtMs), rules);
    if (usage.status === 'exceeded') return { ...limit, last24Hours: usage };
  }
  return limit;
}

/** Whether the 24 hours up to `timeMs` exceed the limit although its calendar day does not. */
export function exceedsOnlyRollingLimit(catches: CatchList, timeMs: number, rules: RuleParams): boolean {
  const { day, last24Hours } = computeDailyLimit(catches, [], timeMs, rules);
  return last24Hours.status === 'exceeded' && day.status !== 'exceeded';
}
