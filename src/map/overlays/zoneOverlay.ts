import type { LineLayerSpecification } from '@maplibre/maplibre-react-native';
import { feature, featureCollection } from '@turf/helpers';

import { getZoneStatus, type Zone } from '../../lib/zones/zone';
import type { MapPalette } from '../../theme/mapPalettes';
import { LAND_LAYER_ID } from '../buildMapStyle';
import { buildLookup, toVisibility } from '../expressions';
import type { MapOverlay } from '../MapCanvasProps';

const ZONE_OVERLAY_ID = 'zones';

export const ZONE_OUTLINES = ['firm', 'approximate', 'caution'] as const;

export type ZoneOutline = (typeof ZONE_OUTLINES)[number];

/** Dash and gap lengths, in line widths. */
export const ZONE_DASH_PATTERNS: Partial<Record<ZoneOutline, number[]>> = {
  approximate: [3, 1.5],
  caution: [1, 1.5],
};

const CLOSED_FILL_OPACITY = 0.28;
const CAUTION_FILL_OPACITY = 0.08;

/** A seasonal zone is drawn as a caution zone while it is out of season. */
function getZoneOutline(zone: Zone, timeMs: number): ZoneOutline {
  return getZoneStatus(zone, timeMs) === 'closed' ? zone.outlineQuality : 'caution';
}

interface ZoneOverlayOptions {
  palette: MapPalette;
  timeMs: number;
  isVisible: boolean;
}

/** It has no text, so zones never wait for glyphs. */
export function buildZoneOverlay(
  zones: readonly Zone[],
  { palette, timeMs, isVisible }: ZoneOverlayOptions,
): MapOverlay {
  const color = buildLookup('type', Object.entries(palette.zones), palette.zones.mpa);
  const visibility = toVisibility(isVisible);
  const { lineWidthFactor } = palette;

  // MapLibre Native cannot vary a dash pattern by feature, so each outline has its own layer.
  const outlineLayers = ZONE_OUTLINES.map((outline): LineLayerSpecification => ({
    id: `zone-outline-${outline}`,
    type: 'line',
    source: ZONE_OVERLAY_ID,
    filter: ['==', ['get', 'outline'], outline],
    layout: { visibility, 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], 7, lineWidthFactor, 12, 2 * lineWidthFactor],
      ...(ZONE_DASH_PATTERNS[outline] && { 'line-dasharray': ZONE_DASH_PATTERNS[outline] }),
    },
  }));

  return {
    id: ZONE_OVERLAY_ID,
    beforeLayerId: LAND_LAYER_ID,
    isPressable: true,
    data: featureCollection(
      zones.map((zone) =>
        feature(zone.polygon, { id: zone.id, type: zone.type, outline: getZoneOutline(zone, timeMs) }),
      ),
    ),
    layers: [
      {
        id: 'zone-fill',
        type: 'fill',
        source: ZONE_OVERLAY_ID,
        layout: { visibility },
        paint: {
          'fill-color': color,
          'fill-opacity': buildLookup('outline', [['caution', CAUTION_FILL_OPACITY]], CLOSED_FILL_OPACITY),
        },
      },
      {
        // Keeps outlines distinct on deep water and on the wave band.
        id: 'zone-casing',
        type: 'line',
        source: ZONE_OVERLAY_ID,
        layout: { visibility, 'line-join': 'round' },
        paint: {
          'line-color': palette.labelHalo,
          'line-opacity': 0.6,
          'line-width': ['interpolate', ['linear'], ['zoom'], 7, lineWidthFactor, 12, 4 * lineWidthFactor],
        },
      },
      ...outlineLayers,
    ],
  };
}
