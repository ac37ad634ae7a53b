declare module '*.wav' {
  /** The Metro asset id. */
  const assetId: number;
  export default assetId;
}
