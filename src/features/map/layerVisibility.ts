export const TOGGLED_LAYERS = ['zones', 'wind', 'waves'] as const;

export type LayerVisibility = Record<(typeof TOGGLED_LAYERS)[number], boolean>;

/** Not stored, so zones are always visible after a restart. */
export const DEFAULT_LAYER_VISIBILITY: LayerVisibility = { zones: true, wind: true, waves: false };
