import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';
import { formatClockTime } from '../../src/lib/time/cyprusTime';
import { pressButton, renderApp } from './renderApp';
import { openSpot } from './todayScreen';

export async function openPlanner(spotName: string) {
  await openSpot(spotName);
  await pressButton('Start trip');
}

export async function renderPlanner(options: FakeServicesOptions = {}) {
  const services = await renderApp(createFakeServices({ isConnected: false, ...options }), {
    alertsEnabled: false,
  });
  await openPlanner('Pissouri Bay');
  return services;
}

export function listReminders({ notifier }: FakeServices) {
  return notifier
    .getPending()
    .filter(({ channel }) => channel === 'trip')
    .map(({ atMs, title }) => `${formatClockTime(atMs)} ${title}`);
}
