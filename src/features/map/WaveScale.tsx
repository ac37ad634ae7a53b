import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { WAVE_COLOR_STOPS } from '../../theme/mapPalettes';
import { ColorScale } from './ColorScale';

export function WaveScale(): ReactElement {
  const { t, formatWaveHeight } = useI18n();
  const stops = WAVE_COLOR_STOPS.map(({ color, heightM }, index) => ({
    color,
    label: `${formatWaveHeight(heightM)}${index === WAVE_COLOR_STOPS.length - 1 ? '+' : ''}`,
  }));
  return <ColorScale title={t('map.legend.waveHeight')} stops={stops} />;
}
