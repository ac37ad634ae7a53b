import type { Spot } from '../spots/spot';
import type { Language } from '../text/localizedText';
import type { DayOutlook } from './dayOutlook';
import type { ForecastHour } from './forecastHour';
import { findHeadlineHour } from './headlineHour';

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

/** Ranks the outlooks of one day by their headline hour. Spots without a score come last. */
export function rankSpots(outlooks: readonly DayOutlook[], options: RankingOptions): RankedSpot[] {
  const breakTie = createTieBreaker(options);
  return outlooks
    .map((outlook) => ({ outlook, hour: findHeadlineHour(outlook, options.nowMs) }))
    .sort(
      (first, second) =>
        (second.hour?.score ?? UNSCORED_RANK) - (first.hour?.score ?? UNSCORED_RANK) ||
        breakTie(first.outlook.spot, second.outlook.spot),
    );
}
