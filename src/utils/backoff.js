const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60 * 1000;

/** Doubles with failureCount. The jitter keeps phones from retrying in step. */
export function getBackoffDelay(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
