import { fromWallClock, toWallClock } from '../time/cyprusTime';
import { isProhibited, type Catch } from './catch';
import { countCatchDays, selectCatchesBetween, sumWeightGrams, type CatchList } from './catchList';

const MONTHS_PER_YEAR = 12;

export interface MonthTotal {
  monthStartMs: number;
  catchCount: number;
}

/** A season is a calendar year, the period of a licence. */
export interface SeasonSummary {
  catchCount: number;
  totalGrams: number;
  dayCount: number;
  speciesCount: number;
  /** January to December. */
  months: MonthTotal[];
}

export interface PersonalBest {
  heaviest: Catch;
  catchCount: number;
}

function getFirstDayMs(year: number, month: number): number {
  return fromWallClock({ year, month, day: 1, hour: 0, minute: 0 });
}

function selectSeasonCatches(catches: CatchList, year: number): CatchList {
  return selectCatchesBetween(catches, getFirstDayMs(year, 1), getFirstDayMs(year + 1, 1));
}

/** The years that have a catch, newest first. */
export function listSeasonYears(catches: CatchList): number[] {
  const years: number[] = [];
  for (let index = 0; index < catches.length;) {
    const { year } = toWallClock(catches[index].caughtAtMs);
    years.push(year);
    index += selectSeasonCatches(catches, year).length;
  }
  return years;
}

export function summarizeSeason(catches: CatchList, year: number): SeasonSummary {
  const seasonCatches = selectSeasonCatches(catches, year);
  return {
    catchCount: seasonCatches.length,
    totalGrams: sumWeightGrams(seasonCatches),
    dayCount: countCatchDays(seasonCatches),
    speciesCount: new Set(seasonCatches.map((record) => record.speciesId)).size,
    months: Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
      const monthStartMs = getFirstDayMs(year, monthIndex + 1);
      const monthEndMs = getFirstDayMs(year, monthIndex + 2);
      return {
        monthStartMs,
        catchCount: selectCatchesBetween(seasonCatches, monthStartMs, monthEndMs).length,
      };
    }),
  };
}

/** The heaviest fish of each species, heaviest first. Protected and undersize catches set no record. */
export function listPersonalBests(catches: CatchList): PersonalBest[] {
  const bestsBySpeciesId = new Map<string, PersonalBest>();
  for (const record of catches) {
    if (isProhibited(record)) continue;
    const best = bestsBySpeciesId.get(record.speciesId) ?? { heaviest: record, catchCount: 0 };
    best.catchCount += 1;
    if (record.weightGrams >= best.heaviest.weightGrams) best.heaviest = record;
    bestsBySpeciesId.set(record.speciesId, best);
  }
  return [...bestsBySpeciesId.values()].sort(
    (first, second) => second.heaviest.weightGrams - first.heaviest.weightGrams,
  );
}
