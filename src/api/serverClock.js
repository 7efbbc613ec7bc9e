import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';

// The Date header has a resolution of one second, and arrives with latency.
const OFFSET_TOLERANCE_MS = 5000;

const useServerClockStore = createStore(
  { offsetMs: 0 },
  { storageKey: STORAGE_KEYS.serverClock },
);

export function recordServerDate(dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  const driftMs = Math.abs(offsetMs - useServerClockStore.getState().offsetMs);
  if (driftMs > OFFSET_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

/** Returns the server's time in epoch milliseconds, from the last known offset. */
export function getServerTime() {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
