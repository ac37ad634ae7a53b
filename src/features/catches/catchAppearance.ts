import type { SizeVerdict } from '../../lib/catches/catch';
import type { CatchWarning } from '../../lib/catches/catchWarnings';
import type { DailyLimit, LimitStatus } from '../../lib/catches/dailyLimit';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

export interface StatusAppearance {
  tone: Tone;
  icon?: IconName;
}

const NEUTRAL: StatusAppearance = { tone: 'neutral' };

const VERDICT_APPEARANCES: Record<SizeVerdict, StatusAppearance> = {
  ok: { tone: 'good', icon: 'check' },
  undersize: { tone: 'poor', icon: 'alert' },
  protected: { tone: 'poor', icon: 'cancel' },
  no_minimum: NEUTRAL,
};

const LIMIT_APPEARANCES: Record<LimitStatus, StatusAppearance> = {
  within: { tone: 'good', icon: 'check' },
  reached: { tone: 'fair', icon: 'hand-back-left' },
  exceeded: { tone: 'poor', icon: 'alert' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
};

export const WARNING_APPEARANCES: Record<CatchWarning, StatusAppearance> = {
  closed_season: { tone: 'poor', icon: 'calendar-remove' },
  bag_limit: { tone: 'poor', icon: 'alert' },
  spearing_unconfirmed: { tone: 'fair', icon: 'alert-outline' },
  unlisted_species: { tone: 'fair', icon: 'help-circle-outline' },
  implausible_size: { tone: 'fair', icon: 'ruler' },
  closed_zone: { tone: 'fair', icon: 'map-marker-alert-outline' },
  outside_hours: { tone: 'fair', icon: 'weather-night' },
  time_unconfirmed: { tone: 'neutral', icon: 'weather-night' },
};

/** A catch with a warning is never green. `null`: whether the species has a minimum size is unknown. */
export function getVerdictAppearance(
  verdict: SizeVerdict,
  warnings: readonly CatchWarning[],
): StatusAppearance | null {
  if (verdict === 'no_minimum' && warnings.includes('unlisted_species')) return null;
  return verdict === 'ok' && warnings.length > 0 ? NEUTRAL : VERDICT_APPEARANCES[verdict];
}

/** The day is green only when the last 24 hours are within the limit too. */
export function getLimitAppearance({ day, last24Hours }: DailyLimit): StatusAppearance {
  return day.status === 'within' && last24Hours.status !== 'within' ? NEUTRAL : LIMIT_APPEARANCES[day.status];
}
