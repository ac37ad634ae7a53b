import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime, applyChange, openTab, pressButton, renderApp, typeText } from './renderApp';

/** The interval in which the dry-training notice ignores a second tap. */
const NOTICE_DELAY_MS = 400;

export async function openTimer(services = createFakeServices({ isConnected: false })) {
  await renderApp(services);
  await openTab('More');
  await pressButton('Breath-hold timer');
  return services;
}

/** Starts a custom table with 30 s holds and 30 s recoveries. */
export async function startCustomSession(roundCount = 2) {
  await typeText('Rounds', String(roundCount));
  await typeText('Hold in seconds', '30');
  await typeText('Recovery in seconds', '30');
  await pressButton('Start');
  await advanceTime(NOTICE_DELAY_MS);
  await pressButton("I'm on dry land, start");
}

/** Moves the clock without running JavaScript timers, as happens to a suspended app. */
export function advanceClock({ clock }: FakeServices, durationMs: number) {
  clock.setNowMs(clock.getNowMs() + durationMs);
}

export async function lockScreenFor(services: FakeServices, durationMs: number) {
  await applyChange(() => services.lifecycle.setForeground(false));
  advanceClock(services, durationMs);
  await applyChange(() => services.lifecycle.setForeground(true));
}
