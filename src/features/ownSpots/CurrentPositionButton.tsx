import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Coordinates } from '../../lib/geo/coordinates';
import { findUncertaintyCause } from '../../lib/zones/evaluateGpsCheck';
import type { LocationState } from '../../store/locationStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LocationAccessNotice } from '../zones/LocationAccessNotice';

/** Waits for a fix that is recent and accurate enough for the GPS check, and reports it once. */
export function CurrentPositionButton({
  onPosition,
}: {
  onPosition: (position: Coordinates) => void;
}): ReactElement {
  const { t } = useI18n();
  const { clock } = useServices();
  const { location } = useStores();
  const currentAccess = useStore(location, (state) => state.access);
  const [isWaiting, setIsWaiting] = useState(false);

  const reportReliableFix = useEffectEvent(({ access, fix }: LocationState) => {
    if (access !== 'precise' || !fix || findUncertaintyCause(access, fix, clock.getNowMs())) return;
    setIsWaiting(false);
    onPosition(fix);
  });

  useEffect(
    () => (isWaiting ? location.subscribe((state) => reportReliableFix(state)) : undefined),
    [isWaiting, location],
  );
  useLocationWatch(isWaiting);

  function requestPosition(): void {
    setIsWaiting(true);
    if (currentAccess === 'undetermined') void location.getState().requestAccess();
  }

  if (!isWaiting) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="crosshairs-gps"
        label={t('ownSpots.useMyPosition')}
        onPress={requestPosition}
      />
    );
  }
  if (currentAccess !== 'precise') return <LocationAccessNotice title={t('ownSpots.locationNeeded')} />;
  return (
    <Notice icon="crosshairs" title={t('ownSpots.waitingForPosition')} body={t('gps.noFixHint')}>
      <Button isCompact variant="text" label={t('common.cancel')} onPress={() => setIsWaiting(false)} />
    </Notice>
  );
}
