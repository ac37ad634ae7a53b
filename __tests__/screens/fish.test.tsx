import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { Settings } from '../../src/lib/settings/settings';
import { advanceTime, openTab, pressButton, renderApp, typeText } from '../support/renderApp';

const SEARCH_LABEL = 'English, Greek or Latin name';

async function openFishList(settings: Partial<Settings> = {}, isoTime = '2027-07-10T06:00Z') {
  await renderApp(createFakeServices({ isConnected: false, nowMs: Date.parse(isoTime) }), settings);
  await openTab('Fish');
}

/** Selects by label, because a row's badge has the same text as the filter. */
async function pressFilter(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

describe('Fish list', () => {
  it('shows the names and limits of a species while offline', async () => {
    await openFishList();

    expect(screen.getByText('68 species')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Dusky grouper, Ροφός · Ορφός, Min 45 cm, 1 a day' }),
    ).toBeVisible();
  });

  it('narrows the list to Greek typed in Latin letters', async () => {
    await openFishList();

    await typeText(SEARCH_LABEL, 'xtapodi');

    expect(screen.getByText('1 of 68 species')).toBeVisible();
    expect(screen.getByText('Common octopus')).toBeVisible();
    expect(screen.queryByText('Dusky grouper')).toBeNull();
  });

  it.each([
    ['Protected', '14 of 68 species', 'Atlantic bluefin tuna'],
    ['Invasive', '13 of 68 species', 'Lionfish'],
    ['Dangerous', '16 of 68 species', 'Greater weever'],
  ])('applies the %s filter', async (filterLabel, expectedCount, expectedName) => {
    await openFishList();

    await pressFilter(filterLabel);

    expect(screen.getByText(expectedCount)).toBeVisible();
    expect(screen.getByText(expectedName)).toBeVisible();
    expect(screen.queryByText('Dusky grouper')).toBeNull();
  });

  it('warns that a fish missing from the guide may still be protected', async () => {
    await openFishList();

    await typeText(SEARCH_LABEL, 'wreckfish');

    expect(screen.getByText('No species found')).toBeVisible();
    expect(screen.getByText(/may still be protected/)).toBeVisible();
  });

  it('returns to the whole list from an empty result', async () => {
    await openFishList();
    await typeText(SEARCH_LABEL, 'wreckfish');

    await pressButton('Show all species');

    expect(screen.getByText('68 species')).toBeVisible();
  });

  it('keeps the query when removing a filter that hid its matches', async () => {
    await openFishList();
    await pressFilter('Protected');
    await typeText(SEARCH_LABEL, 'lionfish');

    await pressButton('Search all species');

    expect(screen.getByText('1 of 68 species')).toBeVisible();
  });

  it('puts Greek names first when the language of names is Greek', async () => {
    await openFishList({ nameLanguage: 'el' });

    expect(screen.getByRole('button', { name: /^Ροφός, Ορφός · Dusky grouper, Min/ })).toBeVisible();
  });

  it('rounds a minimum size up in inches', async () => {
    await openFishList({ units: 'imperial' });

    expect(screen.getByRole('button', { name: /^Dusky grouper.*Min 17\.75\sin/ })).toBeVisible();
  });

  it('marks a species as closed when its season ends at midnight', async () => {
    await openFishList({}, '2027-09-30T23:59+03:00');
    await typeText(SEARCH_LABEL, 'albacore');
    expect(screen.queryByText('Closed now')).toBeNull();

    await advanceTime(millisecondsInMinute);

    expect(screen.getByText('Closed now')).toBeVisible();
  });
});
