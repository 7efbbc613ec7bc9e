import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { services } from '../services/registry';
import { DEVICE_STORAGE_KEYS, STORAGE_KEYS } from './keys';

const registrations = [];

const storage = createJSONStorage(() => ({
  getItem: key => services.storage.getItem(key),
  setItem: (key, value) => services.storage.setItem(key, value),
  removeItem: key => services.storage.removeItem(key),
}));

/**
 * Creates a Zustand store that is reset at sign-out.
 *
 * @param {object} initialState
 * @param {object} [options]
 * @param {string} [options.storageKey] Persists the state on every change.
 * @param {Function} [options.partialize] Selects the part that is persisted.
 * @param {boolean} [options.survivesSignOut] For a store without storageKey.
 *   DEVICE_STORAGE_KEYS lists the persisted stores that survive.
 */
export function createStore(initialState, options = {}) {
  const {
    storageKey,
    partialize = state => state,
    survivesSignOut = DEVICE_STORAGE_KEYS.includes(storageKey),
  } = options;
  const getInitialState = () => initialState;
  const store = create(
    storageKey
      ? persist(getInitialState, {
          name: storageKey,
          version: 1,
          storage,
          partialize,
          merge: storedState => ({ ...initialState, ...storedState }),
          // Metro can evaluate a module before or after the runtime starts.
          skipHydration: !services.storage,
        })
      : getInitialState,
  );
  registrations.push({ store, initialState, survivesSignOut });
  return store;
}

/** Gives every store the state that it has at launch. */
export function restoreStores() {
  for (const { store, initialState } of registrations) {
    if (store.persist) {
      store.persist.rehydrate();
    } else {
      store.setState(initialState, true);
    }
  }
}

export function resetSessionStores() {
  for (const { store, initialState, survivesSignOut } of registrations) {
    if (!survivesSignOut) {
      store.setState(initialState, true);
    }
  }
  // A store whose module has not been evaluated yet has no registration.
  Object.values(STORAGE_KEYS)
    .filter(key => !DEVICE_STORAGE_KEYS.includes(key))
    .forEach(key => services.storage.removeItem(key));
}
