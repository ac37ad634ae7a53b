import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { DayOutlook } from '../../../lib/conditions/dayOutlook';
import { findDiveHazards } from '../../../lib/conditions/hazards';
import { usePalette } from '../../../theme/ThemeContext';
import { getScoreTone } from '../../conditions/scoreAppearance';
import type { HourAxis } from './hourAxis';

const HEIGHT = 60;
const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_FRACTION = 0.8;
const CLOSED_HOUR_OPACITY = 0.3;

/** One bar an hour. Closed hours are faded, and a triangle marks an hour with a hazard. */
export const ScorePlot = memo(function ScorePlot({
  outlook,
  axis,
}: {
  outlook: DayOutlook;
  axis: HourAxis;
}): ReactElement {
  const palette = usePalette();
  const barWidth = axis.columnWidth * BAR_WIDTH_FRACTION;
  return (
    <Svg width={axis.width} height={HEIGHT}>
      {outlook.hours.map((hour, hourIndex) => {
        const centerX = axis.getColumnCenterX(hourIndex);
        const barHeight = Math.max(MIN_BAR_HEIGHT, ((hour.score ?? 0) / 100) * MAX_BAR_HEIGHT);
        const topY = HEIGHT - barHeight;
        return (
          <G key={hour.timeMs}>
            <Rect
              x={centerX - barWidth / 2}
              y={topY}
              width={barWidth}
              height={barHeight}
              rx={3}
              fill={palette[getScoreTone(hour.score)].solid}
              opacity={hour.isLegal && hour.score !== null ? 1 : CLOSED_HOUR_OPACITY}
            />
            {findDiveHazards(hour).length > 0 && (
              <Path d={`M${centerX} ${topY - 10}l4 7h-8z`} fill={palette.poor.solid} />
            )}
          </G>
        );
      })}
    </Svg>
  );
});
