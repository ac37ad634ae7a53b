/** What `npm run map:build` writes and the style reads. */
export const PACK_LAYERS = {
  /** One polygon per `depthM`, covering everything shallower, land included. */
  depthAreas: 'depth_areas',
  /** Lines with `depthM`. */
  depthContours: 'depth_contours',
  land: 'land',
  /** Points with `kind`, `rank` and one name per language code. */
  places: 'places',
} as const;

export const PACK_MIN_ZOOM = 5;

/** A tile unit is about one metre at this zoom; closer views scale these tiles. */
export const PACK_MAX_ZOOM = 13;

/** Icon files have this many pixels per point. */
export const ICON_PIXEL_RATIO = 3;
