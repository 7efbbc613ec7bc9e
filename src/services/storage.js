import { createMMKV } from 'react-native-mmkv';

/** Synchronous string storage with the interface of Web Storage. */
export function createStorage() {
  const mmkv = createMMKV();
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
  };
}
