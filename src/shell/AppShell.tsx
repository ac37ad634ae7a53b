import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ForecastMonitor } from '../features/conditions/ForecastMonitor';
import { ToastHost } from '../features/feedback/ToastHost';
import { TimerMonitor } from '../features/timer/TimerMonitor';
import { TripMonitor } from '../features/trip/TripMonitor';
import { GpsAlertBar } from '../features/zones/GpsAlertBar';
import { GpsCheckMonitor } from '../features/zones/GpsCheckMonitor';
import { CrashNavigator } from '../navigation/CrashNavigator';
import { RootNavigator } from '../navigation/RootNavigator';
import { HeaderAlertContext } from '../ui/HeaderBar';
import { DeviceMonitor } from './DeviceMonitor';
import { useNotificationChannels } from './useNotificationChannels';
import { useStartup } from './useStartup';

export function AppShell(): ReactElement | null {
  const isReady = useStartup();
  useNotificationChannels();
  if (!isReady) return null;

  return (
    <>
      <DeviceMonitor />
      <ErrorBoundary FallbackComponent={CrashNavigator}>
        <HeaderAlertContext value={<GpsAlertBar />}>
          <RootNavigator />
        </HeaderAlertContext>
        <ForecastMonitor />
        <GpsCheckMonitor />
        <TimerMonitor />
        <TripMonitor />
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
