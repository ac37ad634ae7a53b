import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime, openTab, pressButton, renderApp, typeText } from '../support/renderApp';

async function openSpecies(name: string, isoTime = '2027-07-10T06:00Z') {
  await renderApp(createFakeServices({ isConnected: false, nowMs: Date.parse(isoTime) }));
  await openTab('Fish');
  await typeText('English, Greek or Latin name', name);
  await pressButton(new RegExp(`^${name},`));
}

describe('Species Detail', () => {
  it('shows the plate, every name, the ID notes and the habitat', async () => {
    await openSpecies('Dusky grouper');

    expect(screen.getByLabelText('Illustration: Dusky grouper')).toBeVisible();
    expect(screen.getByText('Ροφός')).toBeVisible();
    expect(screen.getByText('In Cyprus: Ορφός')).toBeVisible();
    expect(screen.getByText('Epinephelus marginatus')).toBeVisible();
    expect(screen.getByText(/^Heavy, dark brown body/)).toBeVisible();
    expect(screen.getByText(/^Caves and boulder piles/)).toBeVisible();
  });

  it('shows the minimum size, how to measure it and the bag limit', async () => {
    await openSpecies('Dusky grouper');

    expect(screen.getByText('Minimum 45 cm')).toBeVisible();
    expect(screen.getByText(/tip of the snout to the end of the tail/)).toBeVisible();
    expect(screen.getByText('1 a day, per person or boat')).toBeVisible();
  });

  it('says that a missing minimum does not make a catch legal', async () => {
    await openSpecies('Salema');

    expect(screen.getByText('No minimum size listed')).toBeVisible();
    expect(screen.getByText(/does not make a catch legal/)).toBeVisible();
  });

  it('tells the user not to take a ray', async () => {
    await openSpecies('Common stingray');

    expect(screen.getByText('Protected – do not take')).toBeVisible();
    expect(screen.getByText(/^Every shark and ray is banned/)).toBeVisible();
    expect(screen.queryByText('No minimum size listed')).toBeNull();
  });

  it('gives the lobster size as carapace length and advises against spearing', async () => {
    await openSpecies('Common spiny lobster');

    expect(screen.getByText('Do not spear')).toBeVisible();
    expect(screen.getByText('Carapace at least 9 cm')).toBeVisible();
    expect(screen.queryByText('Minimum 9 cm')).toBeNull();
  });

  it('leads with a closed season that is in force', async () => {
    await openSpecies('Albacore', '2027-10-15T06:00Z');

    expect(screen.getByText('Closed season – do not take')).toBeVisible();
  });

  it('lists the closed dates while the season is open', async () => {
    await openSpecies('Albacore');

    expect(screen.getByText('Closed 1 Mar – 31 Mar, 1 Oct – 30 Nov')).toBeVisible();
    expect(screen.queryByText('Closed season – do not take')).toBeNull();
  });

  it.each(['Silver-cheeked toadfish', 'Yellow-spotted puffer'])('says never to eat the %s', async (name) => {
    await openSpecies(name);

    expect(screen.getByText('Deadly poison – never eat')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Never eat this fish' })).toBeVisible();
  });

  it.each([
    ['Lionfish', 'First aid for stings', 'Stings'],
    ['Silver-cheeked toadfish', 'If someone has eaten it', /^Pufferfish/],
    ['Mediterranean moray', 'Emergency help', 'Emergency'],
  ])('links the danger note of the %s to help', async (name, buttonLabel, expectedHeading) => {
    await openSpecies(name);

    await pressButton(buttonLabel);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedHeading);
  });

  it('warns that a small tuna resembles the protected bluefin', async () => {
    await openSpecies('Little tunny');

    expect(screen.getByText('A protected species looks similar')).toBeVisible();
    expect(screen.getByText(/^Atlantic bluefin tuna: Short pectoral fins/)).toBeVisible();
  });

  it('opens the protected look-alike of the invasive urchin', async () => {
    await openSpecies('Long-spined sea urchin');

    await pressButton(/^Hatpin urchin, Violet-banded spines.*Protected$/);

    expect(screen.getByText('Protected – do not take')).toBeVisible();
  });

  it('returns in one step from a look-alike that was pressed twice', async () => {
    await openSpecies('Dusky grouper');
    const lookAlikeRow = screen.getByRole('button', { name: /^White grouper/ });
    fireEvent.press(lookAlikeRow);
    fireEvent.press(lookAlikeRow);
    await advanceTime();

    await pressButton('Back');

    expect(screen.getByText('Epinephelus marginatus')).toBeVisible();
  });

  it('opens the catch form with the species selected', async () => {
    await openSpecies('White seabream');

    await pressButton('Log a catch');

    expect(screen.getByLabelText(/^Weight/)).toBeVisible();
    expect(screen.getByText('White seabream')).toBeVisible();
  });

  it('shows its text in Greek', async () => {
    await renderApp(createFakeServices({ isConnected: false }), { language: 'el' });
    await openTab('Ψάρια');

    await pressButton(/^Ροφός,/);

    expect(screen.getByText('Ελάχιστο 45 cm')).toBeVisible();
    expect(screen.getByText(/^Βαρύ, σκούρο καφέ σώμα/)).toBeVisible();
  });
});
