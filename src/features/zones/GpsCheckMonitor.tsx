import { useStore } from 'zustand';

import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { describeGpsCheck } from '../../i18n/describeGpsCheck';
import { useI18n } from '../../i18n/I18nContext';
import { isGpsAlert } from '../../lib/zones/gpsAlert';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useGpsCheck } from './useGpsCheck';

/** Runs the GPS check on every screen while alerts are on, and speaks each alert to screen readers. */
export function GpsCheckMonitor(): null {
  const localizer = useI18n();
  const areAlertsEnabled = useSetting('alertsEnabled');
  const isSafetyAcknowledged = useSetting('safetyAcknowledged');
  const alertHeadline = useStore(useStores().gpsCheck, ({ check }) =>
    isGpsAlert(check) ? describeGpsCheck(check, localizer).headline : undefined,
  );
  useGpsCheck(areAlertsEnabled && isSafetyAcknowledged);
  useAnnouncement(alertHeadline);
  return null;
}
