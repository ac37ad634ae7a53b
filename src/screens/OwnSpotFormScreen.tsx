import { useState, type ReactElement } from 'react';

import { OwnSpotForm } from '../features/ownSpots/OwnSpotForm';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useStores } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { MAX_OWN_SPOT_COUNT } from '../lib/spots/ownSpot';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import type { ScreenProps } from './ScreenProps';

export function OwnSpotFormScreen({ route }: ScreenProps<'OwnSpotForm'>): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const stores = useStores();
  // A snapshot, so that saving the last spot that fits, or deleting this one, does not replace the form.
  const [ownSpots] = useState(() => stores.ownSpots.getState().value);
  const editedSpot = ownSpots.find(({ id }) => id === route.params?.spotId);

  return (
    <Screen>
      <StackHeader title={t(editedSpot ? 'ownSpots.edit' : 'ownSpots.add')} />
      {editedSpot || ownSpots.length < MAX_OWN_SPOT_COUNT ? (
        <OwnSpotForm editedSpot={editedSpot} initialPosition={route.params?.position} />
      ) : (
        <EmptyState
          icon="map-marker-multiple-outline"
          title={t('ownSpots.limit.title', { maxCount: MAX_OWN_SPOT_COUNT })}
          body={t('ownSpots.limit.body')}
        >
          <Button label={t('ownSpots.title')} onPress={() => navigation.popTo('OwnSpots')} />
        </EmptyState>
      )}
    </Screen>
  );
}
