import type { Unsubscribe } from '../../src/services/Unsubscribe';

export interface Emitter<T> {
  subscribe(listener: (value: T) => void): Unsubscribe;
  emit(value: T): void;
}

export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    // The copy keeps a listener that subscribes during this event from receiving it.
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
