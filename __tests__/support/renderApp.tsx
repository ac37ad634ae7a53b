import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import type { Settings } from '../../src/lib/settings/settings';
import { createDocumentRepository } from '../../src/storage/documentRepository';
import { SETTINGS_DOCUMENT } from '../../src/storage/settingsDocument';
import { startStores } from '../../src/store/stores';
import { FAKE_COMPONENTS } from './fakeComponents';

/** Long enough for pending promises and a few animation frames. */
const SETTLE_MS = 50;

/** Ends what the previous launch left running outside React, as the death of its process would. */
let stopPreviousStores: (() => void) | undefined;

/** Advances timers and the fake clock, and applies the resulting renders. */
export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a change to a fake service, and applies the resulting renders. */
export async function applyChange(change: () => unknown) {
  await act(async () => void change());
  await advanceTime();
}

/** Starts the app on whatever `services.storage` holds. */
export async function launchApp(services: FakeServices) {
  stopPreviousStores?.();
  const { stores, stopStores } = startStores(services);
  stopPreviousStores = stopStores;
  render(<App services={services} stores={stores} components={FAKE_COMPONENTS} />);
  await advanceTime();
  await advanceTime();
}

/** Starts the app on Today, with the safety notice acknowledged. */
export async function renderApp(services = createFakeServices(), settings: Partial<Settings> = {}) {
  await createDocumentRepository(services.storage, SETTINGS_DOCUMENT).update((storedSettings) => ({
    ...storedSettings,
    safetyAcknowledged: true,
    ...settings,
  }));
  await launchApp(services);
  return services;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

export async function pressControl(role: 'button' | 'tab' | 'radio' | 'link', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
