import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { getCanvasProps, getOverlay, getPinAppearance, pressMap } from '../support/mapCanvas';
import { advanceTime, openTab, pressButton, renderApp, restartApp } from '../support/renderApp';

const CYCLOPS_CAVE_ID = 'fam-05';
const REFRESH_DURATION_MS = 10_000;

async function openMapWithForecast(services = createFakeServices()) {
  await renderApp(services);
  await advanceTime(REFRESH_DURATION_MS);
  await openTab('Map');
  return services;
}

async function reopenMapOffline(dayCount: number) {
  const { storage, clock } = await openMapWithForecast();
  await restartApp(
    createFakeServices({
      storage,
      isConnected: false,
      nowMs: clock.getNowMs() + dayCount * millisecondsInDay,
    }),
  );
  await openTab('Map');
}

function moveSlider(hourIndex: number) {
  // The drag itself is tested in the browser.
  fireEvent(screen.getByLabelText('Forecast hour'), 'change', hourIndex);
}

describe('the forecast on the map', () => {
  it("shows the score of the slider's hour on a pin", async () => {
    const services = createFakeServices();
    services.fetch.overrides = {
      wave_height: (timeMs) => (timeMs < Date.parse('2027-07-10T07:00:00Z') ? 0 : 1.5),
      swell_wave_height: 0,
      wind_speed_10m: 0,
    };
    await openMapWithForecast(services);
    expect(getPinAppearance(CYCLOPS_CAVE_ID)).toMatchObject({ icon: 'good', score: '96' });

    await pressButton('One hour later');

    expect(getPinAppearance(CYCLOPS_CAVE_ID)).toMatchObject({ icon: 'fair', score: '54' });
  });

  it("changes only the pins' data and the wave band's filters on a slider step", async () => {
    await openMapWithForecast();
    await pressButton('Waves');
    const before = getCanvasProps();
    const listLayerStyles = ({ overlays }: typeof before) =>
      overlays.flatMap(({ layers }) => layers.map(({ layout, paint }) => ({ layout, paint })));

    moveSlider(5);

    const after = getCanvasProps();
    const listChangedIds = (field: 'data' | 'layers') =>
      after.overlays
        .filter((overlay, index) => overlay[field] !== before.overlays[index][field])
        .map(({ id }) => id);
    expect(after.mapStyle).toBe(before.mapStyle);
    expect(listChangedIds('data')).toEqual(['pins']);
    expect(listChangedIds('layers')).toEqual(['waves']);
    expect(listLayerStyles(after)).toEqual(listLayerStyles(before));
    expect(getOverlay('waves').layers).not.toEqual(before.overlays[0].layers);
  });

  it('marks an hour outside legal hours', async () => {
    await openMapWithForecast();

    moveSlider(14);

    expect(screen.getByText('23:00')).toBeOnTheScreen();
    expect(screen.getByText('Outside legal hours')).toBeOnTheScreen();
    expect(getPinAppearance(CYCLOPS_CAVE_ID).icon).toBe('night');
  });

  it('judges the current hour by the minute', async () => {
    await openMapWithForecast(createFakeServices({ nowMs: Date.parse('2027-07-10T17:20:00Z') }));

    expect(getPinAppearance('paf-02').icon).toMatch(/^night/);
  });

  it('ends at hour 167, and returns to now', async () => {
    await openMapWithForecast();

    moveSlider(167);
    expect(screen.getByRole('button', { name: 'One hour later' })).toBeDisabled();
    expect(getPinAppearance(CYCLOPS_CAVE_ID).score).toMatch(/^\d+$/);

    await pressButton('Saturday 17 July 08:00. Back to now');
    expect(screen.getByRole('button', { name: 'One hour earlier' })).toBeDisabled();
  });

  it('names a hazard in the spot sheet', async () => {
    const services = createFakeServices();
    services.fetch.overrides = { wind_gusts_10m: 55 };
    await openMapWithForecast(services);

    await pressMap({ overlayId: 'pins', featureIds: [CYCLOPS_CAVE_ID] });

    expect(screen.getByText('Strong gusts')).toBeOnTheScreen();
  });

  it('says when the forecast is stale', async () => {
    await reopenMapOffline(2);

    expect(screen.getByText('Forecast from 10 Jul, 09:00')).toBeOnTheScreen();
  });

  it('shows no score or wind from an expired forecast', async () => {
    await reopenMapOffline(8);

    expect(screen.getByText('No forecast')).toBeOnTheScreen();
    expect(getPinAppearance(CYCLOPS_CAVE_ID)).toEqual({
      icon: 'unknown',
      score: '—',
      hasWindArrow: false,
    });
  });
});
