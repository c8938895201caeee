import type { Unsubscribe } from '../types/device';

interface BufferedEvent<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** Returns an event that keeps the last value emitted with no listener for the next subscriber. */
export function createBufferedEvent<Value>(): BufferedEvent<Value> {
  const listeners = new Set<(value: Value) => void>();
  let pendingValue: Value | null = null;

  function emit(value: Value): void {
    pendingValue = listeners.size === 0 ? value : null;
    listeners.forEach(listener => listener(value));
  }

  function subscribe(listener: (value: Value) => void): Unsubscribe {
    listeners.add(listener);
    if (pendingValue !== null) {
      emit(pendingValue);
    }
    return () => listeners.delete(listener);
  }

  return { emit, subscribe };
}
