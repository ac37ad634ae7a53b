import type { Coordinates } from './coordinates';

const MILLIMINUTES_PER_MINUTE = 1000;
const MILLIMINUTES_PER_DEGREE = 60 * MILLIMINUTES_PER_MINUTE;

function formatAngle(angleDeg: number, degreeDigitCount: number, hemisphere: string): string {
  // Rounding before the split carries 59.9996′ into the degrees.
  const milliminutes = Math.round(Math.abs(angleDeg) * MILLIMINUTES_PER_DEGREE);
  const degrees = String(Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE));
  const minutes = ((milliminutes % MILLIMINUTES_PER_DEGREE) / MILLIMINUTES_PER_MINUTE).toFixed(3);
  return `${degrees.padStart(degreeDigitCount, '0')}° ${minutes.padStart('00.000'.length, '0')}′ ${hemisphere}`;
}

/** Degrees and decimal minutes, as sea rescue uses them: `34° 59.510′ N` and `034° 04.629′ E`. */
export function formatDegreesMinutes({ lat, lon }: Coordinates): { lat: string; lon: string } {
  return {
    lat: formatAngle(lat, 2, lat < 0 ? 'S' : 'N'),
    lon: formatAngle(lon, 3, lon < 0 ? 'W' : 'E'),
  };
}

/** Both angles of `formatDegreesMinutes` in one line of text, which can wrap only between them. */
export function formatPosition(position: Coordinates): string {
  const { lat, lon } = formatDegreesMinutes(position);
  return [lat, lon].map((angle) => angle.replaceAll(' ', '\u00a0')).join(' ');
}

/** Decimal degrees, as map apps accept them in every language: `34.99183, 34.07715`. */
export function formatDecimalDegrees({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
