export interface OutputFile {
  /** Relative to the output directory. */
  path: string;
  content: Buffer | string;
}
