import type { ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useServices } from '../../hooks/useServices';
import { useI18n } from '../../i18n/I18nContext';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { CLOSING_REMINDER_LEAD_MIN, getTripEndMs, listTripReminders, type Trip } from '../../lib/trip/trip';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import type { TripProblem } from './useTripProblems';

/** Lists what the trip does, and omits whatever one of `problems` prevents. */
export function TripSafeguards({
  trip,
  problems = [],
}: {
  trip: Trip;
  problems?: TripProblem[];
}): ReactElement {
  const { t } = useI18n();
  const { links } = useServices();
  const openSettings = useOpenSystemSettings();
  const nowMs = useNowMs();
  const hasReminders = !problems.includes('notifications_denied') && !problems.includes('reminders_failed');
  const hasZoneWarnings = problems.every((problem) => problem === 'reminders_failed');
  const reminders = hasReminders ? listTripReminders(trip, nowMs) : [];

  return (
    <>
      <SectionTitle>{t('trip.safeguards.title')}</SectionTitle>
      <ListCard>
        {hasZoneWarnings && (
          <ListRow
            icon="crosshairs-gps"
            title={t('trip.safeguards.gpsCheck')}
            subtitle={t('trip.safeguards.gpsCheckHint')}
          />
        )}
        {reminders.map(({ kind, atMs }) => (
          <ListRow
            key={kind}
            icon={kind === 'closing' ? 'weather-sunset-down' : 'bell-outline'}
            title={t('trip.safeguards.reminder', { time: formatClockTime(atMs) })}
            subtitle={
              kind === 'closing'
                ? t('trip.safeguards.closingReminderHint', { minutes: CLOSING_REMINDER_LEAD_MIN })
                : t('trip.safeguards.dueBackReminderHint')
            }
          />
        ))}
        <ListRow
          icon="flag-checkered"
          title={t('trip.safeguards.automaticEnd', { time: formatClockTime(getTripEndMs(trip)) })}
          subtitle={t('trip.safeguards.automaticEndHint')}
        />
        {links.hasExactAlarmSetting && reminders.length > 0 && (
          <ListRow
            icon="alarm"
            tone="neutral"
            title={t('trip.problems.exactAlarms')}
            subtitle={t('trip.problems.exactAlarmsHint')}
            onPress={() => openSettings('exact_alarms')}
          />
        )}
      </ListCard>
    </>
  );
}
