export function TripBar(): null {
  return null;
}
