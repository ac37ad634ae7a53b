import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useLoadDocument } from '../../hooks/useLoadDocument';
import { useShowToast } from '../../hooks/useShowToast';
import { useAreSpotsLoaded, useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { buildRefreshToast } from './buildRefreshToast';

/** Loads the cache, refreshes it on launch, resume and reconnect, and reports each run's outcome. */
export function ForecastMonitor(): null {
  const localizer = useI18n();
  const showToast = useShowToast();
  const { device, favourites, forecast } = useStores();
  const spots = useSpots();
  const areSpotsLoaded = useAreSpotsLoaded();
  const areFavouritesLoaded = useStore(favourites, (state) => state.isLoaded);
  const canRefresh = useStore(device, (state) => state.isForeground && state.isConnected === true);

  useLoadDocument(favourites);

  useEffect(() => {
    void forecast.getState().load();
    if (areSpotsLoaded) void forecast.getState().pruneForecasts(spots);
  }, [areSpotsLoaded, forecast, spots]);

  useEffect(() => {
    if (canRefresh && areFavouritesLoaded && areSpotsLoaded) {
      void forecast.getState().refresh(spots, favourites.getState().value, 'automatic');
    }
  }, [canRefresh, areFavouritesLoaded, areSpotsLoaded, favourites, forecast, spots]);

  useEffect(
    () =>
      forecast.subscribe((state, previousState) => {
        if (state.lastOutcome === previousState.lastOutcome) return;
        const toast = buildRefreshToast(localizer, state, device.getState().nowMs);
        if (toast) showToast(toast);
      }),
    [device, forecast, localizer, showToast],
  );

  return null;
}
