import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  PlatformComponentsContext,
  type PlatformComponents,
} from './src/features/platform/PlatformComponents';
import { ServicesContext } from './src/hooks/useServices';
import { StoresContext } from './src/hooks/useStores';
import type { Services } from './src/services/Services';
import { AppearanceProvider } from './src/shell/AppearanceProvider';
import { AppShell } from './src/shell/AppShell';
import type { Stores } from './src/store/stores';

interface AppProps {
  services: Services;
  stores: Stores;
  components: PlatformComponents;
}

export function App({ services, stores, components }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <PlatformComponentsContext value={components}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <AppearanceProvider>
                <AppShell />
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PlatformComponentsContext>
      </StoresContext>
    </ServicesContext>
  );
}
