declare module '*.pmtiles' {
  /** The Metro asset id. */
  const assetId: number;
  export default assetId;
}

declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
