import { millisecondsInMinute } from 'date-fns/constants';

import type { Localizer } from '../../i18n/localizer';
import type { Services } from '../../services/Services';
import { cancelNotifications } from './cancelNotifications';

const TIMEOUT_MS = 5 * millisecondsInMinute;
/** Fixes arrive every few seconds, and each reset makes three native calls. */
const MIN_RESET_INTERVAL_MS = millisecondsInMinute;

/** No method rejects. */
interface GpsWatchdog {
  /** Schedules the warning, unless that has succeeded since the last `stop`. */
  start(): Promise<void>;
  /** Restarts the timeout. */
  reset(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Warns once that zone warnings have stopped. The timeout is a scheduled notification, so it also expires
 * when no JavaScript runs: without fixes on a locked phone, or after the app is killed.
 */
export function createGpsWatchdog(
  { clock, notifier }: Pick<Services, 'clock' | 'notifier'>,
  getLocalizer: () => Localizer,
): GpsWatchdog {
  let lastResetMs: number | null = null;

  async function resetTimeout(): Promise<void> {
    const nowMs = clock.getNowMs();
    if (lastResetMs !== null && Math.abs(nowMs - lastResetMs) < MIN_RESET_INTERVAL_MS) return;

    const { t } = getLocalizer();
    try {
      await cancelNotifications(notifier, 'zone');
      await notifier.schedule(nowMs + TIMEOUT_MS, t('trip.notifications.gpsLostTitle'), {
        channel: 'zone',
        body: t('trip.notifications.gpsLostBody'),
      });
      lastResetMs = nowMs;
    } catch {
      // The next `start` or `reset` retries.
      lastResetMs = null;
    }
  }

  return {
    async start() {
      if (lastResetMs === null) await resetTimeout();
    },
    reset: resetTimeout,
    async stop() {
      lastResetMs = null;
      await cancelNotifications(notifier, 'zone').catch(() => null);
    },
  };
}
