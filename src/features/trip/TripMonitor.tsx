export function TripMonitor(): null {
  return null;
}
