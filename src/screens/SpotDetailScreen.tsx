import type { ReactElement } from 'react';

import { useRefreshToast } from '../features/conditions/useRefreshToast';
import { SpotActions } from '../features/spot/SpotActions';
import { SpotDetails } from '../features/spot/SpotDetails';
import { SpotHeader } from '../features/spot/SpotHeader';
import { useSpots } from '../hooks/useSpots';
import { useI18n } from '../i18n/I18nContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import type { ScreenProps } from './ScreenProps';

export function SpotDetailScreen({ route }: ScreenProps<'SpotDetail'>): ReactElement {
  const { t } = useI18n();
  const spot = useSpots().find(({ id }) => id === route.params.spotId);
  useRefreshToast();

  if (!spot) {
    return (
      <Screen>
        <StackHeader />
        <EmptyState
          icon="map-marker-off-outline"
          title={t('spot.deleted.title')}
          body={t('spot.deleted.body')}
        />
      </Screen>
    );
  }
  return (
    <Screen statusBarStyle="light">
      <SpotHeader spot={spot} />
      <SpotDetails spot={spot} initialDayStartMs={route.params.dayStartMs} />
      <SpotActions spotId={spot.id} />
    </Screen>
  );
}
