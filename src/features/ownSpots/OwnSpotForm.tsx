import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getCoastIndex } from '../../data/zones/zoneQueries';
import { createFormResolver } from '../../hooks/createFormResolver';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useI18n } from '../../i18n/I18nContext';
import type { Coordinates } from '../../lib/geo/coordinates';
import { formatDecimalDegrees } from '../../lib/geo/formatCoordinates';
import type { OwnSpot } from '../../lib/spots/ownSpot';
import { createOwnSpotFormSchema, type OwnSpotDraft } from '../../lib/spots/ownSpotForm';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { OwnSpotFields } from './OwnSpotFields';
import { PrivacyNote } from './PrivacyNote';
import { useOwnSpotActions } from './useOwnSpotActions';

interface OwnSpotFormProps {
  editedSpot?: OwnSpot;
  initialPosition?: Coordinates;
}

export function OwnSpotForm({ editedSpot, initialPosition = editedSpot }: OwnSpotFormProps): ReactElement {
  const { t } = useI18n();
  const { createId } = useServices();
  const navigation = useAppNavigation();
  const { saveSpot, deleteSpot } = useOwnSpotActions();
  const [spotId] = useState(() => editedSpot?.id ?? createId());
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: createFormResolver(createOwnSpotFormSchema(getCoastIndex())),
    mode: 'onTouched',
    defaultValues: {
      name: editedSpot?.name ?? '',
      coordinates: initialPosition ? formatDecimalDegrees(initialPosition) : '',
      correctedBearingDeg: editedSpot?.coastBearingDeg ?? null,
    },
  });

  // A long press inland is refused at once, before the user types a name.
  useEffect(() => {
    if (initialPosition) void trigger('coordinates');
  }, [initialPosition, trigger]);

  // Runs after the render that deactivates the guard. A deleted spot's detail screen closes too.
  useEffect(() => {
    if (!outcome) return;
    const isAboveSpotDetail = navigation.getState().routes.at(-2)?.name === 'SpotDetail';
    navigation.pop(outcome === 'deleted' && isAboveSpotDetail ? 2 : 1);
  }, [outcome, navigation]);

  async function submitDraft(draft: OwnSpotDraft): Promise<void> {
    if (await saveSpot(spotId, draft)) setOutcome('saved');
  }

  async function submitDeletion(spot: OwnSpot): Promise<void> {
    if (await deleteSpot(spot)) setOutcome('deleted');
  }

  return (
    <>
      <ScreenScroll>
        <OwnSpotFields control={control} />
        <PrivacyNote />
        {editedSpot && (
          <Button
            isCompact
            variant="text"
            icon="trash-can-outline"
            label={t('ownSpots.delete')}
            onPress={() => submitDeletion(editedSpot)}
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t('ownSpots.save')}
          isBusy={formState.isSubmitting}
          onPress={() => handleSubmit(submitDraft)()}
        />
      </ScreenFooter>
      <DiscardGuard
        isActive={formState.isDirty && !outcome}
        title={t('ownSpots.discard.title')}
        body={t('ownSpots.discard.body')}
        confirmLabel={t('ownSpots.discard.confirm')}
        cancelLabel={t('ownSpots.discard.cancel')}
      />
    </>
  );
}
