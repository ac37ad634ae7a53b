import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { launchApp, renderApp } from '../support/renderApp';
import {
  createServicesWithWeather,
  getRowScores,
  openSpot,
  pullToRefresh,
  resumeAt,
  searchSpots,
} from '../support/todayScreen';

describe('acceptance 2: pull to refresh on Today', () => {
  it('ranks the spots by descending score', async () => {
    const services = await renderApp(createServicesWithWeather());
    // Only the three spots east of 34.05° E get small waves, and the easternmost gets the smallest.
    services.fetch.overrides.wave_height = (_timeMs, { lon }) => (lon > 34.05 ? (34.08 - lon) * 10 : 1);

    await pullToRefresh();

    expect(getRowScores().slice(0, 5)).toEqual([95, 92, 88, 68, 68]);
  });

  it('updates the timestamp', async () => {
    const services = await renderApp(createFakeServices());
    await resumeAt(services, '2027-07-10T10:15:00+03:00');
    expect(screen.getByText('Forecast updated 09:00')).toBeOnTheScreen();

    await pullToRefresh();

    expect(screen.getByText('Forecast updated 10:15')).toBeOnTheScreen();
  });
});

describe('acceptance 3: wind of 30 km/h at a coast that faces 188°', () => {
  it.each([
    [188, 'Onshore 30 km/h', 67],
    [8, 'Offshore 30 km/h', 84],
  ])('from %i° is tagged "%s" and scores %i', async (windDirDeg, expectedTag, expectedScore) => {
    await renderApp(createServicesWithWeather({ wind_speed_10m: 30, wind_direction_10m: windDirDeg }));

    await searchSpots('Kourion');

    expect(screen.getByText(expectedTag)).toBeOnTheScreen();
    expect(getRowScores()).toEqual([expectedScore]);
  });
});

describe('acceptance 12: airplane mode two days after a sync', () => {
  it('shows the cached score on Spot Detail with a stale label', async () => {
    const services = await renderApp(createServicesWithWeather());
    screen.unmount();
    services.network.setConnected(false);
    services.clock.setNowMs(Date.parse('2027-07-12T09:00:00+03:00'));
    await launchApp(services);

    await openSpot('Kourion');

    expect(screen.getByLabelText('Score 96')).toBeOnTheScreen();
    expect(screen.getByText('Stale forecast')).toBeOnTheScreen();
  });
});
