import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { CrashScreen } from '../screens/CrashScreen';
import { EmergencyScreen } from '../screens/EmergencyScreen';
import { FirstAidScreen } from '../screens/FirstAidScreen';
import type { RootRoutes } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Replaces the app after a render error, and keeps Emergency reachable. */
export function CrashNavigator({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Crash">{() => <CrashScreen onRetry={resetErrorBoundary} />}</Stack.Screen>
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="FirstAid" component={FirstAidScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
