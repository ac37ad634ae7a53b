import { useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapCanvasProps } from '../../src/map/MapCanvasProps';

/** Draws nothing. A test reads its props and calls its handlers; its accessibility value is the camera as JSON. */
export function FakeMapCanvas({ ref, label, getInitialCamera }: MapCanvasProps): ReactElement {
  const [camera, setCamera] = useState(getInitialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
  return <View testID="map-canvas" aria-label={label} aria-valuetext={JSON.stringify(camera)} />;
}
