import { useState, useTransition, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Spot } from '../../lib/spots/spot';
import type { Trip } from '../../lib/trip/trip';
import { clampDueBackMs, computeTripWindow, getDefaultDueBackMs } from '../../lib/trip/tripWindow';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { SpotZoneNotice } from '../zones/SpotZoneNotice';
import { DivePlanCard } from './DivePlanCard';
import { DueBackPicker } from './DueBackPicker';
import { OutdatedPlanNotice } from './OutdatedPlanNotice';
import { TripHazardNotice } from './TripHazardNotice';
import { TripSafeguards } from './TripSafeguards';
import { useTripActions } from './useTripActions';

export function TripPlanner({ spot }: { spot: Spot }): ReactElement {
  const { t } = useI18n();
  const { startTrip } = useTripActions();
  const [isStarting, startTransition] = useTransition();
  const tripWindow = computeTripWindow(spot, useNowMs(), RULE_PARAMS);
  const sharedPlan = useStore(useStores().sharedPlan, (state) => state.value);
  // Fixed at mount, so that the time in a shared plan does not drift before the trip starts.
  const [selectedDueBackMs, setSelectedDueBackMs] = useState(getDefaultDueBackMs(tripWindow, sharedPlan));

  const trip: Trip = {
    spotId: spot.id,
    spotName: spot.name,
    position: { lat: spot.lat, lon: spot.lon, isOwn: spot.isOwn },
    dueBackAtMs: clampDueBackMs(tripWindow, selectedDueBackMs),
    closesAtMs: tripWindow.closesAtMs,
  };

  return (
    <>
      <ScreenScroll>
        <SpotZoneNotice spot={spot} timeMs={tripWindow.startsAtMs} />
        {tripWindow.isTomorrow && (
          <Notice
            icon="weather-night"
            title={t('trip.closedForToday.title')}
            body={t('trip.closedForToday.body')}
          />
        )}
        <DueBackPicker trip={trip} tripWindow={tripWindow} onChange={setSelectedDueBackMs} />
        <TripHazardNotice trip={trip} startMs={tripWindow.startsAtMs} />
        <OutdatedPlanNotice trip={trip} />
        <DivePlanCard trip={trip} />
        <TripSafeguards trip={trip} />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          icon="diving-snorkel"
          label={t('trip.start')}
          disabled={tripWindow.isTomorrow}
          isBusy={isStarting}
          onPress={() => startTransition(() => startTrip(trip))}
        />
      </ScreenFooter>
    </>
  );
}
