// Keeps each play in localStorage until the server has answered for it.
import { callApi, session } from '../library/api.js';
import { getHeardSeconds, setFreeTime } from './freeTime.js';

// Keeps a request under the 64 KB that browsers allow with keepalive.
const MAX_BATCH_SIZE = 200;
const keyPrefix = `portside.play.${session.userId}.`;

/** One key per dedupe key, so that tabs never overwrite each other's plays. */
export function savePlay(play) {
  localStorage.setItem(
    `${keyPrefix}${play.trackId}.${play.startedAt}`,
    JSON.stringify(play),
  );
}

/** Resolves to true if plays were delivered. After a failure the next call sends them again. */
export async function uploadPlays() {
  const entries = Object.entries(localStorage)
    .filter(([key]) => key.startsWith(keyPrefix))
    .slice(0, MAX_BATCH_SIZE);
  if (entries.length === 0) {
    return false;
  }
  const reportedSeconds = getHeardSeconds();
  const plays = entries.map(([, json]) => JSON.parse(json));
  const reply = await callApi('POST', '/plays', { plays }).catch(() => null);
  if (reply) {
    // A play that has grown since the request began must be sent again.
    entries
      .filter(([key, json]) => localStorage.getItem(key) === json)
      .forEach(([key]) => localStorage.removeItem(key));
    setFreeTime(reply.freeSecondsLeft, reportedSeconds);
  }
  return reply !== null;
}
