import { screen } from '@testing-library/react-native';

import type { HourlyOverrides } from '../../dev/fakes/forecast/buildSampleBody';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { createServicesWithWeather, openSpot } from '../support/todayScreen';

const NOON_MS = Date.parse('2027-07-10T12:00:00+03:00');

async function openKourion(overrides: HourlyOverrides = {}, isoTime = '2027-07-10T11:00:00+03:00') {
  const services = await renderApp(
    createServicesWithWeather(overrides, { nowMs: Date.parse(isoTime), position: null }),
  );
  await openSpot('Kourion');
  return services;
}

describe('the verdict', () => {
  it.each([
    ['Good now', {}],
    ['Fair now', { wave_height: 1 }],
    ['Hazardous now', { wind_speed_10m: 25, wind_direction_10m: 8 }],
    ['Hazards unknown now', { weather_code: null }],
  ])('is "%s"', async (expectedVerdict, overrides) => {
    await openKourion(overrides);

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  it('is not good in a calm night', async () => {
    await openKourion({}, '2027-07-10T22:00:00+03:00');

    expect(screen.getByText('Outside legal hours now')).toBeOnTheScreen();
  });
});

describe('Spot Detail', () => {
  it('lists what costs points', async () => {
    await openKourion({ wave_height: 0.6 });

    expect(screen.getByText('−14')).toBeOnTheScreen();
  });

  it('gives the hours of a hazard later in the day', async () => {
    await openKourion({ wind_gusts_10m: (timeMs) => (timeMs < NOON_MS ? 10 : 45) });

    expect(screen.getByText(/^12:00–24:00 · Boats struggle/)).toBeOnTheScreen();
  });

  it('does not claim a hazard-free day without current data', async () => {
    await openKourion({ ocean_current_velocity: null });

    expect(screen.getByText('No data to rule out')).toBeOnTheScreen();
    expect(screen.queryByText('No hazards forecast')).toBeNull();
  });

  it('suggests a wetsuit', async () => {
    await openKourion({ sea_surface_temperature: 17.9 });

    expect(screen.getByText('Wetsuit 7 mm+')).toBeOnTheScreen();
  });

  it('speaks the reading and the range of a chart at the stepped hour', async () => {
    await openKourion({
      swell_wave_height: (timeMs) => (timeMs < NOON_MS ? 0.1 : 0.8),
      swell_wave_period: 6,
    });

    await pressButton('Next hour');

    expect(screen.getByLabelText('Swell: 0.8 m · 6 s. From 0.1 m to 0.8 m over the day.')).toBeOnTheScreen();
  });

  it('shows the best legal hour of another day', async () => {
    await openKourion();

    await pressButton('Monday 12 July, Score 96');

    expect(screen.getByText('Good at 05:45')).toBeOnTheScreen();
  });

  it.each([
    ['skips 03:00 in spring', '2027-03-28T02:00:00+02:00', 'Sun 04:00'],
    ['repeats 03:00 in autumn', '2027-10-31T03:00:00+03:00', 'Sun 03:00'],
  ])('%s', async (_description, isoTime, expectedHour) => {
    await openKourion({}, isoTime);

    await pressButton('Next hour');

    expect(screen.getByText(expectedHour)).toBeOnTheScreen();
  });

  it('says so on a day without a moonrise', async () => {
    await openKourion({}, '2027-07-27T11:00:00Z');

    expect(screen.getByLabelText('Moonrise None')).toBeOnTheScreen();
  });

  it('keeps a favourite after a restart', async () => {
    const services = await openKourion();
    await pressButton('Add to favourites');

    await restartApp(services);
    await openSpot('Kourion');

    expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  it('leads to the map', async () => {
    await openKourion();

    await pressButton('Open on map');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('links to the forecast provider', async () => {
    const services = await openKourion();

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(services.links.openedUrls).toEqual(['https://open-meteo.com/']);
  });
});
