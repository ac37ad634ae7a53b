import {
  createPropertyExpression,
  featureFilter,
  latest,
  type FilterSpecification,
  type StylePropertySpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { GeoJsonProperties } from 'geojson';

const DEFAULT_ZOOM = 12;

/** Evaluates a layer's property for a feature, as a map engine does. */
export function evaluateProperty(
  layer: LayerSpecification,
  name: string,
  properties: GeoJsonProperties,
  zoom = DEFAULT_ZOOM,
) {
  const values: Record<string, unknown> = { ...layer.layout, ...layer.paint };
  const specifications: Record<string, unknown> = {
    ...latest.layout_symbol,
    ...latest.paint_symbol,
    ...latest.paint_fill,
    ...latest.paint_circle,
  };
  const expression = createPropertyExpression(
    values[name],
    name,
    specifications[name] as StylePropertySpecification,
  );
  if (expression.result === 'error') throw new Error(`Invalid expression: layerId=${layer.id}, name=${name}`);
  return expression.value.evaluate({ zoom }, { type: 'Point', properties: properties ?? {} });
}

export function matchesFilter(layer: LayerSpecification, properties: GeoJsonProperties) {
  if (!('filter' in layer)) return true;
  const { filter } = featureFilter(layer.filter as FilterSpecification, 'filter');
  return filter({ zoom: DEFAULT_ZOOM }, { type: 'Point', properties: properties ?? {} });
}
