import { useState, type ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useServices } from '../../hooks/useServices';
import type { DayOutlook } from '../../lib/conditions/dayOutlook';
import { isScoredHour } from '../../lib/conditions/forecastHour';
import { findHeadlineHour } from '../../lib/conditions/headlineHour';
import { HourlyCharts } from './charts/HourlyCharts';
import { ScoreBreakdownCard } from './ScoreBreakdownCard';
import { WeatherTiles } from './WeatherTiles';
import { WindDialCard } from './WindDialCard';

/** Everything that follows the scrubber. Give it a new `key` for each day. */
export function HourlyConditions({ outlook }: { outlook: DayOutlook }): ReactElement {
  const { haptics } = useServices();
  const nowMs = useNowMs();
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);
  const defaultTimeMs = findHeadlineHour(outlook, nowMs)?.timeMs ?? Math.max(nowMs, outlook.dayStartMs);
  const hourIndex = scrubbedIndex ?? outlook.hours.findLastIndex(({ timeMs }) => timeMs <= defaultTimeMs);
  const hour = outlook.hours[hourIndex];

  function selectHour(selectedIndex: number): void {
    if (selectedIndex === hourIndex) return;
    haptics.play('selection');
    setScrubbedIndex(selectedIndex);
  }

  return (
    <>
      <HourlyCharts outlook={outlook} hourIndex={hourIndex} onSelectHour={selectHour} />
      {isScoredHour(hour) && <ScoreBreakdownCard hour={hour} />}
      <WindDialCard hour={hour} coastBearingDeg={outlook.spot.coastBearingDeg} />
      <WeatherTiles hour={hour} dayHours={outlook.hours} />
    </>
  );
}
