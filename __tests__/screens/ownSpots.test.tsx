import { screen, within } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';
import { SPOTS } from '../../src/data/spots';
import type { OwnSpot } from '../../src/lib/spots/ownSpot';
import { createCatchRepository } from '../../src/storage/catchRepository';
import { createDocumentRepository } from '../../src/storage/documentRepository';
import { OWN_SPOTS_DOCUMENT } from '../../src/storage/ownSpotsDocument';
import { buildCatchFixture } from '../support/buildCatchFixture';
import { buildOwnSpotFixture } from '../support/buildOwnSpotFixture';
import { longPressMap } from '../support/mapCanvas';
import { POSITIONS } from '../support/positions';
import {
  advanceTime,
  applyChange,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createServicesWithWeather, getSpotRows, openSpot } from '../support/todayScreen';

const REEF_POSITION = { lat: 34.65127, lon: 32.67389 };

async function readOwnSpots({ storage }: FakeServices) {
  return (await createDocumentRepository(storage, OWN_SPOTS_DOCUMENT).load()).value;
}

async function renderWithOwnSpots(
  ownSpots: OwnSpot[],
  services = createFakeServices({ isConnected: false }),
) {
  await createDocumentRepository(services.storage, OWN_SPOTS_DOCUMENT).update(() => ownSpots);
  return renderApp(services);
}

async function openList() {
  await openTab('More');
  await pressButton(/^My spots/);
}

async function renderNewSpotForm(options: FakeServicesOptions = {}) {
  const services = await renderApp(createFakeServices({ isConnected: false, ...options }));
  await openList();
  await pressButton('Add a spot');
  await typeText('Name', 'Grouper ledge');
  return services;
}

async function openFormByLongPress(position: { lat: number; lon: number }) {
  await openTab('Map');
  await longPressMap(position);
  await pressButton('Save as my spot');
}

describe('adding a spot', () => {
  it('saves typed degrees and minutes with the derived bearing, across a restart', async () => {
    const services = await renderNewSpotForm();
    await typeText('Coordinates', '34 39,000 N 32 40,500 E');
    await pressButton('Save spot');

    await restartApp(services);
    await openList();

    expect(screen.getByRole('button', { name: /^Grouper ledge/ })).toHaveTextContent(/34.65000, 32.67500/);
    expect(await readOwnSpots(services)).toMatchObject([{ coastBearingDeg: 198 }]);
  });

  it('saves a corrected bearing', async () => {
    const services = await renderNewSpotForm();
    await typeText('Coordinates', '34.65, 32.675');
    await pressButton('Turn the arrow clockwise');
    await pressButton('Save spot');

    expect(await readOwnSpots(services)).toMatchObject([{ coastBearingDeg: 208 }]);
  });

  it('saves a long press on the map', async () => {
    const services = await renderWithOwnSpots([]);
    await openFormByLongPress(REEF_POSITION);
    await typeText('Name', 'Grouper ledge');
    await pressButton('Save spot');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(await readOwnSpots(services)).toMatchObject([REEF_POSITION]);
  });

  it('refuses a long press inland before anything is typed', async () => {
    await renderWithOwnSpots([]);
    await openFormByLongPress(POSITIONS.nicosia);

    expect(screen.getByText(/^This point is inland/)).toBeOnTheScreen();
  });

  it('asks for permission and waits for an accurate current position', async () => {
    const position = { ...POSITIONS.openWater, accuracyM: 400 };
    const services = await renderNewSpotForm({ locationAccess: 'undetermined', position });
    await pressButton('Use my position');
    expect(screen.getByText('Waiting for an accurate GPS position')).toBeOnTheScreen();

    await applyChange(() => services.location.setPosition(REEF_POSITION));

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('34.65127, 32.67389');
  });

  it('leads to the settings when location is denied', async () => {
    const services = await renderNewSpotForm({ locationAccess: 'denied' });
    await pressButton('Use my position');
    await pressButton('Open settings');

    expect(services.links.openedSettingsPages).toEqual(['app']);
  });

  it('names each error at its field and saves nothing', async () => {
    const services = await renderNewSpotForm();
    await typeText('Name', '  ');
    await typeText('Coordinates', '36.5, 30.5');
    await pressButton('Save spot');

    expect(screen.getByText('Give the spot a name.')).toBeOnTheScreen();
    expect(screen.getByText('This point is outside Cyprus waters.')).toBeOnTheScreen();
    expect(await readOwnSpots(services)).toEqual([]);
  });

  it('warns of zones while the coordinates are typed', async () => {
    await renderNewSpotForm({ nowMs: Date.parse('2027-01-10T12:00+02:00') });

    for (const [{ lat, lon }, expectedWarning] of [
      [POSITIONS.zenobiaWreck, 'This spot is in a closed zone'],
      [POSITIONS.nearZenobiaWreck, 'Near wreck reserve'],
      [POSITIONS.naturaSite, 'Check before you dive'],
      [POSITIONS.turtleReserve, 'This spot is closed 1 Jun – 30 Sep'],
      [POSITIONS.northCoast, 'No zone data for this coast'],
    ] as const) {
      await typeText('Coordinates', `${lat} ${lon}`);
      expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
    }
  });

  it('keeps the input when the write fails', async () => {
    const services = await renderNewSpotForm();
    await typeText('Coordinates', '34.65, 32.675');
    services.storage.shouldFailWrite = () => true;
    await pressButton('Save spot');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grouper ledge');
  });

  it('asks before discarding the input', async () => {
    await renderNewSpotForm();
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('No spots of your own yet')).toBeOnTheScreen();
  });

  it('refuses a 51st spot', async () => {
    await renderWithOwnSpots(
      Array.from({ length: 50 }, (_, index) => buildOwnSpotFixture({ id: `own-${index}` })),
    );
    await openFormByLongPress(REEF_POSITION);
    expect(screen.getByText('Delete one to add another.')).toBeOnTheScreen();

    await pressButton('My spots');

    expect(screen.getByText('50 of 50')).toBeOnTheScreen();
  });
});

describe('a saved spot', () => {
  it('is ranked and recommended like any other, unless it is in a closed zone', async () => {
    // With equal scores the latest sunset and then the name decide, so the closed spot would win.
    const closedSpot = buildOwnSpotFixture({ id: 'own-closed', name: 'A1 reserve', lat: 35.076, lon: 32.34 });
    const legalSpot = buildOwnSpotFixture({ name: 'A2 ledge', lat: 35.0573, lon: 32.3517 });
    await renderWithOwnSpots([closedSpot, legalSpot], createServicesWithWeather());

    expect(screen.getByRole('button', { name: /Best window today/ })).toHaveTextContent(/A2 ledge/);
    expect(getSpotRows().find((row) => within(row).queryByText(/A2 ledge/))).toHaveTextContent(/^96/);
    await openSpot('A1 reserve');
    expect(screen.getByText('This spot is in a closed zone')).toBeOnTheScreen();
  });

  it('keeps its id, position and corrected bearing when renamed', async () => {
    const ownSpot = buildOwnSpotFixture({ coastBearingDeg: 123 });
    const services = await renderWithOwnSpots([ownSpot]);
    await openList();
    await pressButton('Edit Grouper ledge');
    await typeText('Name', ' Dentex point ');
    await pressButton('Save spot');

    expect(screen.getByText('Dentex point')).toBeOnTheScreen();
    expect(await readOwnSpots(services)).toEqual([
      { ...ownSpot, name: 'Dentex point', updatedAtMs: expect.any(Number) },
    ]);
  });

  it('returns after a deletion is undone', async () => {
    const services = await renderWithOwnSpots([buildOwnSpotFixture()]);
    await openList();
    await pressButton('Edit Grouper ledge');
    await pressButton('Delete spot');
    expect(screen.getByText('No spots of your own yet')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(await readOwnSpots(services)).toMatchObject([{ id: 'own-1', name: 'Grouper ledge' }]);
  });

  it('leaves its catches in the log when deleted from Spot Detail', async () => {
    const services = createFakeServices({ isConnected: false });
    const catchRepository = createCatchRepository(services.storage);
    await catchRepository.load();
    await catchRepository.merge([
      buildCatchFixture({ spotId: 'own-1', spotName: { en: 'Grouper ledge', el: 'Grouper ledge' } }),
    ]);
    await renderWithOwnSpots([buildOwnSpotFixture()], services);
    await openSpot('Grouper ledge');
    await pressButton('Edit this spot');
    await pressButton('Delete spot');

    await openTab('Log');

    expect(screen.getByText(/08:00 · Grouper ledge/)).toBeOnTheScreen();
  });

  it('is not reported as missing after a failed read', async () => {
    const services = await renderWithOwnSpots([buildOwnSpotFixture()]);
    services.storage.shouldFailRead = (key) => key === OWN_SPOTS_DOCUMENT.key;
    await restartApp(services);
    await openList();
    expect(screen.getByText("Your spots couldn't be read")).toBeOnTheScreen();

    services.storage.shouldFailRead = () => false;
    await pressButton('Try again');

    expect(screen.getByText('Grouper ledge')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it('sends neither the GPS fix nor the unrounded position of a spot saved from it', async () => {
    const services = await renderNewSpotForm({ isConnected: true, position: REEF_POSITION });
    await pressButton('Use my position');
    await pressButton('Save spot');
    await pressButton(/^Grouper ledge/);
    await pressButton('Start trip');
    await pressButton('Start trip');
    await applyChange(() => services.location.setPosition(POSITIONS.zenobiaWreck));
    await advanceTime(5000);

    const bundledPositions = SPOTS.map(({ lat, lon }) => `${lat},${lon}`);
    const otherPositions = services.fetch.requestedUrls
      .map((url) => new URL(url).searchParams)
      .map((query) => `${Number(query.get('latitude'))},${Number(query.get('longitude'))}`)
      .filter((position) => !bundledPositions.includes(position));
    expect(otherPositions).toEqual(['34.66,32.68', '34.66,32.68']);
    expect(services.fetch.requestedUrls.join()).not.toMatch(/34\.651|32\.673|34\.897|33\.657|Grouper/);
  });
});
