import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { buildRefreshToast } from './buildRefreshToast';

/** Reports each refresh that ends while the screen is focused, so the toast never covers Emergency or an undo. */
export function useRefreshToast(): void {
  const localizer = useI18n();
  const showToast = useShowToast();
  const { device, forecast } = useStores();

  useFocusEffect(
    useCallback(
      () =>
        forecast.subscribe((state, previousState) => {
          if (state.lastOutcome === previousState.lastOutcome) return;
          const toast = buildRefreshToast(localizer, state, device.getState().nowMs);
          if (toast) showToast(toast);
        }),
      [device, forecast, localizer, showToast],
    ),
  );
}
