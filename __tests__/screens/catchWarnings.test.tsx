import { screen } from '@testing-library/react-native';

import type { FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import type { Catch } from '../../src/lib/catches/catch';
import {
  createServicesWithCatches,
  fillCatchForm,
  openLog,
  pickTime,
  readStoredCatches,
  saveCatchForm,
} from '../support/catchLogActions';
import { POSITIONS } from '../support/positions';
import { pressButton } from '../support/renderApp';

const EVENING_ASHORE = { nowMs: Date.parse('2027-07-10T18:30:00Z'), position: POSITIONS.reserveShore };

async function renderForm(options: FakeServicesOptions = {}, overridesList: Partial<Catch>[] = []) {
  const services = await openLog(await createServicesWithCatches(overridesList, options));
  await pressButton('Add a catch');
  return { services, playHaptic: jest.spyOn(services.haptics, 'play') };
}

async function renderSeabreamForm(options?: FakeServicesOptions) {
  const rendered = await renderForm(options);
  await fillCatchForm('White seabream', '30', '0.45');
  return rendered;
}

describe('legal hours', () => {
  it('is all clear in the evening once the time of the catch is set', async () => {
    const { playHaptic } = await renderSeabreamForm(EVENING_ASHORE);
    await pickTime('Set the time', '2027-07-10T14:00:00Z');
    await saveCatchForm();
    expect(playHaptic).toHaveBeenLastCalledWith('success');
  });

  it('marks an evening entry with the default time, without the error haptic', async () => {
    const { playHaptic } = await renderSeabreamForm(EVENING_ASHORE);
    await saveCatchForm();
    expect(playHaptic).toHaveBeenLastCalledWith('selection');
    await pressButton('Done');
    expect(screen.getByText('Logged after hours')).toBeOnTheScreen();
  });

  it('corrects the time from the saved screen', async () => {
    const { services } = await renderSeabreamForm(EVENING_ASHORE);
    await saveCatchForm();
    await pressButton('Edit catch');
    await pickTime('Set the time', '2027-07-10T14:00:00Z');
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([
      { caughtAtMs: Date.parse('2027-07-10T14:00:00Z') },
    ]);
  });

  it('flags a time that was set to the night', async () => {
    const { playHaptic } = await renderSeabreamForm();
    await pickTime(/^Time:/, '2027-07-10T00:00:00Z');
    await saveCatchForm();
    expect(screen.getByText('Outside legal hours')).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenLastCalledWith('error');
  });
});

describe('position', () => {
  it('flags a catch made now in a closed zone', async () => {
    const { playHaptic } = await renderSeabreamForm({ position: POSITIONS.zenobiaWreck });
    await saveCatchForm();
    expect(playHaptic).toHaveBeenLastCalledWith('error');
    await pressButton('Done');
    expect(screen.getByText('Logged in a closed zone')).toBeOnTheScreen();
  });

  it.each([
    ['elsewhere', () => pressButton('I caught it elsewhere')],
    ['earlier', () => pickTime(/^Time:/, '2027-07-10T04:00:00Z')],
  ])("ignores the phone's position for a fish caught %s", async (_, correctForm) => {
    const { services, playHaptic } = await renderSeabreamForm({ position: POSITIONS.zenobiaWreck });
    await correctForm();
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ position: null }]);
    expect(playHaptic).toHaveBeenLastCalledWith('success');
  });

  it("does not give today's nearest spot to a catch of an earlier day", async () => {
    const { services } = await renderSeabreamForm();
    await pickTime(/^Date:/, '2027-07-03T06:00:00Z');
    expect(screen.getByRole('button', { name: 'Spot: No spot' })).toBeOnTheScreen();
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ spotId: null }]);
  });
});

it('warns in the form, on saving and in the log when a backdated catch breaks the 24-hour limit', async () => {
  await renderForm({}, [{ weightGrams: 4000 }, { weightGrams: 3000 }]);
  await fillCatchForm('Salema', '55', '3');
  await pickTime(/^Date:/, '2027-07-09T15:00:00Z');
  expect(screen.getByText(/^6 kg counted across two days/)).toBeOnTheScreen();
  await saveCatchForm();
  expect(screen.getByText(/^6 kg counted across two days/)).toBeOnTheScreen();
  await pressButton('Done');
  expect(screen.getAllByRole('button', { name: /Over the limit for 24 hours/ })).toHaveLength(2);
});

it('does not call a protected animal the extra fish', async () => {
  await renderForm({}, [{}]);
  await fillCatchForm('Common stingray', '100', '9');
  expect(screen.getByText('With this fish, 0.5 kg of 5 kg is counted.')).toBeOnTheScreen();
  await saveCatchForm();
  await pressButton('Done');
  expect(screen.getByText('Protected')).toBeOnTheScreen();
  expect(screen.queryByText('Your extra fish')).not.toBeOnTheScreen();
});

it('shows the legal caution of a species, and does not confirm the catch as clear', async () => {
  const { playHaptic } = await renderForm();
  await fillCatchForm('Mottled grouper', '25', '0.2');
  expect(screen.getByText(/If in doubt, apply their minimum/)).toBeOnTheScreen();
  await saveCatchForm();
  expect(playHaptic).toHaveBeenLastCalledWith('selection');
});

it('questions millimetres typed as centimetres', async () => {
  const { playHaptic } = await renderForm();
  await fillCatchForm('White seabream', '180', '0.1');
  expect(screen.getByText('Check the length and weight')).toBeOnTheScreen();
  await saveCatchForm();
  expect(playHaptic).toHaveBeenLastCalledWith('error');
  await pressButton('Done');
  expect(screen.getByText('Check the length and weight')).toBeOnTheScreen();
});
