import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { getDistanceM } from '../../lib/geo/distance';
import type { Spot } from '../../lib/spots/spot';
import { AppText } from '../../ui/AppText';

const MAX_FIX_AGE_MS = millisecondsInHour;

/** Renders again only when the displayed distance changes, not on every fix. */
export function SpotDistance({ spot }: { spot: Spot }): ReactElement | null {
  const { t, formatDistance } = useI18n();
  const nowMs = useNowMs();
  const distance = useStore(useStores().location, ({ fix }) =>
    fix && nowMs - fix.timeMs <= MAX_FIX_AGE_MS ? formatDistance(getDistanceM(fix, spot)) : null,
  );
  if (distance === null) return null;

  return (
    <AppText variant="caption" isMuted>
      {t('today.distance', { distance })}
    </AppText>
  );
}
