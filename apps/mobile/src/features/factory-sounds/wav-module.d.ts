declare module '*.wav' {
  /** Metro's id of the bundled asset. */
  const assetModule: number;
  export default assetModule;
}
