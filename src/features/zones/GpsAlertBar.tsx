export function GpsAlertBar(): null {
  return null;
}
