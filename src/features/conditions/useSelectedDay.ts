import { useState } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { getDayStartMs } from '../../lib/time/cyprusTime';
import { DAY_OFFSETS } from './forecastDays';

/** The selection stays on its date when midnight passes. A date that is over falls back to today. */
export function useSelectedDay(initialDayStartMs?: number): {
  dayOffset: number;
  selectDay: (dayOffset: number) => void;
} {
  const nowMs = useNowMs();
  const [dayStartMs, setDayStartMs] = useState(initialDayStartMs);
  return {
    dayOffset: DAY_OFFSETS.find((offset) => getDayStartMs(nowMs, offset) === dayStartMs) ?? 0,
    selectDay: (dayOffset) => setDayStartMs(getDayStartMs(nowMs, dayOffset)),
  };
}
