import { selectIsOnline, useConnectionStore } from '../api/connectionStore';
import { getServerTime } from '../api/serverClock';
import { useSessionStore } from '../session/sessionStore';
import { logPlay } from './playLog';
import { selectCurrentTrack, useProgressStore, useQueueStore } from './stores';

// Progress arrives every second, so a larger step is a jump and not listening.
const MAX_STEP_SEC = 5;
const REPORT_INTERVAL_SEC = 30;

function createPlay() {
  return {
    userId: useSessionStore.getState().userId,
    trackId: selectCurrentTrack(useQueueStore.getState()).id,
    startedAt: new Date(getServerTime()).toISOString(),
    secondsPlayed: 0,
    acknowledgedSeconds: 0,
    offline: !selectIsOnline(useConnectionStore.getState()),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

function countReports(play) {
  return Math.floor(play.secondsPlayed / REPORT_INTERVAL_SEC);
}

export function isListeningStep(stepSec) {
  return stepSec > 0 && stepSec <= MAX_STEP_SEC;
}

/** Credits the time heard up to positionSec. Returns false, crediting nothing, for a jump. */
export function meterPosition(positionSec) {
  const progress = useProgressStore.getState();
  const stepSec = positionSec - progress.positionSec;
  if (!isListeningStep(stepSec)) {
    return false;
  }
  const previousPlay = progress.activePlay ?? createPlay();
  const activePlay = {
    ...previousPlay,
    secondsPlayed: previousPlay.secondsPlayed + stepSec,
  };
  useProgressStore.setState({ positionSec, activePlay });
  if (countReports(activePlay) > countReports(previousPlay)) {
    logPlay(activePlay);
  }
  return true;
}

/** Moves the position without crediting anything. */
export function setPosition(positionSec) {
  useProgressStore.setState({ positionSec });
}

/** Logs the play so far. It goes on under the same dedupe key. */
export function reportActivePlay() {
  const { activePlay } = useProgressStore.getState();
  if (activePlay) {
    logPlay(activePlay);
  }
}

export function finishActivePlay() {
  reportActivePlay();
  useProgressStore.setState({ activePlay: null });
}
