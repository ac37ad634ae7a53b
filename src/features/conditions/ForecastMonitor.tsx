import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useLoadDocument } from '../../hooks/useLoadDocument';
import { useAreSpotsLoaded, useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';

/** Loads the cache, and refreshes it on launch, resume and reconnect. */
export function ForecastMonitor(): null {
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

  return null;
}
