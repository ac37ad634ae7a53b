import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { ForecastHour } from '../../lib/conditions/forecastHour';
import { findDiveHazards } from '../../lib/conditions/hazards';
import { isHazardFree } from '../../lib/conditions/verdict';
import { Badge } from '../../ui/Badge';

interface HazardBadgesProps {
  hour: ForecastHour;
  /** Names the most serious hazard and counts the others. */
  isCompact?: boolean;
}

/** Names the hour's hazards, or says that a scored hour lacks the data to rule them out. Use it in a `BadgeRow`. */
export function HazardBadges({ hour, isCompact }: HazardBadgesProps): ReactElement {
  const { t } = useI18n();
  const labels = findDiveHazards(hour).map((hazard) => t(`conditions.hazard.${hazard}`));
  if (labels.length === 0 && hour.score !== null && !isHazardFree(hour)) {
    return <Badge tone="fair" label={t('conditions.verdict.incomplete_data')} />;
  }
  if (isCompact && labels.length > 1)
    return <Badge tone="poor" label={`${labels[0]} +${labels.length - 1}`} />;
  return (
    <>
      {labels.map((label) => (
        <Badge key={label} tone="poor" label={label} />
      ))}
    </>
  );
}
