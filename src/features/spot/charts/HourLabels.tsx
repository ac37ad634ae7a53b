import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { DayOutlook } from '../../../lib/conditions/dayOutlook';
import { toWallClock } from '../../../lib/time/cyprusTime';
import { ChartLabel } from '../../../ui/ChartLabel';
import type { HourAxis } from './hourAxis';

const LABEL_INTERVAL_HOURS = 3;

export const HourLabels = memo(function HourLabels({
  outlook,
  axis,
}: {
  outlook: DayOutlook;
  axis: HourAxis;
}): ReactElement {
  return (
    <Svg width={axis.width} height={18}>
      {outlook.hours.map(({ timeMs }, hourIndex) => {
        const { hour } = toWallClock(timeMs);
        return (
          hour % LABEL_INTERVAL_HOURS === 0 && (
            <ChartLabel key={timeMs} x={axis.getColumnCenterX(hourIndex)} y={15}>
              {String(hour).padStart(2, '0')}
            </ChartLabel>
          )
        );
      })}
    </Svg>
  );
});
