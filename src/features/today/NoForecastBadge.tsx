import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Badge } from '../../ui/Badge';
import { Skeleton } from '../../ui/Skeleton';

/** A skeleton while a running refresh can still deliver the spot's forecast. */
export function NoForecastBadge({ spotId }: { spotId: string }): ReactElement {
  const { t } = useI18n();
  const isPending = useStore(
    useStores().forecast,
    (state) => state.progress !== null && !state.failures[spotId],
  );
  return isPending ? <Skeleton width="70%" height={22} /> : <Badge label={t('conditions.verdict.no_data')} />;
}
