import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';
import { EMPTY_QUEUE, getCurrentEntry } from './queue';

export const useQueueStore = createStore(EMPTY_QUEUE, {
  storageKey: STORAGE_KEYS.queue,
});

/**
 * isPlaying is the listener's intent, and stays true while buffering.
 * sleepTimer is null, { endsAt } or { isEndOfTrack: true }.
 */
export const usePlayerStore = createStore({
  isPlaying: false,
  isBuffering: false,
  isWaitingForConnection: false,
  sleepTimer: null,
});

export function isSleepTimerDue(sleepTimer) {
  return sleepTimer?.endsAt <= Date.now();
}

/** Changes every second. Only progress indicators subscribe to it. */
export const useProgressStore = createStore(
  { positionSec: 0, activePlay: null },
  { storageKey: STORAGE_KEYS.progress },
);

export function selectCurrentTrack(queue) {
  return getCurrentEntry(queue)?.track ?? null;
}

export function useCurrentTrack() {
  return useQueueStore(selectCurrentTrack);
}
