import { screen, within } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import {
  createServicesWithWeather,
  getRowScores,
  getSpotRows,
  openSpot,
  searchSpots,
} from '../support/todayScreen';

const TODAY_START_MS = Date.parse('2027-07-10T00:00:00+03:00');
const TOMORROW_START_MS = Date.parse('2027-07-11T00:00:00+03:00');
const EVENING_MS = Date.parse('2027-07-10T21:00:00+03:00');

describe('the ranked list', () => {
  it('shows legal hours in Cyprus time on a phone in another time zone', async () => {
    await renderApp(createServicesWithWeather());

    await searchSpots('Ormideia');

    expect(screen.getByText('Legal 05:40–20:01')).toBeOnTheScreen();
  });

  it('names the hazard of a green score', async () => {
    await renderApp(createServicesWithWeather({ weather_code: 95 }));

    expect(getSpotRows()[0]).toHaveTextContent(/96.*Thunder/);
  });

  it('says that hazards are unknown when gusts are missing', async () => {
    await renderApp(createServicesWithWeather({ wind_gusts_10m: null }));

    expect(within(getSpotRows()[0]).getByText('Hazards unknown')).toBeOnTheScreen();
  });

  it('ranks a later day by its best legal score', async () => {
    await renderApp(
      createServicesWithWeather({ wave_height: (timeMs) => (timeMs < TOMORROW_START_MS ? 0 : 1) }),
    );

    await pressButton('Sun 11');

    expect(getRowScores()[0]).toBe(68);
  });

  it('puts a favourite first among equal scores', async () => {
    await renderApp(createServicesWithWeather());
    await openSpot('Zygi');
    await pressButton('Add to favourites');
    await pressButton('Back');

    await pressButton('Close search');

    expect(getSpotRows()[0]).toHaveTextContent(/Zygi/);
  });

  it('says once that legal hours are over', async () => {
    await renderApp(createServicesWithWeather({}, { nowMs: EVENING_MS, position: null }));

    expect(screen.getByText('Outside legal hours')).toBeOnTheScreen();
  });

  it('shows the distance from a known position', async () => {
    await renderApp(createServicesWithWeather());

    await searchSpots('Kourion');

    expect(screen.getByText('12 km away')).toBeOnTheScreen();
  });

  it('shows no distance without location permission', async () => {
    await renderApp(createServicesWithWeather({}, { locationAccess: 'denied' }));

    expect(screen.queryByText(/away/)).toBeNull();
  });
});

describe('the best-window card', () => {
  it('gives the hours and the reason', async () => {
    await renderApp(createServicesWithWeather({ wind_speed_10m: 5 }));

    expect(screen.getByRole('button', { name: 'Best window today' })).toHaveTextContent(
      /09:00–20:0\dFlat sea, light offshore wind/,
    );
  });

  it("offers tomorrow's window after closing time", async () => {
    await renderApp(createServicesWithWeather({}, { nowMs: EVENING_MS }));

    expect(screen.getByText('Best window tomorrow')).toBeOnTheScreen();
  });

  it('recommends no hour that has a hazard', async () => {
    await renderApp(createServicesWithWeather({ wind_gusts_10m: 50 }));

    expect(screen.getByText('No good window')).toBeOnTheScreen();
  });

  it("warns of murky water after yesterday's waves", async () => {
    await renderApp(
      createServicesWithWeather({ wave_height: (timeMs) => (timeMs < TODAY_START_MS ? 2 : 0) }),
    );

    expect(screen.getByText('May still be murky after 2.0 m waves')).toBeOnTheScreen();
  });
});

describe('search and filters', () => {
  it('finds a spot by its Greek name without accents', async () => {
    await renderApp(createServicesWithWeather());

    await searchSpots('ΚΟΥΡΙΟ');

    expect(screen.getByText('Kourion')).toBeOnTheScreen();
  });

  it.each(['Larnaca', 'λαρνακα'])('finds the spots of a region by typing %s', async (query) => {
    await renderApp(createServicesWithWeather());

    await searchSpots(query);

    expect(screen.getByText('8 spots · 09:00')).toBeOnTheScreen();
  });

  it('limits the list to a region', async () => {
    await renderApp(createServicesWithWeather());
    await pressButton('Search and filter spots');

    await pressButton('Larnaca');

    expect(screen.getByText('8 spots · 09:00')).toBeOnTheScreen();
  });

  it('explains how to add a first favourite', async () => {
    await renderApp(createServicesWithWeather());
    await pressButton('Search and filter spots');

    await pressButton('Favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('returns to every spot from a search without matches', async () => {
    await renderApp(createServicesWithWeather());
    await searchSpots('Atlantis');

    await pressButton('Show all spots');

    expect(screen.getByText('45 spots · 09:00')).toBeOnTheScreen();
  });
});
