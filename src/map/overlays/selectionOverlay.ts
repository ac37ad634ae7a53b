import { feature, featureCollection, point } from '@turf/helpers';
import type { Feature } from 'geojson';

import type { MapSelection } from '../../lib/map/mapSelection';
import type { Spot } from '../../lib/spots/spot';
import type { MapPalette } from '../../theme/mapPalettes';
import type { MapOverlay } from '../MapCanvasProps';

const SELECTION_OVERLAY_ID = 'selection';

function toFeatures(selection: MapSelection, spots: readonly Spot[]): Feature[] {
  const properties = { kind: selection.kind };
  if (selection.kind === 'zone') return [feature(selection.zone.polygon, properties)];
  const position =
    selection.kind === 'spot' ? spots.find(({ id }) => id === selection.spotId) : selection.position;
  return position ? [point([position.lon, position.lat], properties)] : [];
}

export function buildSelectionOverlay(
  selection: MapSelection | null,
  spots: readonly Spot[],
  palette: MapPalette,
): MapOverlay {
  const source = SELECTION_OVERLAY_ID;
  return {
    id: source,
    data: featureCollection(selection ? toFeatures(selection, spots) : []),
    layers: [
      {
        id: 'selected-zone',
        type: 'line',
        source,
        filter: ['==', ['get', 'kind'], 'zone'],
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': selection?.kind === 'zone' ? palette.zones[selection.zone.type] : palette.label,
          'line-width': 8,
          'line-opacity': 0.4,
        },
      },
      {
        id: 'selection-ring',
        type: 'circle',
        source,
        filter: ['!=', ['get', 'kind'], 'zone'],
        paint: {
          'circle-radius': 21,
          'circle-color': palette.labelHalo,
          'circle-opacity': 0.4,
          'circle-stroke-color': palette.label,
          'circle-stroke-width': 2.5,
        },
      },
      {
        id: 'selected-point',
        type: 'circle',
        source,
        filter: ['==', ['get', 'kind'], 'point'],
        paint: { 'circle-radius': 4, 'circle-color': palette.label },
      },
    ],
  };
}
