import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Trip } from '../../lib/trip/trip';

/** No action rejects: a failure is shown as a toast. */
interface TripActions {
  startTrip(trip: Trip): Promise<void>;
  changeDueBack(dueBackAtMs: number): Promise<void>;
  endTrip(): Promise<void>;
}

export function useTripActions(): TripActions {
  const { t } = useI18n();
  const { haptics } = useServices();
  const stores = useStores();
  const showToast = useShowToast();
  const reportFailure = (): void => showToast({ kind: 'error', message: t('common.saveFailed') });

  return {
    async startTrip(trip) {
      const { access, requestAccess } = stores.location.getState();
      if (access === 'undetermined') await requestAccess();
      await stores.trip
        .getState()
        .startTrip(trip)
        .then(() => haptics.play('success'), reportFailure);
    },
    changeDueBack: (dueBackAtMs) => stores.trip.getState().changeDueBack(dueBackAtMs).catch(reportFailure),
    endTrip: () =>
      stores.trip
        .getState()
        .endTrip()
        .then(() => stores.sharedPlan.getState().update(() => null))
        .then(() => showToast({ kind: 'success', message: t('trip.ended') }), reportFailure),
  };
}
