import { createStore } from './createStore';
import { STORAGE_KEYS } from './keys';

export const useSettingsStore = createStore(
  {
    themeName: 'system',
    streamQuality: 'normal',
    downloadQuality: 'high',
    isDownloadWifiOnly: true,
  },
  { storageKey: STORAGE_KEYS.settings },
);
