import type { Network } from '../../src/types/sync';

interface MemoryNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createMemoryNetwork(): MemoryNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
