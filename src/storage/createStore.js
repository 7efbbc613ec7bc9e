import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { services } from '../services/registry';
import { createEntryStorage, removeStoredState } from './entryStorage';
import { DEVICE_STORAGE_KEYS, STORAGE_KEYS } from './keys';

const registrations = [];

/**
 * Creates a Zustand store that is reset at sign-out.
 *
 * @param {object} initialState
 * @param {object} [options]
 * @param {string} [options.storageKey] Persists the state on every change.
 * @param {Function} [options.partialize] Selects the part that is persisted.
 * @param {string[]} [options.mapNames] The large maps in the state, which are
 *   persisted entry by entry.
 * @param {number} [options.version] Of the persisted shape.
 * @param {Function} [options.migrate] Converts the state of an earlier version.
 * @param {boolean} [options.survivesSignOut] For a store without storageKey.
 *   DEVICE_STORAGE_KEYS lists the persisted stores that survive.
 */
export function createStore(initialState, options = {}) {
  const {
    storageKey,
    partialize = state => state,
    mapNames = [],
    version = 1,
    migrate,
    survivesSignOut = DEVICE_STORAGE_KEYS.includes(storageKey),
  } = options;
  const getInitialState = () => initialState;
  const store = create(
    storageKey
      ? persist(getInitialState, {
          name: storageKey,
          version,
          migrate,
          storage: createEntryStorage(mapNames),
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
    .forEach(removeStoredState);
}
