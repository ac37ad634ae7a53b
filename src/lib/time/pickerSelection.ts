import { fromWallClock, toWallClock } from './cyprusTime';

export interface PickerState {
  mode: 'date' | 'time';
  valueMs: number;
  minimumMs?: number;
  maximumMs?: number;
}

/** Replaces the Cyprus date or time of day of `valueMs` with that of `selectedMs`, then clamps the result. */
export function applyPickerSelection(
  { mode, valueMs, minimumMs = -Infinity, maximumMs = Infinity }: PickerState,
  selectedMs: number,
): number {
  const { year, month, day } = toWallClock(mode === 'date' ? selectedMs : valueMs);
  const { hour, minute } = toWallClock(mode === 'time' ? selectedMs : valueMs);
  return Math.min(Math.max(fromWallClock({ year, month, day, hour, minute }), minimumMs), maximumMs);
}
