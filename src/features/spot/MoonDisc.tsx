import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '../../theme/ThemeContext';

const RADIUS = 29;

interface MoonDiscProps {
  /** The lit fraction, from 0 to 1. */
  illumination: number;
  isWaxing: boolean;
}

/** The moon as seen from Cyprus: lit from the right while it waxes. */
export function MoonDisc({ illumination, isWaxing }: MoonDiscProps): ReactElement {
  const palette = usePalette();
  const terminatorRadius = RADIUS * Math.abs(1 - 2 * illumination);
  const terminatorSweep = illumination > 0.5 ? 1 : 0;
  const litPath = `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}`;

  return (
    <Svg width="100%" height={68} viewBox="-34 -34 68 68">
      <Circle r={RADIUS + 2} fill={palette.moonShadow} />
      <Path d={litPath} fill={palette.moonLight} transform={`scale(${isWaxing ? 1 : -1} 1)`} />
      <G fill={palette.controlBorder} opacity={0.28}>
        <Circle cx={-9} cy={-10} r={7} />
        <Circle cx={11} cy={-4} r={5} />
        <Circle cx={-2} cy={13} r={4} />
        <Circle cx={16} cy={12} r={2.5} />
      </G>
    </Svg>
  );
}
