export interface Clock {
  /** The current time in epoch milliseconds. */
  getNowMs(): number;
}
