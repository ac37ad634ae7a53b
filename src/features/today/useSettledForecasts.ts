import { useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useStores } from '../../hooks/useStores';
import type { ForecastsBySpotId } from '../../lib/forecast/spotForecast';

type TouchHandlers = Pick<
  ScrollViewProps,
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag' | 'onScrollEndDrag'
>;

/**
 * The forecasts that decide the list order. They change only while no refresh runs and no finger is on
 * the list that receives `touchHandlers`, so a row never moves away from a tap.
 */
export function useSettledForecasts(): { forecasts: ForecastsBySpotId; touchHandlers: TouchHandlers } {
  const store = useStores().forecast;
  const [forecasts, setForecasts] = useState(store.getState().forecasts);
  const isTouchingRef = useRef(false);

  const updateIfSettled = useCallback(() => {
    const state = store.getState();
    if (state.progress === null && !isTouchingRef.current) setForecasts(state.forecasts);
  }, [store]);

  useEffect(() => {
    updateIfSettled();
    return store.subscribe(updateIfSettled);
  }, [store, updateIfSettled]);

  function handleTouchStart(): void {
    isTouchingRef.current = true;
  }

  function handleTouchEnd(): void {
    isTouchingRef.current = false;
    updateIfSettled();
  }

  return {
    forecasts,
    touchHandlers: {
      onTouchStart: handleTouchStart,
      onTouchEnd: handleTouchEnd,
      // A touch is cancelled when it becomes a drag, and the drag events take over.
      onTouchCancel: handleTouchEnd,
      onScrollBeginDrag: handleTouchStart,
      onScrollEndDrag: handleTouchEnd,
    },
  };
}
