import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Verdict } from '../../lib/conditions/verdict';
import type { Tone } from '../../theme/palettes';
import { Badge } from '../../ui/Badge';

const VERDICT_TONES: Record<Verdict, Tone> = {
  good: 'good',
  fair: 'fair',
  poor: 'poor',
  hazardous: 'poor',
  outside_legal_hours: 'poor',
  incomplete_data: 'fair',
  no_data: 'neutral',
};

interface VerdictBadgeProps {
  verdict: Verdict;
  /** For example "now" or "at 07:00". */
  timeLabel: string;
}

export function VerdictBadge({ verdict, timeLabel }: VerdictBadgeProps): ReactElement {
  const { t } = useI18n();
  return (
    <Badge
      isSolid
      tone={VERDICT_TONES[verdict]}
      label={`${t(`conditions.verdict.${verdict}`)} ${timeLabel}`}
    />
  );
}
