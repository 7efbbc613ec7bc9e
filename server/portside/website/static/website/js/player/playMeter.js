// Measures the time heard. Pauses, buffering and seeks add nothing.
import { session } from '../library/api.js';
import { refreshPage } from '../library/navigation.js';
import { spendFreeTime } from './freeTime.js';
import { savePlay, uploadPlays } from './playLog.js';

// timeupdate fires several times a second, so a larger step is a jump and not listening.
const MAX_STEP_SEC = 5;
const REPORT_INTERVAL_SEC = 30;
// Plays are dated by the server's clock, so a wrong system clock loses none.
const clockOffsetMs = Date.parse(session.serverTime) - Date.now();

let activePlay = null;
let heardSec = 0;
let lastPositionSec = 0;

export function getMeterState() {
  return { activePlay, heardSec };
}

/** Continues the play of an earlier page, so that leaving and returning is one play. */
export function restoreMeterState(state) {
  ({ activePlay, heardSec } = state);
}

/** Moves the position without crediting anything. */
export function setMeterPosition(positionSec) {
  lastPositionSec = positionSec;
}

export function meterPosition({ trackId, positionSec }) {
  const stepSec = positionSec - lastPositionSec;
  lastPositionSec = positionSec;
  if (stepSec <= 0 || stepSec > MAX_STEP_SEC) {
    return;
  }
  activePlay ??= {
    trackId,
    startedAt: new Date(Date.now() + clockOffsetMs).toISOString(),
    secondsPlayed: 0,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  heardSec += stepSec;
  spendFreeTime(stepSec);

  const secondsPlayed = Math.round(heardSec);
  const previousSeconds = activePlay.secondsPlayed;
  if (secondsPlayed > previousSeconds) {
    activePlay.secondsPlayed = secondsPlayed;
    savePlay(activePlay);
  }
  if (countReports(secondsPlayed) > countReports(previousSeconds)) {
    reportProgress();
  }
}

/** The refresh shows the play in the month's money. */
async function reportProgress() {
  if (await uploadPlays()) {
    await refreshPage();
  }
}

function countReports(secondsPlayed) {
  return Math.floor(secondsPlayed / REPORT_INTERVAL_SEC);
}

/** Ends the play, so that the next second heard starts a new one. */
export function finishPlay() {
  activePlay = null;
  heardSec = 0;
  lastPositionSec = 0;
  return uploadPlays();
}
