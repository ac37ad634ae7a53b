import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';
import type { Catch } from '../../src/lib/catches/catch';
import type { Settings } from '../../src/lib/settings/settings';
import { createCatchRepository } from '../../src/storage/catchRepository';
import { buildCatchListFixture } from './buildCatchFixture';
import { advanceTime, applyChange, openTab, pressButton, renderApp, typeText } from './renderApp';

/** Longer than the interval in which the saved screen ignores a second tap. */
const VERDICT_DELAY_MS = 500;

export async function createServicesWithCatches(
  overridesList: Partial<Catch>[],
  options: FakeServicesOptions = {},
) {
  const services = createFakeServices({ isConnected: false, ...options });
  await createCatchRepository(services.storage).merge(buildCatchListFixture(overridesList));
  return services;
}

export async function openLog(services: FakeServices, settings: Partial<Settings> = {}) {
  await renderApp(services, settings);
  await openTab('Log');
  return services;
}

export async function renderLog(overridesList: Partial<Catch>[] = [], settings: Partial<Settings> = {}) {
  return openLog(await createServicesWithCatches(overridesList), settings);
}

export async function chooseSpecies(name: string) {
  await pressButton(/^Species:/);
  await typeText('English, Greek or Latin name', name);
  await pressButton(new RegExp(`^${name},`));
}

export async function fillCatchForm(speciesName: string, lengthText: string, weightText: string) {
  await chooseSpecies(speciesName);
  await typeText('Length', lengthText);
  await typeText('Weight', weightText);
}

export async function pickTime(buttonName: string | RegExp, time: string) {
  await pressButton(buttonName);
  await applyChange(() => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', Date.parse(time)));
}

export async function saveCatchForm() {
  await pressButton('Save catch');
  await advanceTime(VERDICT_DELAY_MS);
}

export async function readStoredCatches({ storage }: FakeServices) {
  const repository = createCatchRepository(storage);
  await repository.load();
  return repository.getLog()!.catches;
}
