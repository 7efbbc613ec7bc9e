import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';

/**
 * @typedef {object} Play
 * @property {string} userId
 * @property {string} trackId
 * @property {string} startedAt With trackId, the dedupe key. Never recomputed.
 * @property {number} secondsPlayed
 * @property {number} acknowledgedSeconds The part that the server has stored.
 * @property {boolean} offline
 * @property {string} timeZone
 */

/** The plays that the server has not acknowledged, of every user of this phone. */
export const usePlayLogStore = createStore(
  { plays: [] },
  { storageKey: STORAGE_KEYS.playLog },
);

export function isSamePlay(first, second) {
  return (
    first.startedAt === second.startedAt && first.trackId === second.trackId
  );
}

/** Stores play for upload, in place of an earlier report of the same play. */
export function logPlay(play) {
  const secondsPlayed = Math.round(play.secondsPlayed);
  if (secondsPlayed > play.acknowledgedSeconds) {
    usePlayLogStore.setState(({ plays }) => ({
      plays: [
        ...plays.filter(other => !isSamePlay(other, play)),
        { ...play, secondsPlayed },
      ],
    }));
  }
}

export function listUnsentPlays(userId) {
  return usePlayLogStore
    .getState()
    .plays.filter(play => play.userId === userId);
}

/** Returns play with the seconds that sentPlays holds for it marked as stored. */
export function applyAcknowledgement(play, sentPlays) {
  const sentPlay = sentPlays.find(other => isSamePlay(other, play));
  return sentPlay
    ? { ...play, acknowledgedSeconds: sentPlay.secondsPlayed }
    : play;
}

/** A play that grew while sentPlays was in flight stays in the log. */
export function removeSentPlays(sentPlays) {
  usePlayLogStore.setState(({ plays }) => ({
    plays: plays
      .map(play => applyAcknowledgement(play, sentPlays))
      .filter(play => play.secondsPlayed > play.acknowledgedSeconds),
  }));
}

export function discardPlays(userId) {
  usePlayLogStore.setState(({ plays }) => ({
    plays: plays.filter(play => play.userId !== userId),
  }));
}
