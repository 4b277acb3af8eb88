// Zustand itself, but each store can be emptied, as its guide to testing advises.
const real = jest.requireActual('zustand');
const stores = [];

function create(initializer) {
  if (!initializer) return create;
  stores.push(real.create(initializer));
  return stores.at(-1);
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}

export const zustand = { ...real, create };
