import type { Clock } from '../../src/services/Clock';
import type { NotificationChannel, NotificationOptions, Notifier } from '../../src/services/Notifier';
import { createFakeId } from './createFakeId';

/** iOS keeps the requests that were scheduled last and drops the others silently. */
const MAX_PENDING_COUNT = 64;

export interface RecordedNotification {
  id: string;
  atMs: number;
  title: string;
  body?: string;
  channel: NotificationChannel;
}

export interface FakeNotifier extends Notifier {
  /** The answer to `requestPermission`. While it is `false`, scheduling succeeds and nothing is delivered. */
  isPermitted: boolean;
  permissionRequestCount: number;
  /** Makes `schedule` and `present` reject. */
  shouldFail: boolean;
  channelNames: Record<NotificationChannel, string> | null;
  /** Notifications that the clock has not reached, earliest first. */
  getPending(): RecordedNotification[];
  /** Notifications that were presented, or reached by the clock before being cancelled, earliest first. */
  getDelivered(): RecordedNotification[];
}

function sortByTime(notifications: readonly RecordedNotification[]): RecordedNotification[] {
  return [...notifications].sort((first, second) => first.atMs - second.atMs);
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const delivered: RecordedNotification[] = [];
  let pending: RecordedNotification[] = [];

  function deliverDueNotifications(): void {
    const nowMs = clock.getNowMs();
    if (notifier.isPermitted) delivered.push(...pending.filter(({ atMs }) => atMs <= nowMs));
    pending = pending.filter(({ atMs }) => atMs > nowMs);
  }

  function buildNotification(
    atMs: number,
    title: string,
    { channel = 'trip', body }: NotificationOptions = {},
  ): RecordedNotification {
    if (notifier.shouldFail) throw new Error(`Injected notification failure: title=${title}`);
    return { id: createFakeId(), atMs, title, body, channel };
  }

  const notifier: FakeNotifier = {
    capacity: MAX_PENDING_COUNT,
    isPermitted: true,
    permissionRequestCount: 0,
    shouldFail: false,
    channelNames: null,
    async requestPermission() {
      notifier.permissionRequestCount += 1;
      return notifier.isPermitted;
    },
    async registerChannels(channelNames) {
      notifier.channelNames = channelNames;
    },
    async schedule(atMs, title, options) {
      const nowMs = clock.getNowMs();
      if (atMs <= nowMs) throw new Error(`Notification time has passed: atMs=${atMs}, nowMs=${nowMs}`);
      const notification = buildNotification(atMs, title, options);
      deliverDueNotifications();
      pending = [...pending, notification].slice(-MAX_PENDING_COUNT);
      return notification.id;
    },
    async present(title, options) {
      const notification = buildNotification(clock.getNowMs(), title, options);
      if (notifier.isPermitted) delivered.push(notification);
    },
    async cancel(id) {
      deliverDueNotifications();
      pending = pending.filter((notification) => notification.id !== id);
    },
    listPending: async () => notifier.getPending().map(({ id, channel }) => ({ id, channel })),
    getPending() {
      deliverDueNotifications();
      return sortByTime(pending);
    },
    getDelivered() {
      deliverDueNotifications();
      return sortByTime(delivered);
    },
  };
  return notifier;
}
