export function GpsCheckMonitor(): null {
  return null;
}
