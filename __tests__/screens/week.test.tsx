import { screen } from '@testing-library/react-native';

import { applyChange, pressButton, renderApp } from '../support/renderApp';
import { createServicesWithWeather, resumeAt } from '../support/todayScreen';

async function openWeek(services = createServicesWithWeather()) {
  await renderApp(services);
  await pressButton('Week at a glance');
  return services;
}

describe('Week at a glance', () => {
  it('has seven days for a spot', async () => {
    await openWeek();

    expect(screen.getAllByLabelText(/^Agia Thekla, .*Score 96$/)).toHaveLength(7);
  });

  it('marks a day without a hazard-free hour', async () => {
    await openWeek(createServicesWithWeather({ weather_code: 95 }));

    expect(screen.getByLabelText('Agia Thekla, Monday 12 July, Score 96, Thunder')).toBeOnTheScreen();
  });

  it("opens a cell's spot on its day", async () => {
    await openWeek();

    await pressButton('Agia Thekla, Monday 12 July, Score 96');

    expect(screen.getByRole('heading', { name: 'Agia Thekla' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday 12 July, Score 96')).toBeSelected();
  });

  it('filters by region', async () => {
    await openWeek();

    await pressButton('Tillyria');

    expect(screen.getAllByLabelText(/Monday 12 July/)).toHaveLength(5);
  });

  it('explains an empty favourites filter', async () => {
    await openWeek();

    await pressButton('Favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('asks to connect when there is no forecast', async () => {
    await openWeek(createServicesWithWeather({}, { isConnected: false }));

    expect(screen.getByText('Connect to update')).toBeOnTheScreen();
  });

  it('says once that the forecast is stale', async () => {
    const services = await openWeek();
    await applyChange(() => services.network.setConnected(false));

    await resumeAt(services, '2027-07-11T09:00:00+03:00');

    expect(screen.getByText('Stale forecast')).toBeOnTheScreen();
  });
});
