import type { ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getDayStartMs } from '../../lib/time/cyprusTime';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from '../../ui/AppText';

const HEADING_KEYS = ['today.window.today', 'today.window.tomorrow'] as const;

export function WindowHeading({ dayOffset }: { dayOffset: number }): ReactElement {
  const { t, formatDate } = useI18n();
  const palette = usePalette();
  const weekday = formatDate(getDayStartMs(useNowMs(), dayOffset), 'EEEE');
  return (
    <AppText variant="overline" color={palette.onHeroMuted}>
      {t(HEADING_KEYS[dayOffset] ?? 'today.window.onWeekday', { weekday })}
    </AppText>
  );
}
