// The free tier's balance: the server's last figure, less the time heard since.
import { callApi, session } from '../library/api.js';

let isFreeTier = session.tier === 'free';
let serverSecondsLeft = Number(session.freeSecondsLeft);
let heardSeconds = 0;
let acknowledgedSeconds = 0;

function getSecondsLeft() {
  return Math.max(serverSecondsLeft - (heardSeconds - acknowledgedSeconds), 0);
}

export function renderFreeTime() {
  const minutesText = String(Math.ceil(getSecondsLeft() / 60));
  for (const element of document.querySelectorAll('[data-free-minutes]')) {
    element.textContent = minutesText;
  }
  document.querySelector('#player-free-time').hidden = !isFreeTier;
}

export function isFreeTimeExhausted() {
  return isFreeTier && getSecondsLeft() === 0;
}

export function spendFreeTime(seconds) {
  heardSeconds += seconds;
  renderFreeTime();
}

export function getHeardSeconds() {
  return heardSeconds;
}

/** @param {number} [reportedSeconds] The getHeardSeconds() total that secondsLeft accounts for. */
export function setFreeTime(
  secondsLeft,
  reportedSeconds = acknowledgedSeconds,
) {
  serverSecondsLeft = secondsLeft;
  acknowledgedSeconds = Math.max(acknowledgedSeconds, reportedSeconds);
  renderFreeTime();
}

export async function refreshFreeTime() {
  const me = await callApi('GET', '/me');
  isFreeTier = me.tier === 'free';
  setFreeTime(me.freeSecondsLeft);
}
