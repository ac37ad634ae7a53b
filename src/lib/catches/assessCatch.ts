import type { Species } from '../species/species';
import { isProhibited, type Catch } from './catch';
import type { CatchList } from './catchList';
import { listDraftWarnings, type CatchWarning } from './catchWarnings';
import { computeCatchLimit, type DailyLimit } from './dailyLimit';
import { listTimeAndZoneWarnings, type CatchRuleData } from './timeAndZoneWarnings';
import { isSizeImplausible } from './weightEstimate';

/** `clear`: every check passes. `unconfirmed`: none fails, but one needs a fact that only the user has. */
export type CatchOutcome = 'clear' | 'unconfirmed' | 'flagged';

export interface CatchAssessment {
  warnings: CatchWarning[];
  limit: DailyLimit;
  isWithinLimit: boolean;
  outcome: CatchOutcome;
}

/** Applies every rule to a catch that is being saved. `log` includes it. */
export function assessCatch(
  record: Catch,
  species: Species | undefined,
  log: { catches: CatchList; unreadablePages: readonly { monthKey: string }[] },
  ruleData: CatchRuleData,
): CatchAssessment {
  const warnings = [
    ...listDraftWarnings(record, species, log.catches),
    ...listTimeAndZoneWarnings(record, ruleData),
  ];
  if (isSizeImplausible(species, record)) warnings.unshift('implausible_size');
  const limit = computeCatchLimit(log.catches, log.unreadablePages, record.caughtAtMs, ruleData.rules);
  const isWithinLimit = [limit.day, limit.last24Hours].every(
    ({ status }) => status === 'within' || status === 'reached',
  );

  function classifyOutcome(): CatchOutcome {
    const hasFailedCheck = warnings.some((warning) => warning !== 'time_unconfirmed');
    if (hasFailedCheck || !isWithinLimit || isProhibited(record)) return 'flagged';
    return warnings.length > 0 || species?.ruleNote ? 'unconfirmed' : 'clear';
  }

  return { warnings, limit, isWithinLimit, outcome: classifyOutcome() };
}
