import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createDeviceLifecycle } from '../../../src/services/device/createDeviceLifecycle';

jest.mock('expo-splash-screen');

it('reports moves to and from the background, and ignores the inactive state', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createDeviceLifecycle().subscribe(listener);
  const [, emitState] = addEventListener.mock.calls[0];
  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('holds the splash screen until the app hides it', () => {
  const lifecycle = createDeviceLifecycle();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  lifecycle.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
