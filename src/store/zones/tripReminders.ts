import type { Translate } from '../../i18n/translate';
import { formatClockTime } from '../../lib/time/cyprusTime';
import {
  CLOSING_REMINDER_LEAD_MIN,
  listTripReminders,
  type Trip,
  type TripReminder,
} from '../../lib/trip/trip';
import type { Notifier } from '../../services/Notifier';
import { cancelNotifications } from './cancelNotifications';

function describeReminder({ kind }: TripReminder, trip: Trip, t: Translate): { title: string; body: string } {
  return kind === 'due_back'
    ? { title: t('trip.overdue'), body: t('trip.notifications.dueBackBody') }
    : {
        title: t('trip.notifications.closingTitle', { time: formatClockTime(trip.closesAtMs) }),
        body: t('trip.notifications.closingBody', { minutes: CLOSING_REMINDER_LEAD_MIN }),
      };
}

export async function replaceTripReminders(
  notifier: Notifier,
  trip: Trip,
  nowMs: number,
  t: Translate,
): Promise<void> {
  await cancelNotifications(notifier, 'trip');
  for (const reminder of listTripReminders(trip, nowMs)) {
    const { title, body } = describeReminder(reminder, trip, t);
    await notifier.schedule(reminder.atMs, title, { channel: 'trip', body });
  }
}
