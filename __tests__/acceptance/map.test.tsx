import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { getCanvasProps, getOverlay } from '../support/mapCanvas';
import { openTab, renderApp } from '../support/renderApp';

// e2e/map.spec.ts checks that a map engine draws this style.
describe('acceptance 1: a fresh install works offline', () => {
  beforeEach(() => renderApp(createFakeServices({ isConnected: false })));

  it('gives the map the coastline, depths and zones from bundled files', async () => {
    await openTab('Map');

    const { sources, layers } = getCanvasProps().mapStyle;
    expect(sources).toEqual({ pack: { type: 'vector', url: 'pmtiles://file:///cyprus.pmtiles' } });
    expect(layers.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['land', 'shoreline', 'depth-band-10', 'depth-contours']),
    );
    expect(getOverlay('zones').data.features).toHaveLength(79);
    expect(getOverlay('zones').layers[0].layout?.visibility).toBe('visible');
  });

  it('shows an empty log', async () => {
    await openTab('Log');

    expect(screen.getByText('No catches yet – tap + to add your first')).toBeOnTheScreen();
  });
});
