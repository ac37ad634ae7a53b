import { getGpsCheckData } from '../../data/zones/zoneQueries';
import { describeGpsCheck } from '../../i18n/describeGpsCheck';
import type { Localizer } from '../../i18n/localizer';
import type { LocationFix } from '../../lib/geo/locationFix';
import type { Trip } from '../../lib/trip/trip';
import { evaluateGpsCheck } from '../../lib/zones/evaluateGpsCheck';
import { getNextAlertKey, hasReliablePosition } from '../../lib/zones/gpsAlert';
import type { Services } from '../../services/Services';
import { createGpsWatchdog } from './gpsWatchdog';

export interface BackgroundGpsCheck {
  /** Requires the foreground and precise location access. */
  start(trip: Trip): Promise<void>;
  stop(): Promise<void>;
  /** Notifies on entering a red state. Never rejects. */
  checkFix(fix: LocationFix): Promise<void>;
}

export function createBackgroundGpsCheck(
  { backgroundLocation, clock, notifier }: Pick<Services, 'backgroundLocation' | 'clock' | 'notifier'>,
  getLocalizer: () => Localizer,
): BackgroundGpsCheck {
  const watchdog = createGpsWatchdog({ clock, notifier }, getLocalizer);
  let alertKey: string | null = null;

  return {
    async start({ spotName }) {
      const { t, nameLanguage } = getLocalizer();
      alertKey = null;
      await backgroundLocation.start({
        title: t('trip.notifications.serviceTitle', { spot: spotName[nameLanguage] }),
        body: t('trip.notifications.serviceBody'),
      });
      await watchdog.start();
    },
    async stop() {
      // iOS suspends the app once location stops, so the watchdog stops first.
      await watchdog.stop();
      await backgroundLocation.stop();
    },
    async checkFix(fix) {
      const check = evaluateGpsCheck(getGpsCheckData(), { access: 'precise', fix, nowMs: clock.getNowMs() });
      await (hasReliablePosition(check) ? watchdog.reset() : watchdog.start());

      const previousAlertKey = alertKey;
      alertKey = getNextAlertKey(previousAlertKey, check);
      if (alertKey === null || alertKey === previousAlertKey) return;

      const { headline, detail } = describeGpsCheck(check, getLocalizer());
      try {
        await notifier.present(headline, { channel: 'zone', body: detail });
      } catch {
        // The next fix raises the alert again.
        alertKey = null;
      }
    },
  };
}
