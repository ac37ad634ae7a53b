import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { isSharedPlanOutdated } from '../../lib/trip/sharedPlan';
import type { Trip } from '../../lib/trip/trip';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useDivePlan } from './useDivePlan';

/** Renders nothing unless the contact ashore was told another spot or time. */
export function OutdatedPlanNotice({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useI18n();
  const { sharePlan } = useDivePlan(trip);
  const sharedPlan = useStore(useStores().sharedPlan, (state) => state.value);
  if (!sharedPlan || !isSharedPlanOutdated(sharedPlan, trip)) return null;

  const title =
    sharedPlan.spotId === trip.spotId
      ? t('trip.sharedPlan.otherTime', { time: formatClockTime(sharedPlan.dueBackAtMs) })
      : t('trip.sharedPlan.otherSpot');
  return (
    <Notice tone="fair" icon="message-alert-outline" title={title} body={t('trip.sharedPlan.hint')}>
      <Button isCompact label={t('trip.sharedPlan.shareAgain')} onPress={sharePlan} />
    </Notice>
  );
}
