import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { OwnSpot } from '../../lib/spots/ownSpot';
import type { OwnSpotDraft } from '../../lib/spots/ownSpotForm';
import type { Toast } from '../../store/toastStore';

/** Each action shows a toast and resolves to whether the write succeeded. */
interface OwnSpotActions {
  saveSpot(id: string, draft: OwnSpotDraft): Promise<boolean>;
  deleteSpot(spot: OwnSpot): Promise<boolean>;
}

export function useOwnSpotActions(): OwnSpotActions {
  const { t } = useI18n();
  const { clock } = useServices();
  const { ownSpots } = useStores();
  const showToast = useShowToast();

  async function replaceSpot(id: string, replacements: OwnSpot[], successToast: Toast): Promise<boolean> {
    try {
      await ownSpots
        .getState()
        .update((spots) => [...spots.filter((spot) => spot.id !== id), ...replacements]);
      showToast(successToast);
      return true;
    } catch {
      showToast({ kind: 'error', message: t('common.saveFailed') });
      return false;
    }
  }

  function saveSpot(id: string, draft: OwnSpotDraft): Promise<boolean> {
    const spot = { ...draft, id, updatedAtMs: clock.getNowMs() };
    return replaceSpot(id, [spot], { kind: 'success', message: t('ownSpots.saved', { name: spot.name }) });
  }

  function deleteSpot(spot: OwnSpot): Promise<boolean> {
    return replaceSpot(spot.id, [], {
      message: t('ownSpots.deleted', { name: spot.name }),
      action: { label: t('common.undo'), onPress: () => void saveSpot(spot.id, spot) },
    });
  }

  return { saveSpot, deleteSpot };
}
