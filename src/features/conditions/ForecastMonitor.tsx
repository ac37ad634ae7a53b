export function ForecastMonitor(): null {
  return null;
}
