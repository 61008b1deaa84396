const stores = new Set();

export function registerStore(store) {
  stores.add(store);
  return store;
}

/** Returns every zustand store to its initial state, as a new process would find it. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
