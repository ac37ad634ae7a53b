import { LogManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { featureCollection, point } from '@turf/helpers';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { MapCanvasHandle, MapCanvasProps } from '../../src/map/MapCanvasProps';
import { NativeMapCanvas } from '../../src/map/NativeMapCanvas';
import { buildWaveOverlay } from '../../src/map/overlays/waveOverlay';
import { buildPinFixture } from '../support/mapFixtures';

const mockCamera = { easeTo: jest.fn(), jumpTo: jest.fn() };

jest.mock('@maplibre/maplibre-react-native', () => {
  const React = jest.requireActual('react');
  const renderHost = (name: string, props: { id?: string }) =>
    React.createElement(name, { ...props, testID: props.id ?? name });
  return {
    Map: (props: object) => renderHost('Map', props),
    Images: (props: object) => renderHost('Images', props),
    GeoJSONSource: (props: object) => renderHost('GeoJSONSource', props),
    Layer: (props: object) => renderHost('Layer', props),
    Camera({ ref, ...props }: { ref: unknown }) {
      React.useImperativeHandle(ref, () => mockCamera);
      return renderHost('Camera', props);
    },
    LogManager: { onLog: jest.fn() },
    TransformRequestManager: { addUrlTransform: jest.fn() },
  };
});

const TARGET_CAMERA = { lat: 34.7, lon: 33.1, zoom: 12 };

function renderCanvas() {
  const props = {
    ref: createRef<MapCanvasHandle>(),
    mapStyle: { version: 8, sources: {}, layers: [] },
    overlays: [
      buildWaveOverlay([buildPinFixture()], true),
      { id: 'pins', isPressable: true, data: featureCollection([]), layers: [] },
    ],
    getInitialCamera: () => ({ lat: 35, lon: 33, zoom: 7 }),
    label: 'Map',
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onLoadFailure: jest.fn(),
  } satisfies MapCanvasProps;
  render(<NativeMapCanvas {...props} />);
  return props;
}

function emitMapEvent(eventName: string, nativeEvent?: object) {
  fireEvent(screen.getByTestId('Map'), eventName, { nativeEvent });
}

function emitLog(message: string) {
  return jest.mocked(LogManager.onLog).mock.lastCall?.[0]({ level: 'error', tag: 'Mbgl', message });
}

beforeEach(() => jest.clearAllMocks());

describe('NativeMapCanvas', () => {
  it('gives the camera longitude before latitude', () => {
    renderCanvas();
    expect(screen.getByTestId('Camera').props).toMatchObject({
      initialViewState: { center: [33, 35], zoom: 7 },
      maxBounds: [31.9, 34.1, 34.9, 35.9],
    });
  });

  it('names the source and the position of each layer', () => {
    renderCanvas();
    expect(screen.getByTestId('wave-band-2').props).toMatchObject({ source: 'waves', beforeId: 'land' });
  });

  it('holds a camera move until the style has loaded', () => {
    renderCanvas().ref.current?.moveCamera(TARGET_CAMERA);
    expect(mockCamera.jumpTo).not.toHaveBeenCalled();
    emitMapEvent('didFinishLoadingStyle');
    expect(mockCamera.jumpTo).toHaveBeenCalledWith({ center: [33.1, 34.7], zoom: 12 });
    expect(mockCamera.easeTo).not.toHaveBeenCalled();
  });

  it('animates later camera moves', () => {
    const { ref } = renderCanvas();
    emitMapEvent('didFinishLoadingStyle');
    ref.current?.moveCamera(TARGET_CAMERA);
    expect(mockCamera.easeTo).toHaveBeenCalledWith({ center: [33.1, 34.7], zoom: 12, duration: 450 });
  });

  it('ignores the default camera that the map reports before its style has loaded', () => {
    const { onCameraChange } = renderCanvas();
    emitMapEvent('regionDidChange', { center: [0, 0], zoom: 0 });
    emitMapEvent('didFinishLoadingStyle');
    emitMapEvent('regionDidChange', { center: [33.1, 34.7], zoom: 12 });
    expect(onCameraChange.mock.calls).toEqual([[TARGET_CAMERA]]);
  });

  it('reports each pressed feature once, nearest first, and keeps the event from the map', () => {
    const { onPress } = renderCanvas();
    const farPin = point([33.2, 35], { id: 'far' });
    const features = [farPin, point([33.01, 35], { id: 'near' }), farPin];
    const stopPropagation = jest.fn();
    fireEvent.press(screen.getByTestId('pins'), {
      stopPropagation,
      nativeEvent: { lngLat: [33, 35], features },
    });
    expect(onPress).toHaveBeenCalledWith(
      { lat: 35, lon: 33 },
      { overlayId: 'pins', featureIds: ['near', 'far'] },
    );
    expect(stopPropagation).toHaveBeenCalled();
  });

  it('treats a press on an overlay that is not pressable as a press on the map', () => {
    const { onPress } = renderCanvas();
    expect(screen.getByTestId('waves').props.onPress).toBeUndefined();
    emitMapEvent('press', { lngLat: [33, 35] });
    expect(onPress).toHaveBeenCalledWith({ lat: 35, lon: 33 }, null);
  });

  it('reports a long press', () => {
    const { onLongPress } = renderCanvas();
    emitMapEvent('longPress', { lngLat: [33, 35] });
    expect(onLongPress).toHaveBeenCalledWith({ lat: 35, lon: 33 });
  });

  it('reports a style failure', () => {
    const { onLoadFailure } = renderCanvas();
    emitMapEvent('didFailLoadingMap');
    expect(onLoadFailure).toHaveBeenCalledWith('style');
  });

  it.each([
    ['Failed to load source pack: Error fetching PMTiles header', [['pack']]],
    ['Failed to load tile 9/302/202=>9 for source pack: Error decompressing', [['pack']]],
    ['Failed to load glyph range 0-255 for font stack Inter-Bold', [['glyphs']]],
    ['Slow frame', []],
  ])('classifies the log message "%s"', (message, expectedCalls) => {
    const { onLoadFailure } = renderCanvas();
    emitLog(message);
    expect(onLoadFailure.mock.calls).toEqual(expectedCalls);
  });

  it('rewrites network URLs on iOS, where the view starts with an online style', () => {
    renderCanvas();
    const rewrittenUrls = jest
      .mocked(TransformRequestManager.addUrlTransform)
      .mock.calls.map(([{ find, replace }]) =>
        'https://tiles.example/style.json'.replace(new RegExp(find), replace),
      );
    expect(rewrittenUrls).toEqual(Platform.OS === 'ios' ? ['about:blank'] : []);
  });
});
