import type { ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import type { DayOutlook } from '../../lib/conditions/dayOutlook';
import { findDiveWindow } from '../../lib/conditions/diveWindow';
import { findHazardPeriods, type HazardPeriods } from '../../lib/conditions/hazardPeriods';
import { findUncheckedHazards, type Hazard } from '../../lib/conditions/hazards';
import { formatClockRange, getHourStartMs } from '../../lib/time/cyprusTime';
import type { IconName } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

const HAZARD_ICONS: Record<Hazard, IconName> = {
  thunder: 'weather-lightning',
  waves: 'waves-arrow-up',
  gusts: 'weather-windy',
  drift: 'windsock',
  current: 'waves-arrow-right',
  uv: 'white-balance-sunny',
};

function formatPeriods(periods: HazardPeriods['periods']): string {
  return periods.map(({ startMs, endMs }) => formatClockRange(startMs, endMs)).join(', ');
}

interface DayPlanCardProps {
  outlook: DayOutlook;
  /** False in a closed zone. */
  canRecommend: boolean;
}

/** The best window and the hazards of the hours that are left in the day. */
export function DayPlanCard({ outlook, canRecommend }: DayPlanCardProps): ReactElement {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const diveWindow = canRecommend ? findDiveWindow(outlook, nowMs) : null;
  const remainingHours = outlook.hours.filter((hour) => hour.timeMs >= getHourStartMs(nowMs));
  const hazardPeriods = findHazardPeriods(remainingHours);
  const uncheckedHazards = [...new Set(remainingHours.flatMap(findUncheckedHazards))];

  return (
    <ListCard>
      {diveWindow && (
        <ListRow
          icon="clock-check-outline"
          title={formatClockRange(diveWindow.startMs, diveWindow.endMs)}
          subtitle={t('spot.bestWindow')}
        />
      )}
      {canRecommend && !diveWindow && (
        <ListRow
          icon="clock-remove-outline"
          tone="neutral"
          title={t(outlook.dayStartMs <= nowMs ? 'spot.noWindowLeft' : 'today.window.noneTitle')}
        />
      )}
      {hazardPeriods.map(({ hazard, periods }) => (
        <ListRow
          key={hazard}
          icon={HAZARD_ICONS[hazard]}
          tone={hazard === 'uv' ? 'fair' : 'poor'}
          title={t(`conditions.hazard.${hazard}`)}
          subtitle={`${formatPeriods(periods)} · ${t(`spot.hazardAdvice.${hazard}`)}`}
        />
      ))}
      {uncheckedHazards.length > 0 && (
        <ListRow
          icon="help"
          tone="neutral"
          title={t('spot.uncheckedHazards')}
          subtitle={uncheckedHazards.map((hazard) => t(`conditions.hazard.${hazard}`)).join(' · ')}
        />
      )}
      {hazardPeriods.length === 0 && uncheckedHazards.length === 0 && (
        <ListRow icon="check" tone="good" title={t('spot.noHazards')} />
      )}
    </ListCard>
  );
}
