// The queue and the audio element. A track is the dataset of its row in a track list.
import { callApi } from '../library/api.js';
import { PAGE_UPDATE_EVENT } from '../library/navigation.js';
import { showSnackbar } from '../library/snackbar.js';
import { paintRangeInput } from '../rangeInput.js';
import { openAdGate } from './adGate.js';
import {
  isFreeTimeExhausted,
  renderFreeTime,
  setFreeTime,
} from './freeTime.js';
import {
  markCurrentRow,
  renderPlaybackState,
  renderPosition,
  renderTrack,
} from './playerView.js';
import { uploadPlays } from './playLog.js';
import {
  finishPlay,
  getMeterState,
  meterPosition,
  restoreMeterState,
  setMeterPosition,
} from './playMeter.js';
import { loadPlayerState, savePlayerState } from './savedState.js';

// Later than this, Previous restarts the track.
const RESTART_THRESHOLD_SEC = 3;
const UNPLAYABLE_CODES = ['not_found', 'crew_only'];

const audio = document.querySelector('#player-audio');
let queue = [];
let queueIndex = 0;
let positionSec = 0;
// Identifies the latest request to play, so that a slower earlier one is dropped.
let requestNumber = 0;
let hasRetriedSource = false;
// The listener's intent. audio.paused is also true after an error and while a URL is requested.
let shouldPlay = false;

function unloadSource() {
  requestNumber++;
  audio.removeAttribute('src');
  audio.load();
  renderPlaybackState({ isPlaying: false });
}

function selectTrack(index) {
  unloadSource();
  finishPlay();
  queueIndex = index;
  positionSec = 0;
  hasRetriedSource = false;
  renderTrack(queue[index], { hasNext: index + 1 < queue.length });
}

function playIndex(index) {
  selectTrack(index);
  return resumePlayback();
}

export function playQueue(tracks, index) {
  queue = tracks;
  return playIndex(index);
}

/** After the last track, the player waits at the start of the queue. */
function playNext() {
  return queueIndex + 1 < queue.length
    ? playIndex(queueIndex + 1)
    : selectTrack(0);
}

function playPrevious() {
  const shouldRestart = queueIndex === 0 || positionSec > RESTART_THRESHOLD_SEC;
  return playIndex(shouldRestart ? queueIndex : queueIndex - 1);
}

function dropCurrentTrack(message) {
  showSnackbar(message);
  queue = queue.filter((_, index) => index !== queueIndex);
  if (queueIndex >= queue.length) {
    return selectTrack(0);
  }
  return shouldPlay ? playIndex(queueIndex) : selectTrack(queueIndex);
}

/** Moves on if moderation has hidden the current track. */
export async function skipUnavailableTrack() {
  const track = queue[queueIndex];
  const error =
    track &&
    (await callApi('GET', `/tracks/${track.trackId}`).then(
      () => null,
      reason => reason,
    ));
  if (error?.code === 'not_found' && track === queue[queueIndex]) {
    await dropCurrentTrack(error.message);
  }
}

async function offerAd() {
  audio.pause();
  if (await openAdGate()) {
    await resumePlayback();
  }
}

function handleStreamRefusal(error) {
  if (error.code === 'free_time_exhausted') {
    setFreeTime(0);
    return offerAd();
  }
  return UNPLAYABLE_CODES.includes(error.code)
    ? dropCurrentTrack(error.message)
    : showSnackbar(error.message);
}

async function resumePlayback() {
  if (isFreeTimeExhausted()) {
    return offerAd();
  }
  shouldPlay = true;
  const currentNumber = ++requestNumber;
  if (!audio.src) {
    const { url, error } = await callApi(
      'GET',
      `/tracks/${queue[queueIndex].trackId}/stream`,
    ).catch(reason => ({ error: reason }));
    if (currentNumber !== requestNumber) {
      return;
    }
    if (error) {
      return handleStreamRefusal(error);
    }
    audio.src = url;
    audio.currentTime = positionSec;
  }
  // A failed source also fires "error", and an interrupted or blocked start stays paused.
  await audio.play().catch(() => {});
}

function togglePlayback() {
  hasRetriedSource = false;
  return audio.paused ? resumePlayback() : audio.pause();
}

/** The usual cause is a URL that expired during a pause, so one new URL is tried. */
function handleAudioError() {
  unloadSource();
  if (hasRetriedSource) {
    showSnackbar('This track didn’t load. Press play to try again.');
  } else if (shouldPlay) {
    hasRetriedSource = true;
    resumePlayback();
  }
}

function seekTo(newPositionSec) {
  positionSec = newPositionSec;
  setMeterPosition(positionSec);
  audio.currentTime = positionSec;
  renderPosition(positionSec);
}

function handleTimeUpdate() {
  // Unloading and loading a source report position 0, which is not the listener's.
  if (audio.readyState === audio.HAVE_NOTHING) {
    return;
  }
  positionSec = audio.currentTime;
  renderPosition(positionSec);
  meterPosition({ trackId: queue[queueIndex].trackId, positionSec });
  if (isFreeTimeExhausted() && !audio.paused) {
    offerAd();
  }
}

function saveState() {
  savePlayerState({ queue, queueIndex, positionSec, meter: getMeterState() });
}

/** Restores paused, because browsers block audio that starts without a gesture. */
function restoreState() {
  const state = loadPlayerState();
  if (state?.queue.length) {
    queue = state.queue;
    selectTrack(state.queueIndex);
    seekTo(state.positionSec);
    restoreMeterState(state.meter);
  }
}

function addAudioListeners() {
  audio.addEventListener('timeupdate', handleTimeUpdate);
  audio.addEventListener('seeking', () => setMeterPosition(audio.currentTime));
  audio.addEventListener('play', () =>
    renderPlaybackState({ isPlaying: true }),
  );
  audio.addEventListener('pause', () => {
    shouldPlay &&= audio.error !== null;
    renderPlaybackState({ isPlaying: false });
    uploadPlays();
  });
  audio.addEventListener('ended', playNext);
  audio.addEventListener('error', handleAudioError);
}

function addControlListeners() {
  const addListener = (id, type, listener) =>
    document.getElementById(id).addEventListener(type, listener);
  addListener('player-toggle', 'click', togglePlayback);
  addListener('player-previous', 'click', playPrevious);
  addListener('player-next', 'click', playNext);
  addListener('player-seek', 'input', ({ target }) =>
    seekTo(Number(target.value)),
  );
  addListener('player-volume', 'input', ({ target }) => {
    audio.volume = target.value;
    paintRangeInput(target);
  });

  const { mediaSession } = navigator;
  mediaSession.setActionHandler('play', resumePlayback);
  mediaSession.setActionHandler('previoustrack', playPrevious);
  mediaSession.setActionHandler('nexttrack', playNext);
  mediaSession.setActionHandler('seekto', ({ seekTime }) => seekTo(seekTime));
}

export function startPlayer() {
  addAudioListeners();
  addControlListeners();
  document.addEventListener(PAGE_UPDATE_EVENT, () => {
    markCurrentRow(queue[queueIndex]);
    renderFreeTime();
  });
  window.addEventListener('online', uploadPlays);
  window.addEventListener('pagehide', uploadPlays);
  window.addEventListener('pagehide', saveState);
  // A phone's browser discards a background tab without a pagehide event.
  document.addEventListener('visibilitychange', saveState);
  paintRangeInput(document.querySelector('#player-volume'));
  renderFreeTime();
  uploadPlays();
  restoreState();
}
