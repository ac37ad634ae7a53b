import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../theme/ThemeContext';

// The licence terms prescribe these colours, so they do not follow the theme.
const FLAG_COLOR = '#e03131';
const STRIPE_COLOR = '#ffffff';
const FLOAT_COLOR = '#ff8c1a';

export function BuoyIllustration(): ReactElement {
  const { onHeroMuted } = usePalette();
  return (
    <Svg aria-hidden width={60} height={76} viewBox="0 0 60 76" fill="none" strokeLinecap="round">
      <Path d="M28 4H58V25H28Z" fill={FLAG_COLOR} />
      <Path d="M28 4H32L58 22V25H54L28 7Z" fill={STRIPE_COLOR} />
      <Path d="M27 3V44" stroke={onHeroMuted} strokeWidth={2} />
      <Path d="M10 62A17.5 17.5 0 1 1 44 62Q35.5 68 27 63T10 62Z" fill={FLOAT_COLOR} />
      <Path d="M15 54A13 13 0 0 1 23 45.5" stroke={STRIPE_COLOR} strokeWidth={2} opacity={0.6} />
      <Path d="M2 65Q6 65 10 62Q18.5 58 27 63T44 62Q51 58 58 63" stroke={onHeroMuted} strokeWidth={2} />
      <Path d="M12 70Q19 67 27 71T42 71" stroke={onHeroMuted} strokeWidth={2} opacity={0.5} />
    </Svg>
  );
}
