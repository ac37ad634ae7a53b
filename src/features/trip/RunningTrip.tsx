import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { isTripOverdue, type Trip } from '../../lib/trip/trip';
import { computeDueBackRange } from '../../lib/trip/tripWindow';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { SpotZoneNotice } from '../zones/SpotZoneNotice';
import { DivePlanCard } from './DivePlanCard';
import { DueBackStepper } from './DueBackStepper';
import { OutdatedPlanNotice } from './OutdatedPlanNotice';
import { TripHazardNotice } from './TripHazardNotice';
import { TripHero } from './TripHero';
import { TripProblemNotices } from './TripProblemNotices';
import { TripSafeguards } from './TripSafeguards';
import { useTripActions } from './useTripActions';
import { useTripProblems } from './useTripProblems';

interface RunningTripProps {
  trip: Trip;
  /** True when the user came to start a trip elsewhere. Ending then leads to that plan. */
  isForOtherSpot: boolean;
}

export function RunningTrip({ trip, isForOtherSpot }: RunningTripProps): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { changeDueBack, endTrip } = useTripActions();
  const problems = useTripProblems();
  const nowMs = useNowMs();
  const range = computeDueBackRange(nowMs, trip.closesAtMs);

  function handleEndPress(): void {
    void endTrip();
    if (!isForOtherSpot) navigation.goBack();
  }

  return (
    <ScreenScroll>
      {isForOtherSpot && <Notice title={t('trip.otherSpot.title')} body={t('trip.otherSpot.body')} />}
      <TripHero
        trip={trip}
        timeLabel={t('trip.dueBack')}
        accessory={<DueBackStepper dueBackAtMs={trip.dueBackAtMs} range={range} onChange={changeDueBack} />}
        badge={<Badge tone="accent" icon="diving-snorkel" label={t('trip.running')} />}
      />
      {/* Not in the footer, where a double tap on "Start trip" would land. */}
      <Button icon="flag-checkered" label={t('trip.end')} onPress={handleEndPress} />
      <SpotZoneNotice spot={trip.position} timeMs={nowMs} />
      {/* Notices that depend on the time stay below "End trip", or it could move under a repeated tap on the stepper. */}
      {isTripOverdue(trip, nowMs) && (
        <Notice
          tone="fair"
          icon="clock-alert-outline"
          title={t('trip.overdue')}
          body={t('trip.notifications.dueBackBody')}
        />
      )}
      <TripHazardNotice trip={trip} startMs={nowMs} />
      <OutdatedPlanNotice trip={trip} />
      <TripProblemNotices />
      <DivePlanCard trip={trip} />
      <TripSafeguards trip={trip} problems={problems} />
    </ScreenScroll>
  );
}
