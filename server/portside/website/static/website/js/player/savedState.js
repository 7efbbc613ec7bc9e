// Carries the player's state across the pages that have no player, within one tab.
import { session } from '../library/api.js';

const storageKey = `portside.player.${session.userId}`;

export function savePlayerState(state) {
  sessionStorage.setItem(storageKey, JSON.stringify(state));
}

/** Returns null if this tab has saved nothing for the signed-in user. */
export function loadPlayerState() {
  return JSON.parse(sessionStorage.getItem(storageKey));
}
