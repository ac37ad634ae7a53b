import type { NotificationChannel, Notifier } from '../../services/Notifier';

/** Finds notifications by their channel, so it also cancels those scheduled before the app was killed. */
export async function cancelNotifications(notifier: Notifier, channel: NotificationChannel): Promise<void> {
  const notifications = (await notifier.listPending()).filter((pending) => pending.channel === channel);
  await Promise.all(notifications.map(({ id }) => notifier.cancel(id)));
}
