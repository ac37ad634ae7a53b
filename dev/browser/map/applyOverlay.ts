import type { GeoJSONSource, LayerSpecification, Map as GlMap } from 'maplibre-gl';

import type { MapOverlay } from '../../../src/map/MapCanvasProps';

type LayoutEntry = Parameters<GlMap['setLayoutProperty']> extends [string, ...infer Entry] ? Entry : never;
type PaintEntry = Parameters<GlMap['setPaintProperty']> extends [string, ...infer Entry] ? Entry : never;

/** Does what the native library's source and layer components do with their props. */
export function applyOverlay(map: GlMap, overlay: MapOverlay, previousOverlay: MapOverlay | undefined): void {
  const layers = overlay.layers as LayerSpecification[];
  if (!previousOverlay) {
    map.addSource(overlay.id, { type: 'geojson', data: overlay.data });
    layers.forEach((layer) => map.addLayer(layer, overlay.beforeLayerId));
    return;
  }
  if (overlay.data !== previousOverlay.data)
    void map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.data);
  if (overlay.layers === previousOverlay.layers) return;
  for (const layer of layers) {
    const { id, layout = {}, paint = {} } = layer;
    if ('filter' in layer) map.setFilter(id, layer.filter);
    Object.entries(layout).forEach((entry) => map.setLayoutProperty(id, ...(entry as LayoutEntry)));
    Object.entries(paint).forEach((entry) => map.setPaintProperty(id, ...(entry as PaintEntry)));
  }
}
