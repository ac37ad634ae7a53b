import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useNowMs } from '../../hooks/useNowMs';
import { useShowToast } from '../../hooks/useShowToast';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { NEAREST_SPOT_ID, type CatchFormValues } from '../../lib/catches/catchForm';
import {
  findNearestLocation,
  getSpotName,
  isCaughtToday,
  type CatchLocation,
} from '../../lib/catches/catchLocation';
import { SelectField } from '../../ui/SelectField';
import { SpotPicker } from './SpotPicker';

export function SpotField({ chosenLocation }: { chosenLocation: CatchLocation }): ReactElement {
  const { t, nameLanguage } = useI18n();
  const { field } = useController<CatchFormValues, 'spotId'>({ name: 'spotId' });
  const { setValue } = useFormContext<CatchFormValues>();
  const caughtAtMs = useWatch<CatchFormValues, 'caughtAtMs'>({ name: 'caughtAtMs' });
  const { location } = useStores();
  const showToast = useShowToast();
  const spots = useSpots();
  const nowMs = useNowMs();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useLocationWatch(isPickerOpen);

  const lacksAccess = useStore(
    location,
    ({ access }) => access !== null && access !== 'precise' && access !== 'approximate',
  );
  const hasFix = useStore(location, ({ fix }) => fix !== null);
  const nearestName = useStore(location, ({ fix }) =>
    getSpotName(findNearestLocation(spots, fix, nowMs, caughtAtMs), spots, nameLanguage),
  );
  const usesNearest = field.value === NEAREST_SPOT_ID;
  const spotName = usesNearest ? nearestName : getSpotName(chosenLocation, spots, nameLanguage);

  function describeMissingNearest(): string {
    if (!isCaughtToday(caughtAtMs, nowMs)) return t('catchForm.nearestOnlyToday');
    if (lacksAccess) return t('catchForm.enableLocation');
    return t(hasFix ? 'catchForm.noNearbySpot' : 'catchForm.findingPosition');
  }

  function selectSpot(spotId: string | null): void {
    setIsPickerOpen(false);
    field.onChange(spotId);
    setValue('omitsPosition', false);
    if (spotId === NEAREST_SPOT_ID && lacksAccess) {
      location
        .getState()
        .requestAccess()
        .catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
    }
  }

  const nearestHint = nearestName === null ? describeMissingNearest() : t('catchForm.nearestSpot');
  return (
    <>
      <SelectField
        hasChevron
        label={t('catchForm.spot')}
        value={spotName ?? t('catchForm.noSpot')}
        leading={usesNearest && spotName !== null ? 'crosshairs-gps' : 'map-marker-outline'}
        hint={usesNearest ? nearestHint : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SpotPicker
          selectedSpotId={field.value}
          nearestDescription={nearestName ?? describeMissingNearest()}
          onSelect={selectSpot}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
