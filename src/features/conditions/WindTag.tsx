import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { ForecastHour } from '../../lib/conditions/forecastHour';
import { Badge } from '../../ui/Badge';

/** The wind's class and speed. The arrow points downwind. */
export function WindTag({ hour }: { hour: ForecastHour }): ReactElement | null {
  const { t, formatWindSpeed } = useI18n();
  const { windClass, windSpeedKmh, windDirDeg } = hour;
  if (windClass === null || windSpeedKmh === null || windDirDeg === null) return null;

  return (
    <Badge
      icon="navigation"
      iconRotationDeg={windDirDeg + 180}
      label={`${t(`conditions.windClass.${windClass}`)} ${formatWindSpeed(windSpeedKmh)}`}
    />
  );
}
