/** A member is `null` when its files are missing or corrupt. */
export interface MapAssetUrls {
  /** A `pmtiles://` URL. */
  packUrl: string | null;
  /** A URL template with `{fontstack}` and `{range}`. */
  glyphsUrl: string | null;
}

export interface MapAssets {
  /** Makes the bundled map files readable by the map engine. Never rejects. */
  prepareUrls(): Promise<MapAssetUrls>;
}
