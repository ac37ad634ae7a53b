import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RunningTrip } from '../features/trip/RunningTrip';
import { TripPlanner } from '../features/trip/TripPlanner';
import { useLoadDocument } from '../hooks/useLoadDocument';
import { useSpots } from '../hooks/useSpots';
import { useStores } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import type { ScreenProps } from './ScreenProps';

function TripContent({ spotId }: { spotId: string }): ReactElement | null {
  const { t } = useI18n();
  const stores = useStores();
  const trip = useStore(stores.trip, (state) => state.trip);
  const spot = useSpots().find(({ id }) => id === spotId);
  const isSharedPlanLoaded = useStore(stores.sharedPlan, (state) => state.isLoaded);
  useLoadDocument(stores.sharedPlan);

  if (trip) return <RunningTrip trip={trip} isForOtherSpot={trip.spotId !== spotId} />;
  if (spot) return isSharedPlanLoaded ? <TripPlanner spot={spot} /> : null;
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('trip.missingSpot.title')}
      body={t('trip.missingSpot.body')}
    />
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <StackHeader title={t('trip.title')} />
      <TripContent spotId={route.params.spotId} />
    </Screen>
  );
}
