import type { Translate } from '../../i18n/translate';
import { formatClockTime } from '../../lib/time/cyprusTime';
import {
  CLOSING_REMINDER_LEAD_MIN,
  listTripReminders,
  type Trip,
  type TripReminder,
} from '../../lib/trip/trip';
import type { Notifier } from '../../services/Notifier';

function describeReminder({ kind }: TripReminder, trip: Trip, t: Translate): { title: string; body: string } {
  return kind === 'due_back'
    ? { title: t('trip.overdue'), body: t('trip.notifications.dueBackBody') }
    : {
        title: t('trip.notifications.closingTitle', { time: formatClockTime(trip.closesAtMs) }),
        body: t('trip.notifications.closingBody', { minutes: CLOSING_REMINDER_LEAD_MIN }),
      };
}

/** Finds the reminders by their channel, so it also cancels those scheduled before the app was killed. */
export async function cancelTripReminders(notifier: Notifier): Promise<void> {
  const reminders = (await notifier.listPending()).filter(({ channel }) => channel === 'trip');
  await Promise.all(reminders.map(({ id }) => notifier.cancel(id)));
}

export async function replaceTripReminders(
  notifier: Notifier,
  trip: Trip,
  nowMs: number,
  t: Translate,
): Promise<void> {
  await cancelTripReminders(notifier);
  for (const reminder of listTripReminders(trip, nowMs)) {
    const { title, body } = describeReminder(reminder, trip, t);
    await notifier.schedule(reminder.atMs, title, { channel: 'trip', body });
  }
}
