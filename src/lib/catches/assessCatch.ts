import type { RuleParams } from '../rules/ruleParams';
import type { Species } from '../species/species';
import { isProhibited, type Catch } from './catch';
import type { CatchList } from './catchList';
import { listDraftWarnings, type CatchWarning } from './catchWarnings';
import { computeDailyLimit, type DailyLimit } from './dailyLimit';

export interface CatchAssessment {
  warnings: CatchWarning[];
  limit: DailyLimit;
  isWithinLimit: boolean;
  /** Every check has a known result, and none of them fails. */
  isAllClear: boolean;
}

/** Applies every rule to a catch that is being saved. `log` includes it. */
export function assessCatch(
  record: Catch,
  species: Species | undefined,
  log: { catches: CatchList; unreadablePages: readonly { monthKey: string }[] },
  rules: RuleParams,
): CatchAssessment {
  const warnings = listDraftWarnings(record, species, log.catches);
  const limit = computeDailyLimit(log.catches, log.unreadablePages, record.caughtAtMs, rules);
  const isWithinLimit = [limit.day, limit.last24Hours].every(
    ({ status }) => status === 'within' || status === 'reached',
  );
  return {
    warnings,
    limit,
    isWithinLimit,
    isAllClear: isWithinLimit && warnings.length === 0 && !isProhibited(record),
  };
}
