import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';

export function useFavouriteIds(): readonly string[] {
  return useStore(useStores().favourites, (state) => state.value);
}

export function useToggleFavourite(): (spotId: string) => void {
  const { t } = useI18n();
  const { haptics } = useServices();
  const { favourites } = useStores();
  const showToast = useShowToast();

  return (spotId) => {
    haptics.play('selection');
    favourites
      .getState()
      .update((ids) => (ids.includes(spotId) ? ids.filter((id) => id !== spotId) : [...ids, spotId]))
      .catch(() => showToast({ kind: 'error', message: t('common.saveFailed') }));
  };
}
