import type { Spot } from '../spots/spot';
import type { Language } from '../text/localizedText';
import { getHourStartMs } from '../time/cyprusTime';
import { findBestHour, type DayOutlook } from './dayOutlook';
import type { ForecastHour } from './forecastHour';

export interface RankingOptions {
  nowMs: number;
  favouriteIds: readonly string[];
  /** The language of the displayed spot names. */
  language: Language;
}

export interface RankedSpot {
  outlook: DayOutlook;
  /** The hour whose score decides the rank. */
  hour: ForecastHour | null;
}

const UNSCORED_RANK = -1;

/** Orders spots with equal scores: favourites first, then by name. */
export function createTieBreaker({
  favouriteIds,
  language,
}: RankingOptions): (first: Spot, second: Spot) => number {
  const favouriteIdSet = new Set(favouriteIds);
  const collator = new Intl.Collator(language);
  return (first, second) =>
    Number(favouriteIdSet.has(second.id)) - Number(favouriteIdSet.has(first.id)) ||
    collator.compare(first.name[language], second.name[language]);
}

function sortByScore(rankedSpots: RankedSpot[], options: RankingOptions): RankedSpot[] {
  const breakTie = createTieBreaker(options);
  return rankedSpots.sort(
    (first, second) =>
      (second.hour?.score ?? UNSCORED_RANK) - (first.hour?.score ?? UNSCORED_RANK) ||
      breakTie(first.outlook.spot, second.outlook.spot),
  );
}

/** Ranks today's outlooks by the current hour. Spots without a score come last. */
export function rankByCurrentHour(outlooks: readonly DayOutlook[], options: RankingOptions): RankedSpot[] {
  const currentHourMs = getHourStartMs(options.nowMs);
  const rankedSpots = outlooks.map((outlook) => ({
    outlook,
    hour: outlook.hours.find((hour) => hour.timeMs === currentHourMs) ?? null,
  }));
  return sortByScore(rankedSpots, options);
}

/** Ranks the outlooks of one day by their best legal hour. Spots without a score come last. */
export function rankByBestHour(outlooks: readonly DayOutlook[], options: RankingOptions): RankedSpot[] {
  const rankedSpots = outlooks.map((outlook) => ({ outlook, hour: findBestHour(outlook, options.nowMs) }));
  return sortByScore(rankedSpots, options);
}
