import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, applyChange, pressButton, renderApp } from '../support/renderApp';
import {
  createServicesWithWeather,
  getRowScores,
  getSpotRows,
  pullToRefresh,
  resumeAt,
  searchSpots,
} from '../support/todayScreen';

async function renderThenDisconnect() {
  const services = await renderApp(createServicesWithWeather());
  await applyChange(() => services.network.setConnected(false));
  return services;
}

describe('a refresh', () => {
  it('shows its progress', async () => {
    const services = createServicesWithWeather();
    services.fetch.latencyMs = 500;
    await renderApp(services);

    await advanceTime(3200);

    expect(screen.getByText('Updating 3 of 45')).toBeOnTheScreen();
  });

  it('starts from the visible button', async () => {
    const services = await renderApp(createServicesWithWeather());

    await pressButton('Update the forecast');

    expect(services.fetch.requestedUrls).toHaveLength(180);
  });

  it('starts on reconnect', async () => {
    const services = await renderApp(createServicesWithWeather({}, { isConnected: false }));

    await applyChange(() => services.network.setConnected(true));

    expect(screen.getByText('Forecast updated 09:00')).toBeOnTheScreen();
  });

  it('starts on resume after three hours', async () => {
    const services = await renderApp(createServicesWithWeather());

    await resumeAt(services, '2027-07-10T12:01:00+03:00');

    expect(screen.getByText('Forecast updated 12:01')).toBeOnTheScreen();
  });

  it('reorders the list only when the finger lifts', async () => {
    const services = await renderApp(createServicesWithWeather());
    services.fetch.overrides.wave_height = (_timeMs, { lon }) => (lon > 34.07 ? 0 : 1);
    fireEvent(getSpotRows()[0], 'touchStart');
    await pullToRefresh();
    expect(getSpotRows()[0]).toHaveTextContent(/Agia Marina/);

    fireEvent(getSpotRows()[0], 'touchEnd');
    await advanceTime();

    expect(getSpotRows()[0]).toHaveTextContent(/Cyclops Cave/);
  });
});

describe('a failed refresh', () => {
  it.each(['server_error', 'truncated_body', 'captive_portal', 'all_null'] as const)(
    'keeps the cache and shows one toast on %s',
    async (scenario) => {
      const services = await renderApp(createServicesWithWeather());
      services.fetch.scenario = scenario;

      await pullToRefresh();

      expect(screen.getByRole('alert')).toHaveTextContent(
        "Couldn't update the forecast. Showing data from 09:00.",
      );
      expect(getRowScores()[0]).toBe(96);
    },
  );

  it('gives up after two timeouts', async () => {
    await renderApp(createServicesWithWeather({}, { forecastScenario: 'timeout' }));

    await advanceTime(20_000);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't update the forecast.");
  });

  it('shows no toast over Emergency', async () => {
    await renderApp(createServicesWithWeather({}, { forecastScenario: 'timeout' }));
    await pressButton('SOS');

    await advanceTime(20_000);

    expect(screen.queryByText("Couldn't update the forecast.")).toBeNull();
  });

  it('names a rate limit', async () => {
    await renderApp(createServicesWithWeather({}, { forecastScenario: 'rate_limit' }));

    expect(screen.getByRole('alert')).toHaveTextContent('The forecast service is busy. Try again later.');
  });

  it('counts the spots of a partial failure', async () => {
    await renderApp(createServicesWithWeather({}, { forecastScenario: 'partial' }));

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't update 8 spots.");
  });

  it('leaves a dash for a spot that failed', async () => {
    await renderApp(createServicesWithWeather({}, { forecastScenario: 'partial' }));

    await searchSpots('Zygi');

    expect(getSpotRows()[0]).toHaveTextContent(/—ZygiNo forecast/);
  });
});

describe('offline', () => {
  it('asks a fresh install to connect', async () => {
    await renderApp(createServicesWithWeather({}, { isConnected: false }));

    expect(screen.getByText('Connect to update')).toBeOnTheScreen();
  });

  it('dates the data in the header', async () => {
    await renderThenDisconnect();

    expect(screen.getByText('Offline – data from 10 Jul, 09:00')).toBeOnTheScreen();
  });

  it('moves on to the new day when resumed after midnight', async () => {
    const services = await renderThenDisconnect();

    await resumeAt(services, '2027-07-11T00:10:00+03:00');

    expect(screen.getByText('45 spots · 00:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sun 11' })).toBeNull();
  });

  it('marks data stale after six hours', async () => {
    const services = await renderThenDisconnect();

    await resumeAt(services, '2027-07-10T15:01:00+03:00');

    expect(screen.getByText('Stale forecast')).toBeOnTheScreen();
  });

  it('hides scores after seven days', async () => {
    const services = await renderThenDisconnect();

    await resumeAt(services, '2027-07-17T09:01:00+03:00');

    expect(screen.getByText('Connect to update')).toBeOnTheScreen();
    expect(screen.queryByText('96')).toBeNull();
  });
});
