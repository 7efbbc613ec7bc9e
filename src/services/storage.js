import { createMMKV } from 'react-native-mmkv';

/** Synchronous string storage. */
export function createStorage() {
  const mmkv = createMMKV();
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
