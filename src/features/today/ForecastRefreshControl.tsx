import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useStore } from 'zustand';

import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { usePalette } from '../../theme/ThemeContext';
import { useRefreshForecasts } from '../conditions/useRefreshForecasts';
import { usePlatformComponents } from '../platform/PlatformComponents';

/** On Android the scroll view passes itself and its style to this element, so `props` is forwarded. */
export function ForecastRefreshControl(props: Pick<RefreshControlProps, 'children' | 'style'>): ReactElement {
  const { RefreshControl } = usePlatformComponents();
  const palette = usePalette();
  const refreshForecasts = useRefreshForecasts(useSpots());
  const isRefreshing = useStore(useStores().forecast, (state) => state.progress?.mode === 'manual');
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshForecasts}
      tintColor={palette.accent.solid}
      colors={[palette.accent.solid]}
      progressBackgroundColor={palette.surface}
      {...props}
    />
  );
}
