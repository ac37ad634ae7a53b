import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { ForecastHour } from '../../lib/conditions/forecastHour';
import { findDiveHazards } from '../../lib/conditions/hazards';
import { isHazardFree } from '../../lib/conditions/verdict';
import { Badge } from '../../ui/Badge';

/** Names the hour's hazards, or says that a scored hour lacks the data to rule them out. Use it in a `BadgeRow`. */
export function HazardBadges({ hour }: { hour: ForecastHour }): ReactElement {
  const { t } = useI18n();
  const hazards = findDiveHazards(hour);
  if (hazards.length === 0 && hour.score !== null && !isHazardFree(hour)) {
    return <Badge tone="fair" label={t('conditions.verdict.incomplete_data')} />;
  }
  return (
    <>
      {hazards.map((hazard) => (
        <Badge key={hazard} tone="poor" label={t(`conditions.hazard.${hazard}`)} />
      ))}
    </>
  );
}
