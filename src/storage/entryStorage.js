import { services } from '../services/registry';

function getEntryKeyPrefix(storageKey, mapName) {
  return `${storageKey}/${mapName}/`;
}

function readMap(keyPrefix) {
  const { storage } = services;
  return Object.fromEntries(
    storage
      .getAllKeys()
      .filter(key => key.startsWith(keyPrefix))
      .map(key => [
        key.slice(keyPrefix.length),
        JSON.parse(storage.getItem(key)),
      ]),
  );
}

function writeMapChanges({ keyPrefix, map, storedMap }) {
  if (map === storedMap) {
    return;
  }
  Object.keys(map)
    .filter(id => map[id] !== storedMap[id])
    .forEach(id =>
      services.storage.setItem(keyPrefix + id, JSON.stringify(map[id])),
    );
  Object.keys(storedMap)
    .filter(id => !(id in map))
    .forEach(id => services.storage.removeItem(keyPrefix + id));
}

/**
 * A storage for Zustand's persist. Each entry of the state fields in mapNames
 * has its own key, so a change writes only the entries that it replaced. The
 * other fields are one JSON value under the store's key.
 */
export function createEntryStorage(mapNames) {
  const storedMaps = {};

  return {
    getItem(storageKey) {
      for (const mapName of mapNames) {
        storedMaps[mapName] = readMap(getEntryKeyPrefix(storageKey, mapName));
      }
      const value = JSON.parse(services.storage.getItem(storageKey));
      // A map that an earlier version stored inside value stays, for its migration.
      return value && { ...value, state: { ...storedMaps, ...value.state } };
    },

    setItem(storageKey, { state, version }) {
      const otherFields = { ...state };
      for (const mapName of mapNames) {
        writeMapChanges({
          keyPrefix: getEntryKeyPrefix(storageKey, mapName),
          map: state[mapName],
          storedMap: storedMaps[mapName] ?? {},
        });
        storedMaps[mapName] = state[mapName];
        delete otherFields[mapName];
      }
      // This write is last, so an interrupted migration runs again.
      services.storage.setItem(
        storageKey,
        JSON.stringify({ state: otherFields, version }),
      );
    },

    removeItem: removeStoredState,
  };
}

/** Removes the value of storageKey and all of its entries. */
export function removeStoredState(storageKey) {
  services.storage
    .getAllKeys()
    .filter(key => key === storageKey || key.startsWith(`${storageKey}/`))
    .forEach(key => services.storage.removeItem(key));
}
