import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { findMurkyWarning } from '../../lib/conditions/murkyWater';
import type { SpotForecast } from '../../lib/forecast/spotForecast';
import { IconText } from '../../ui/IconText';

interface MurkyNoteProps {
  forecast: SpotForecast | undefined;
  timeMs: number;
  color: string;
}

/** Renders nothing unless waves or rain stirred the water before `timeMs`. */
export function MurkyNote({ forecast, timeMs, color }: MurkyNoteProps): ReactElement | null {
  const { t, formatWaveHeight } = useI18n();
  const warning = findMurkyWarning(forecast, timeMs);
  if (!warning) return null;

  const text = t(`conditions.murky.${warning.cause}`, { height: formatWaveHeight(warning.maxWaveHeightM) });
  return <IconText icon="blur" face="semibold" color={color} text={text} />;
}
