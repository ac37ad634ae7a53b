import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';
import type { HourlyOverrides } from '../../dev/fakes/forecast/buildSampleBody';
import { advanceTime, applyChange, pressButton, typeText } from './renderApp';

/** Scores 96 at every spot and hour, without hazards. */
const CALM_WEATHER: HourlyOverrides = {
  wave_height: 0,
  swell_wave_height: 0,
  wind_speed_10m: 0,
  wind_gusts_10m: 0,
  ocean_current_velocity: 0.2,
  sea_surface_temperature: 26,
  uv_index: 2,
  weather_code: 0,
  precipitation: 0,
};

export function createServicesWithWeather(overrides: HourlyOverrides = {}, options?: FakeServicesOptions) {
  const services = createFakeServices(options);
  services.fetch.overrides = { ...CALM_WEATHER, ...overrides };
  return services;
}

/** The rows that the virtualised list has rendered, in rank order. */
export function getSpotRows() {
  const getRank = (row: ReturnType<typeof screen.getByTestId>) => Number(row.props.testID.split('-').at(-1));
  return screen.getAllByTestId(/^spot-rank-/).sort((first, second) => getRank(first) - getRank(second));
}

export function getRowScores() {
  return getSpotRows().map((row) => Number(within(row).getByText(/^\d+$/).props.children));
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

export async function searchSpots(query: string) {
  await pressButton('Search and filter spots');
  await typeText('Spot name', query);
}

export async function openSpot(name: string) {
  await searchSpots(name);
  await pressButton(name);
}

/** Sends the app to the background and brings it back at `isoTime`. */
export async function resumeAt(services: FakeServices, isoTime: string) {
  await applyChange(() => services.lifecycle.setForeground(false));
  services.clock.setNowMs(Date.parse(isoTime));
  await applyChange(() => services.lifecycle.setForeground(true));
}
