import { useMemo, type ReactElement } from 'react';
import { useController, type Control, type FieldError } from 'react-hook-form';

import { getCoastIndex } from '../../data/zones/zoneQueries';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import type { Coordinates } from '../../lib/geo/coordinates';
import { formatDecimalDegrees, formatPosition } from '../../lib/geo/formatCoordinates';
import { MAX_OWN_SPOT_NAME_LENGTH } from '../../lib/spots/ownSpot';
import type { OwnSpotDraft, OwnSpotFormError, OwnSpotFormValues } from '../../lib/spots/ownSpotForm';
import { resolveOwnSpotPosition } from '../../lib/spots/ownSpotPosition';
import { TextField } from '../../ui/TextField';
import { SpotZoneNotice } from '../zones/SpotZoneNotice';
import { BearingCard } from './BearingCard';
import { CurrentPositionButton } from './CurrentPositionButton';

export function OwnSpotFields({
  control,
}: {
  control: Control<OwnSpotFormValues, unknown, OwnSpotDraft>;
}): ReactElement {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const name = useController({ control, name: 'name' });
  const coordinates = useController({ control, name: 'coordinates' });
  const bearing = useController({ control, name: 'correctedBearingDeg' });
  const coordinatesText = coordinates.field.value;
  const { position, location } = useMemo(
    () => resolveOwnSpotPosition(getCoastIndex(), coordinatesText),
    [coordinatesText],
  );

  function describeError(error: FieldError | undefined): string | undefined {
    return (
      error &&
      t(`ownSpots.errors.${error.message as OwnSpotFormError}`, { maxLength: MAX_OWN_SPOT_NAME_LENGTH })
    );
  }

  /** A corrected bearing belongs to the old position. */
  function changeCoordinates(text: string): void {
    coordinates.field.onChange(text);
    bearing.field.onChange(null);
  }

  function enterPosition(currentPosition: Coordinates): void {
    changeCoordinates(formatDecimalDegrees(currentPosition));
    coordinates.field.onBlur();
  }

  return (
    <>
      <TextField
        label={t('ownSpots.name')}
        placeholder={t('ownSpots.namePlaceholder')}
        error={describeError(name.fieldState.error)}
        value={name.field.value}
        onChangeText={name.field.onChange}
        onBlur={name.field.onBlur}
        returnKeyType="done"
      />
      <TextField
        label={t('ownSpots.coordinates')}
        hint={position ? formatPosition(position) : t('ownSpots.coordinatesHint')}
        error={describeError(coordinates.fieldState.error)}
        value={coordinatesText}
        onChangeText={changeCoordinates}
        onBlur={coordinates.field.onBlur}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {/* The key cancels the wait for a fix, which would overwrite what the user has typed since. */}
      <CurrentPositionButton key={coordinatesText} onPosition={enterPosition} />
      {position && (
        <>
          <SpotZoneNotice spot={{ ...position, isOwn: true }} timeMs={nowMs} />
          <BearingCard
            position={position}
            location={location}
            correctedBearingDeg={bearing.field.value}
            onChange={bearing.field.onChange}
          />
        </>
      )}
    </>
  );
}
