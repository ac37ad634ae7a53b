import { useSetting } from '../../hooks/useSetting';
import { useGpsCheck } from './useGpsCheck';

/** Runs the GPS check on every screen while alerts are on. */
export function GpsCheckMonitor(): null {
  const areAlertsEnabled = useSetting('alertsEnabled');
  const isSafetyAcknowledged = useSetting('safetyAcknowledged');
  useGpsCheck(areAlertsEnabled && isSafetyAcknowledged);
  return null;
}
