/** Every storage key. Renaming one, or changing its value, needs a migration. */
export const STORAGE_KEYS = {
  adRewards: 'portside.adRewards',
  downloads: 'portside.downloads',
  drafts: 'portside.drafts',
  outbox: 'portside.outbox',
  pendingLikes: 'portside.pendingLikes',
  playLog: 'portside.playLog',
  progress: 'portside.progress',
  queue: 'portside.queue',
  queryCache: 'portside.queryCache',
  recentSearches: 'portside.recentSearches',
  serverClock: 'portside.serverClock',
  session: 'portside.session',
  settings: 'portside.settings',
};

/** The keys that survive sign-out. Every other key is removed. */
export const DEVICE_STORAGE_KEYS = [
  STORAGE_KEYS.adRewards,
  STORAGE_KEYS.playLog,
  STORAGE_KEYS.serverClock,
  STORAGE_KEYS.session,
  STORAGE_KEYS.settings,
];
