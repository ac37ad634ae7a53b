import {
  ADVISED_MAX_ROUND_COUNT,
  CO2_HOLD_PERCENT,
  O2_MAX_HOLD_PERCENT,
  type TableConfig,
} from './breathTable';

export type TableWarning = 'tooManyRounds' | 'nearBestHold' | 'longHold' | 'shortRecovery';

/** The reference for the hold limits when the user has entered no best hold. */
const REFERENCE_BEST_HOLD_S = 150;

/** The reasons why a table is extreme. CO2 and O2 tables are within the limits by construction. */
export function findTableWarnings(config: TableConfig): TableWarning[] {
  if (config.kind !== 'custom') return [];

  const { roundCount, holdS, recoveryS, bestHoldS } = config;
  const holdPercent = (100 * holdS) / (bestHoldS ?? REFERENCE_BEST_HOLD_S);
  const warnings: TableWarning[] = [];
  if (roundCount > ADVISED_MAX_ROUND_COUNT) warnings.push('tooManyRounds');
  if (holdPercent > O2_MAX_HOLD_PERCENT) warnings.push(bestHoldS === null ? 'longHold' : 'nearBestHold');
  if (roundCount > 1 && holdPercent > CO2_HOLD_PERCENT && recoveryS < holdS) warnings.push('shortRecovery');
  return warnings;
}
