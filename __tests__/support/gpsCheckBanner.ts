import { screen } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';
import type { Settings } from '../../src/lib/settings/settings';
import { openTab, renderApp } from './renderApp';

export async function renderOfflineMap(options: FakeServicesOptions = {}, settings?: Partial<Settings>) {
  const services = await renderApp(createFakeServices({ isConnected: false, ...options }), settings);
  await openTab('Map');
  return services;
}

export function getGpsCheckBanner() {
  return screen.getByTestId('gps-check-banner');
}

export function countAlarms({ haptics }: FakeServices) {
  return haptics.playedPatterns.filter((pattern) => pattern === 'alarm').length;
}
