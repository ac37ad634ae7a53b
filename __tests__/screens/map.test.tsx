import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import type { Settings } from '../../src/lib/settings/settings';
import { getCamera, getCanvasProps, getOverlay, longPressMap, pressMap } from '../support/mapCanvas';
import { applyChange, openTab, pressButton, renderApp } from '../support/renderApp';

const CYCLOPS_CAVE_PIN = { overlayId: 'pins', featureIds: ['fam-05'] };
const FALLBACK_MESSAGE = "Couldn't load the detailed map. Zones and the GPS check still work.";

async function openMap(options: FakeServicesOptions = {}, settings: Partial<Settings> = {}) {
  await renderApp(createFakeServices({ isConnected: false, ...options }), settings);
  await openTab('Map');
}

describe('map camera', () => {
  it('opens on a user who is by the sea', async () => {
    await openMap({ position: { lat: 34.97, lon: 34.05 } });
    expect(getCamera()).toMatchObject({ lon: 34.05, zoom: 11.5 });
  });

  it('opens on all spots for a user inland, until the locate button is pressed', async () => {
    await openMap({ position: { lat: 35.17, lon: 33.36 } });
    expect(getCamera().zoom).toBeLessThan(8);

    await pressButton('Show my position');
    expect(getCamera()).toMatchObject({ lon: 33.36, zoom: 11.5 });
  });

  it.each([
    [null, 'No position yet. Try again under open sky.'],
    [{ lat: 33.82, lon: 35.49 }, "You're outside the area of this map."],
  ])('explains why it cannot show the position %j', async (position, expectedMessage) => {
    await openMap({ position });
    await pressButton('Show my position');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks for location access from the locate button', async () => {
    await openMap({ locationAccess: 'undetermined' });
    expect(getOverlay('position').data.features).toHaveLength(0);

    await pressButton('Show my position');
    expect(getOverlay('position').data.features).toHaveLength(1);
  });

  it('zooms with buttons', async () => {
    await openMap();
    await pressButton('Zoom out');
    expect(getCamera().zoom).toBe(10.5);
  });
});

describe('map sheets', () => {
  it('leads from a pin to Spot Detail, and "Open on map" centres on the spot', async () => {
    await openMap({ position: null });
    await pressMap(CYCLOPS_CAVE_PIN);
    await pressButton('Full forecast');
    await pressButton('Open on map');

    expect(getCamera()).toMatchObject({ lon: 34.07715, zoom: 11.5 });
    expect(screen.getByRole('heading', { name: 'Cyclops Cave' })).toBeOnTheScreen();
  });

  it('leads from a spot to the zone that contains it', async () => {
    await openMap();
    await pressMap(CYCLOPS_CAVE_PIN);
    await pressButton(/Check before you dive/);
    expect(screen.getByRole('heading', { name: 'Nisia Natura 2000 site' })).toBeOnTheScreen();
  });

  it('shows a closed zone before the caution zone that overlaps it, and reaches both', async () => {
    await openMap();
    await pressMap({ overlayId: 'zones', featureIds: ['nisia', 'kavo-gkreko'] });
    expect(screen.getByRole('heading', { name: 'Cape Greco MPA' })).toBeOnTheScreen();

    await pressButton('Next zone here (1/2)');
    expect(screen.getByRole('heading', { name: 'Nisia Natura 2000 site' })).toBeOnTheScreen();
  });

  it('closes on a press on open water', async () => {
    await openMap();
    await pressMap(CYCLOPS_CAVE_PIN);
    await pressMap(null);
    expect(screen.queryByRole('button', { name: 'Full forecast' })).toBeNull();
  });

  it('opens the own spot form with the position of a long press', async () => {
    await openMap();
    await longPressMap({ lat: 34.64, lon: 32.73 });
    await pressButton('Save as my spot');
    expect(screen.getByDisplayValue('34.64000, 32.73000')).toBeOnTheScreen();
  });

  it('marks a point with a button, and moves it with a press', async () => {
    await openMap({ position: { lat: 34.97, lon: 34.05 } });
    await pressButton('Mark a point');
    expect(screen.getByText('34.97000, 34.05000')).toBeOnTheScreen();

    await pressMap(null, { lat: 34.956, lon: 34.075 });
    expect(screen.getByText('34.95600, 34.07500')).toBeOnTheScreen();
    expect(screen.getByText('Cape Greco MPA')).toBeOnTheScreen();
  });

  it('calls the depths generalised in the legend', async () => {
    await openMap();
    await pressButton('Legend');
    expect(screen.getByRole('heading', { name: 'Generalised depths' })).toBeOnTheScreen();
  });
});

describe('map layers', () => {
  it.each([
    ['Zones', 'zones', 'none'],
    ['Wind', 'pins', 'none'],
    ['Waves', 'waves', 'visible'],
  ])('toggles %s', async (label, overlayId, expectedVisibility) => {
    await openMap();
    await pressButton(label);
    expect(getOverlay(overlayId).layers[0].layout?.visibility).toBe(expectedVisibility);
  });

  it('labels places in the language of names, and depths in the chosen units', async () => {
    await openMap({}, { nameLanguage: 'el', units: 'imperial' });
    const textFields = getCanvasProps().mapStyle.layers.map(
      (layer) => layer.type === 'symbol' && layer.layout?.['text-field'],
    );
    expect(textFields).toEqual(expect.arrayContaining([['get', 'el'], '33\u00a0ft']));
  });
});

describe('map fallback', () => {
  it('keeps the coastline, zones and GPS check when the pack is missing', async () => {
    const services = createFakeServices({ isConnected: false });
    services.mapAssets.urls.packUrl = null;
    await renderApp(services);
    await openTab('Map');

    expect(screen.getByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
    expect(Object.keys(getCanvasProps().mapStyle.sources)).toEqual(['coastline']);
    expect(getOverlay('zones').data.features).toHaveLength(79);
    expect(screen.getByText('Legal here now')).toBeOnTheScreen();
  });

  it('keeps the camera and drops all text after a style failure', async () => {
    await openMap();
    await applyChange(() => getCanvasProps().onCameraChange({ lat: 35, lon: 34, zoom: 13 }));
    await applyChange(() => getCanvasProps().onLoadFailure('style'));

    const { mapStyle, overlays } = getCanvasProps();
    expect(screen.getByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
    expect(JSON.stringify([mapStyle, overlays]).includes('text-field')).toBe(false);
    expect(getCamera()).toEqual({ lat: 35, lon: 34, zoom: 13 });
  });
});
