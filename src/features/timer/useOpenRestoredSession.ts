import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';

/** Opens the Timer screen over the tabs when the app launches with a session still active. */
export function useOpenRestoredSession(): void {
  const navigation = useAppNavigation();
  const hasActiveSession = useStore(useStores().timer, (state) => state.activeSession !== null);

  useEffect(() => {
    if (hasActiveSession && navigation.isFocused()) navigation.navigate('Timer');
  }, [hasActiveSession, navigation]);
}
