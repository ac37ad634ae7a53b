import { millisecondsInMinute } from 'date-fns/constants';

import { computeSunTimes } from '../astronomy/sunTimes';
import type { Coordinates } from '../geo/coordinates';
import type { RuleParams } from './ruleParams';

export interface LegalHours {
  opensAtMs: number;
  closesAtMs: number;
}

/** Legal hours on the Cyprus day of `timeMs`. Opening rounds up and closing rounds down to the minute. */
export function computeLegalHours(position: Coordinates, timeMs: number, rules: RuleParams): LegalHours {
  const { sunriseMs, sunsetMs } = computeSunTimes(position, timeMs);
  const openingMinute = Math.ceil(sunriseMs / millisecondsInMinute) + rules.legalStartOffsetMin;
  const closingMinute = Math.floor(sunsetMs / millisecondsInMinute) - rules.legalEndOffsetMin;
  return {
    opensAtMs: openingMinute * millisecondsInMinute,
    closesAtMs: closingMinute * millisecondsInMinute,
  };
}

export function isWithinLegalHours({ opensAtMs, closesAtMs }: LegalHours, timeMs: number): boolean {
  return timeMs >= opensAtMs && timeMs < closesAtMs;
}
