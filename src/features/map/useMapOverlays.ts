import { useMemo } from 'react';
import { useStore } from 'zustand';

import { ZONES } from '../../data/zones/zones';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { MapSelection } from '../../lib/map/mapSelection';
import type { SpotPin } from '../../lib/map/spotPin';
import { getDayStartMs } from '../../lib/time/cyprusTime';
import type { MapOverlay } from '../../map/MapCanvasProps';
import { buildPinData, buildPinLayer, PIN_OVERLAY_ID } from '../../map/overlays/pinOverlay';
import { buildPositionOverlay } from '../../map/overlays/positionOverlay';
import { buildSelectionOverlay } from '../../map/overlays/selectionOverlay';
import { buildSpotNameOverlay } from '../../map/overlays/spotNameOverlay';
import { buildWaveOverlay, HIDDEN_WAVE_OVERLAY } from '../../map/overlays/waveOverlay';
import { buildWindLayers } from '../../map/overlays/windLayers';
import { buildZoneOverlay } from '../../map/overlays/zoneOverlay';
import type { LayerVisibility } from './layerVisibility';
import { useMapPalette } from './useMapPalette';

export interface MapContent {
  pins: readonly SpotPin[];
  timeMs: number;
  visibility: LayerVisibility;
  selection: MapSelection | null;
}

/** An old or imprecise fix is drawn grey. */
function usePositionOverlay(): MapOverlay {
  const palette = useMapPalette();
  const isUncertain = useStore(useStores().gpsCheck, (state) => state.check?.state === 'uncertain');
  const fix = useStore(useStores().location, (state) => state.fix);
  const color = isUncertain ? palette.minorLabel : palette.position;
  return useMemo(() => buildPositionOverlay(fix, color), [fix, color]);
}

function usePinOverlay({ pins, visibility, selection }: MapContent): MapOverlay {
  const palette = useMapPalette();
  const { windUnit } = useI18n();
  const spots = useSpots();
  const selectedSpotId = selection?.kind === 'spot' ? selection.spotId : undefined;
  const windLayers = useMemo(
    () => buildWindLayers(PIN_OVERLAY_ID, { spots, palette, windUnit, isVisible: visibility.wind }),
    [spots, palette, windUnit, visibility.wind],
  );
  const layers = useMemo(() => [...windLayers, buildPinLayer(selectedSpotId)], [windLayers, selectedSpotId]);
  const data = useMemo(() => buildPinData(pins, windUnit), [pins, windUnit]);
  return useMemo(() => ({ id: PIN_OVERLAY_ID, isPressable: true, data, layers }), [data, layers]);
}

/** Each overlay keeps its identity until its own inputs change, so the canvas sends only what is new. */
export function useMapOverlays(content: MapContent): MapOverlay[] {
  const { pins, timeMs, visibility, selection } = content;
  const palette = useMapPalette();
  const { nameLanguage } = useI18n();
  const spots = useSpots();
  const dayStartMs = getDayStartMs(timeMs);

  return [
    useMemo(
      () => (visibility.waves ? buildWaveOverlay(pins, true) : HIDDEN_WAVE_OVERLAY),
      [pins, visibility.waves],
    ),
    useMemo(
      () => buildZoneOverlay(ZONES, { palette, timeMs: dayStartMs, isVisible: visibility.zones }),
      [palette, dayStartMs, visibility.zones],
    ),
    useMemo(() => buildSpotNameOverlay(spots, palette, nameLanguage), [spots, palette, nameLanguage]),
    usePositionOverlay(),
    useMemo(() => buildSelectionOverlay(selection, spots, palette), [selection, spots, palette]),
    usePinOverlay(content),
  ];
}
