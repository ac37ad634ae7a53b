import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { findZone } from '../../data/zones/zones';
import { useSpots } from '../../hooks/useSpots';
import type { Coordinates } from '../../lib/geo/coordinates';
import { selectZones, type MapSelection } from '../../lib/map/mapSelection';
import { PIN_OVERLAY_ID } from '../../map/overlays/pinOverlay';
import type { PressTarget } from '../../map/pressTarget';
import type { CameraController } from './createCameraController';

type MapParams = ReactNavigation.TabParamList['Map'];

interface MapSelectionState {
  selection: MapSelection | null;
  setSelection(selection: MapSelection | null): void;
  handlePress(position: Coordinates, target: PressTarget | null): void;
  markPoint(position: Coordinates): void;
}

function selectFromParams(params: MapParams): MapSelection | null {
  if (params?.spotId) return { kind: 'spot', spotId: params.spotId };
  const zone = params?.zoneId ? findZone(params.zoneId) : undefined;
  return zone ? selectZones([zone]) : null;
}

function selectFromPress({ overlayId, featureIds }: PressTarget): MapSelection {
  if (overlayId === PIN_OVERLAY_ID) return { kind: 'spot', spotId: featureIds[0] };
  return selectZones(featureIds.flatMap((zoneId) => findZone(zoneId) ?? []));
}

/** What the sheet shows. The camera keeps it in view above the sheet. */
export function useMapSelection(params: MapParams, camera: CameraController): MapSelectionState {
  const spots = useSpots();
  const [selection, setSelection] = useState(() => selectFromParams(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setSelection(selectFromParams(params));
  }

  // The selected spot can be one that the user has since deleted.
  const selectedSpot =
    selection?.kind === 'spot' ? spots.find(({ id }) => id === selection.spotId) : undefined;
  const isSpotMissing = selection?.kind === 'spot' && !selectedSpot;

  const showSelection = useEffectEvent(() => {
    if (selection?.kind === 'zone') {
      const vertices = selection.zone.polygon.coordinates.flat(2).map(([lon, lat]) => ({ lat, lon }));
      camera.fitPositions(vertices, 'sheet');
    }
    if (selectedSpot) camera.zoomTo(selectedSpot, 'sheet');
  });

  useEffect(() => {
    if (params) showSelection();
  }, [params]);

  const isMarkingPoint = selection?.kind === 'point';
  const handlePress = useCallback(
    (position: Coordinates, target: PressTarget | null) => {
      if (isMarkingPoint) return setSelection({ kind: 'point', position });
      setSelection(target && selectFromPress(target));
      if (target) camera.panTo(position, 'sheet');
    },
    [camera, isMarkingPoint],
  );

  function markPoint(position: Coordinates): void {
    setSelection({ kind: 'point', position });
    camera.panTo(position, 'sheet');
  }

  return { selection: isSpotMissing ? null : selection, setSelection, handlePress, markPoint };
}
