import { useEffect, useEffectEvent, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPOTS } from '../../data/spots';
import { getCoastIndex } from '../../data/zones/zoneQueries';
import { useStores } from '../../hooks/useStores';
import { locateOnCoast } from '../../lib/coast/coastIndex';
import { createCameraController, type CameraController } from './createCameraController';

const MAX_INLAND_M = 1000;
const ZOOM_TOLERANCE = 0.05;

/** Starts on all spots. The first fix, if it is by the sea, moves there unless the user has already zoomed. */
export function useMapCamera(): CameraController {
  const frame = useSafeAreaFrame();
  const { location } = useStores();
  const hasFix = useStore(location, (state) => state.fix !== null);
  const [camera] = useState(() => createCameraController(frame, SPOTS));

  const showFirstFix = useEffectEvent(() => {
    const { fix } = location.getState();
    const zoomChange = camera.store.getState().zoom - camera.store.getInitialState().zoom;
    if (!fix || Math.abs(zoomChange) > ZOOM_TOLERANCE) return;
    const coastLocation = locateOnCoast(getCoastIndex(), fix);
    if (coastLocation && coastLocation.inlandM <= MAX_INLAND_M) camera.zoomTo(fix, 'panel');
  });

  useEffect(() => {
    if (hasFix) showFirstFix();
  }, [hasFix]);

  return camera;
}
