import type { Connectivity } from '@/services/connectivity/connectivity';

interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
