import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useNowMs } from '../../hooks/useNowMs';
import type { SunTimes } from '../../lib/astronomy/sunTimes';
import { usePalette } from '../../theme/ThemeContext';

const RADIUS_X = 52;
const RADIUS_Y = 44;

/** The sun's path over the horizon, with the sun on it during that day's daylight. */
export function SunArc({ sunriseMs, sunsetMs }: SunTimes): ReactElement {
  const palette = usePalette();
  const dayFraction = (useNowMs() - sunriseMs) / (sunsetMs - sunriseMs);
  const sunX = -RADIUS_X * Math.cos(dayFraction * Math.PI);
  const sunY = -RADIUS_Y * Math.sin(dayFraction * Math.PI);
  const arcStart = `M${-RADIUS_X} 0A${RADIUS_X} ${RADIUS_Y} 0 0 1`;

  return (
    <Svg width="100%" height={68} viewBox="-64 -57 128 68">
      <Path
        d={`${arcStart} ${RADIUS_X} 0`}
        fill={palette.sun}
        fillOpacity={0.14}
        stroke={palette.sun}
        strokeWidth={1.5}
        strokeDasharray="2 4"
        strokeLinecap="round"
      />
      <Path d="M-64 0H64" stroke={palette.controlBorder} />
      {dayFraction > 0 && dayFraction < 1 && (
        <G fill={palette.sun}>
          <Path
            d={`${arcStart} ${sunX} ${sunY}`}
            fill="none"
            stroke={palette.sun}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Circle cx={sunX} cy={sunY} r={11} opacity={0.3} />
          <Circle cx={sunX} cy={sunY} r={7} />
        </G>
      )}
    </Svg>
  );
}
