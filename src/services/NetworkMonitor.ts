import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  /** Reports the current state, then every change. An unknown state is reported as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
