import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useSetting } from '../hooks/useSetting';
import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CatchFormScreen } from '../screens/CatchFormScreen';
import { EmergencyScreen } from '../screens/EmergencyScreen';
import { FirstAidScreen } from '../screens/FirstAidScreen';
import { InspectionScreen } from '../screens/InspectionScreen';
import { LogSummaryScreen } from '../screens/LogSummaryScreen';
import { OwnSpotFormScreen } from '../screens/OwnSpotFormScreen';
import { OwnSpotsScreen } from '../screens/OwnSpotsScreen';
import { RulesScreen } from '../screens/RulesScreen';
import { SafetyNoticeScreen } from '../screens/SafetyNoticeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SpeciesDetailScreen } from '../screens/SpeciesDetailScreen';
import { SpotDetailScreen } from '../screens/SpotDetailScreen';
import { TimerScreen } from '../screens/TimerScreen';
import { TimerHistoryScreen } from '../screens/TimerHistoryScreen';
import { TripScreen } from '../screens/TripScreen';
import { WeekScreen } from '../screens/WeekScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const isSafetyAcknowledged = useSetting('safetyAcknowledged');
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSafetyAcknowledged ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen
              name="SpotDetail"
              component={SpotDetailScreen}
              // From iOS 26 a swipe anywhere goes back, which would compete with the chart scrubber.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Week" component={WeekScreen} />
            <Stack.Screen name="OwnSpots" component={OwnSpotsScreen} />
            <Stack.Screen name="OwnSpotForm" component={OwnSpotFormScreen} />
            <Stack.Screen name="Trip" component={TripScreen} />
            <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
            <Stack.Screen name="Rules" component={RulesScreen} />
            <Stack.Screen name="CatchForm" component={CatchFormScreen} />
            <Stack.Screen name="LogSummary" component={LogSummaryScreen} />
            <Stack.Screen name="Inspection" component={InspectionScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Timer" component={TimerScreen} />
            <Stack.Screen name="TimerHistory" component={TimerHistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="FirstAid" component={FirstAidScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
