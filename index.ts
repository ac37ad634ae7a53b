import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform, RefreshControl } from 'react-native';

import { App } from './App';
import { AndroidDateTimePicker } from './src/features/platform/AndroidDateTimePicker';
import { IosDateTimePicker } from './src/features/platform/IosDateTimePicker';
import type { PlatformComponents } from './src/features/platform/PlatformComponents';
import { NativeMapCanvas } from './src/map/NativeMapCanvas';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { startStores } from './src/store/stores';

// At module scope, because the system can run the background location task without mounting a component.
const services = createDeviceServices();
const { stores } = startStores(services);

const components: PlatformComponents = {
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  MapCanvas: NativeMapCanvas,
  RefreshControl,
};

registerRootComponent(() => createElement(App, { services, stores, components }));
