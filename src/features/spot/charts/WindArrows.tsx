import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { DayOutlook } from '../../../lib/conditions/dayOutlook';
import { usePalette } from '../../../theme/ThemeContext';
import type { HourAxis } from './hourAxis';

const HEIGHT = 16;
/** Points south, which is downwind for a wind from 0°. */
const ARROW_PATH = 'M0 6L4.5 -5L0 -2.5L-4.5 -5Z';

/** The wind direction at every second hour. */
export const WindArrows = memo(function WindArrows({
  outlook,
  axis,
}: {
  outlook: DayOutlook;
  axis: HourAxis;
}): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={axis.width} height={HEIGHT}>
      {outlook.hours.map(
        ({ timeMs, windDirDeg }, hourIndex) =>
          hourIndex % 2 === 0 &&
          windDirDeg !== null && (
            <Path
              key={timeMs}
              d={ARROW_PATH}
              fill={palette.textMuted}
              transform={`translate(${axis.getColumnCenterX(hourIndex)} ${HEIGHT / 2}) rotate(${windDirDeg})`}
            />
          ),
      )}
    </Svg>
  );
});
