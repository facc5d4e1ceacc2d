import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores = new Set<StoreApi<unknown>>();

/** zustand's curried `create`, which also records each store for `resetStores`. */
export function create(): (initializer: StateCreator<unknown>) => StoreApi<unknown> {
  return (initializer) => {
    const store = zustand.create(initializer);
    stores.add(store);
    return store;
  };
}

export function resetStores(): void {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
