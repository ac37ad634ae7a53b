import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import { createEmitter } from './createEmitter';

export interface FakeNetwork extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(isInitiallyConnected = true): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = isInitiallyConnected;
  return {
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
    subscribe(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
  };
}
