import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import { buildCatchFixture } from '../support/buildCatchFixture';
import {
  chooseSpecies,
  createServicesWithCatches,
  fillCatchForm,
  openLog,
  pickTime,
  readStoredCatches,
  renderLog,
  saveCatchForm,
} from '../support/catchLogActions';
import { applyChange, pressButton, typeText } from '../support/renderApp';

async function renderEmptyForm(options?: FakeServicesOptions) {
  const services = await openLog(await createServicesWithCatches([], options));
  await pressButton('Add a catch');
  return services;
}

async function renderFilledForm(options?: FakeServicesOptions) {
  const services = await renderEmptyForm(options);
  await pressButton('White seabream');
  await typeText('Length', '30');
  await typeText('Weight', '0,45');
  return services;
}

describe('validation', () => {
  it('names each missing field', async () => {
    await renderEmptyForm();
    await saveCatchForm();
    expect(screen.getAllByText(/^(Choose the species|Enter the length|Enter the weight)$/)).toHaveLength(3);
  });

  it.each([
    ['Weight', 'Enter one number, such as 3.5', '3kg5'],
    ['Weight', 'Enter 0.01 to 100 kg', '450'],
    ['Length', 'Enter 1 to 300 cm', '0,3'],
    ['Note', 'Shorten the note to 1000 characters. It has 1001.', 'a'.repeat(1001)],
  ])('answers an invalid %s with "%s"', async (label, expectedMessage, text) => {
    const services = await renderFilledForm();
    await typeText(label, text);
    await saveCatchForm();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredCatches(services)).toEqual([]);
  });

  it('rejects a time in the future', async () => {
    await renderFilledForm();
    await pickTime(/^Time:/, '2027-07-10T07:00:00Z');
    await saveCatchForm();
    expect(screen.getByText("The time can't be in the future")).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('saves once on a double tap', async () => {
    const services = await renderFilledForm();
    const saveButton = screen.getByRole('button', { name: 'Save catch' });
    await applyChange(() => [1, 2].forEach(() => fireEvent.press(saveButton)));
    expect(await readStoredCatches(services)).toMatchObject([{ lengthMm: 300, weightGrams: 450 }]);
  });

  it('keeps the input after a failed write, and saves it on retry', async () => {
    const services = await renderFilledForm();
    services.storage.shouldFailWrite = () => true;
    await saveCatchForm();
    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    services.storage.shouldFailWrite = () => false;
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ weightGrams: 450 }]);
  });

  it('adds another catch with the same time', async () => {
    const services = await renderFilledForm();
    await pickTime(/^Date:/, '2027-06-30T06:00:00Z');
    await saveCatchForm();
    await pressButton('Add another');
    await fillCatchForm('Salema', '25', '0.2');
    await saveCatchForm();
    const caughtAtMs = Date.parse('2027-06-30T06:00:00Z');
    expect(await readStoredCatches(services)).toMatchObject([
      { speciesId: 'sarpa-salpa', caughtAtMs },
      { speciesId: 'diplodus-sargus', caughtAtMs },
    ]);
  });

  it('asks before discarding input', async () => {
    await renderFilledForm();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('0,45')).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.queryByText('New catch')).not.toBeOnTheScreen();
  });

  it('closes an untouched form without asking', async () => {
    await renderEmptyForm();
    await pressButton('Back');
    expect(screen.queryByText('New catch')).not.toBeOnTheScreen();
  });
});

describe('findings', () => {
  it('asks for the release of a protected species, and still saves it', async () => {
    const services = await renderEmptyForm();
    await chooseSpecies('Common stingray');
    expect(screen.getByText(/^Release it at once/)).toBeOnTheScreen();
    await typeText('Length', '50');
    await typeText('Weight', '2');
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ sizeVerdict: 'protected' }]);
  });

  it('shows the effect on the limit while typing', async () => {
    await renderLog([{ weightGrams: 9000 }, { weightGrams: 4000 }]);
    await pressButton('Add a catch');
    await fillCatchForm('Salema', '40', '1');
    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    await typeText('Weight', '1.001');
    expect(screen.getByText('Limit exceeded')).toBeOnTheScreen();
  });

  it('gives no size verdict for a species that is not in the guide', async () => {
    await renderEmptyForm();
    await pressButton(/^Species:/);
    await pressButton(/Other species/);
    await typeText('Length', '20');
    expect(screen.getByText('Rules not checked')).toBeOnTheScreen();
    expect(screen.queryByText('No minimum size')).not.toBeOnTheScreen();
  });
});

describe('estimated weight', () => {
  async function renderEstimatedForm() {
    const services = await renderFilledForm();
    await typeText('Weight', '');
    await pressButton('No scale? Use about 0.37 kg');
    return services;
  }

  it('follows a corrected length', async () => {
    const services = await renderEstimatedForm();
    await typeText('Length', '38');
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ weightGrams: 760, isWeightEstimated: true }]);
  });

  it('gives way to a typed weight', async () => {
    const services = await renderEstimatedForm();
    await typeText('Weight', '0.5');
    await typeText('Length', '38');
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ weightGrams: 500, isWeightEstimated: false }]);
  });
});

describe('spot', () => {
  it('defaults to the nearest by GPS', async () => {
    const services = await renderFilledForm();
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ spotName: { en: 'Pissouri Bay' } }]);
  });

  it('stores no position with "No spot"', async () => {
    const services = await renderFilledForm();
    await pressButton(/^Spot:/);
    await pressButton(/No spot/);
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ spotId: null, position: null }]);
  });

  it('can be searched for without location access', async () => {
    const services = await renderFilledForm({ locationAccess: 'denied' });
    await pressButton('Spot: No spot');
    await typeText('Search spots', 'πωμος');
    await pressButton(/Pomos/);
    await saveCatchForm();
    expect(await readStoredCatches(services)).toMatchObject([{ spotId: 'til-04' }]);
  });

  it('asks for location access when the nearest spot is chosen', async () => {
    await renderEmptyForm({ locationAccess: 'undetermined' });
    await pressButton('Spot: No spot');
    await pressButton(/Nearest by GPS/);
    expect(screen.getByRole('button', { name: 'Spot: Pissouri Bay' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('changes no untouched field, in imperial units and at a deleted spot', async () => {
    const original = buildCatchFixture({
      lengthMm: 301,
      weightGrams: 457,
      spotId: 'deleted',
      spotName: { en: 'The ledge', el: 'The ledge' },
      position: { lat: 34.98512, lon: 34.07843 },
    });
    const services = await renderLog([original], { units: 'imperial' });
    await pressButton(/White seabream/);
    await typeText('Note', 'Edited');
    await saveCatchForm();
    expect(await readStoredCatches(services)).toEqual([
      { ...original, note: 'Edited', updatedAtMs: expect.any(Number) },
    ]);
  });

  it('recalculates the verdict and the tracker', async () => {
    await renderLog([{}, { speciesId: 'seriola-dumerili', weightGrams: 9000 }]);
    await pressButton(/White seabream/);
    await typeText('Length', '22.9');
    await typeText('Weight', '0.2');
    await saveCatchForm();
    await pressButton('Done');
    expect(screen.getByText('Undersize · min 23 cm')).toBeOnTheScreen();
    expect(screen.getByText('4.8 kg left')).toBeOnTheScreen();
  });
});
