import type { LayerSpecification } from '@maplibre/maplibre-react-native';

import type { MapOverlay } from '../MapCanvasProps';

function removeLayerText(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== 'symbol') return layer;
  const layout = { ...layer.layout };
  delete layout['text-field'];
  return { ...layer, layout };
}

/** For a style without glyphs, where a source that has any text would never be drawn. */
export function removeText(overlay: MapOverlay): MapOverlay {
  return { ...overlay, layers: overlay.layers.map(removeLayerText) };
}
