import { secondsInHour, secondsInMinute } from 'date-fns/constants';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `M:SS`, or `H:MM:SS` from one hour. */
export function formatTimerDuration(durationS: number): string {
  const hours = Math.floor(durationS / secondsInHour);
  const minutes = Math.floor((durationS % secondsInHour) / secondsInMinute);
  const seconds = padTwoDigits(durationS % secondsInMinute);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
