// The commands that screens and remote controls call.
import { getServerTime } from '../api/serverClock';
import { services } from '../services/registry';
import { isSourceExpired } from './audioSource';
import { runCommand } from './commandQueue';
import {
  engine,
  loadCurrentEntry,
  pauseForAdGate,
  pausePlayer,
  preloadNextItem,
  switchToEntry,
} from './engine';
import { isFreeTimeExhausted } from './freeTime';
import { syncWithPlayer } from './playerSync';
import { finishActivePlay, setPosition } from './playMeter';
import {
  getAdjacentEntry,
  getCurrentEntry,
  replaceTracks,
  shuffleEntries,
} from './queue';
import {
  isSleepTimerDue,
  selectCurrentTrack,
  usePlayerStore,
  useProgressStore,
  useQueueStore,
} from './stores';

const MAX_SKIP_BACK_POSITION_SEC = 3;
// The server refuses an old startedAt, so a play that resumes later is a new play.
const MAX_PLAY_AGE_MS = 24 * 60 * 60 * 1000;

/** Runs command once the time heard so far has been credited. */
export function runSyncedCommand(command) {
  return runCommand(async () => {
    await syncWithPlayer();
    await command();
  });
}

/** Sets isPlaying, and resets the failure count, the connection timeout and an expired sleep timer. */
function setPlayIntent() {
  engine.failureCount = 0;
  engine.waitStartedAt = null;
  usePlayerStore.setState(({ sleepTimer }) => ({
    isPlaying: true,
    sleepTimer: isSleepTimerDue(sleepTimer) ? null : sleepTimer,
  }));
}

export function startEntry(entry) {
  setPlayIntent();
  return switchToEntry(entry);
}

/**
 * Replaces the queue and plays it.
 *
 * @param {object[]} options.tracks
 * @param {string} options.sourceName Completes "Playing from …".
 * @param {number} [options.startIndex] Defaults to the first track, or a random one if shuffled.
 * @param {boolean} [options.isShuffled]
 */
export function playTracks({
  tracks,
  sourceName,
  isShuffled = false,
  startIndex = isShuffled ? Math.floor(Math.random() * tracks.length) : 0,
}) {
  return runSyncedCommand(() => {
    const queue = replaceTracks(useQueueStore.getState(), {
      tracks,
      startIndex,
      sourceName,
    });
    useQueueStore.setState(isShuffled ? shuffleEntries(queue) : queue);
    return startEntry(getCurrentEntry(queue));
  });
}

export function playEntry(entryId) {
  return runSyncedCommand(() => {
    const entry = useQueueStore
      .getState()
      .entries.find(({ id }) => id === entryId);
    return entry && startEntry(entry);
  });
}

async function resumePlayer() {
  if (!getCurrentEntry(useQueueStore.getState())) {
    return;
  }
  if (isFreeTimeExhausted()) {
    return pauseForAdGate();
  }
  const { activePlay } = useProgressStore.getState();
  if (
    activePlay &&
    getServerTime() - Date.parse(activePlay.startedAt) > MAX_PLAY_AGE_MS
  ) {
    finishActivePlay();
  }
  setPlayIntent();
  if (!engine.activeItem || isSourceExpired(engine.activeItem)) {
    return loadCurrentEntry();
  }
  await services.audioPlayer.play();
  await preloadNextItem();
}

export function resumePlayback() {
  return runSyncedCommand(resumePlayer);
}

export function pausePlayback() {
  return runSyncedCommand(pausePlayer);
}

export function togglePlayback() {
  return runSyncedCommand(() =>
    usePlayerStore.getState().isPlaying ? pausePlayer() : resumePlayer(),
  );
}

async function seekPlayer(positionSec) {
  if (engine.activeItem) {
    await services.audioPlayer.seekTo(positionSec);
  }
  engine.seekCount += 1;
  setPosition(positionSec);
}

export function seekTo(positionSec) {
  return runSyncedCommand(() => {
    const track = selectCurrentTrack(useQueueStore.getState());
    return (
      track && seekPlayer(Math.min(Math.max(positionSec, 0), track.durationSec))
    );
  });
}

export function skipToNext() {
  return runSyncedCommand(() => {
    const entry = getAdjacentEntry(useQueueStore.getState(), 1);
    return entry && startEntry(entry);
  });
}

/** Restarts the track, as a new play, unless it has only just begun. */
export function skipToPrevious() {
  return runSyncedCommand(() => {
    const entry = getAdjacentEntry(useQueueStore.getState(), -1);
    if (
      entry &&
      useProgressStore.getState().positionSec <= MAX_SKIP_BACK_POSITION_SEC
    ) {
      return startEntry(entry);
    }
    finishActivePlay();
    return seekPlayer(0);
  });
}

/** @param {{ endsAt: number } | { isEndOfTrack: true } | null} sleepTimer */
export function setSleepTimer(sleepTimer) {
  return runSyncedCommand(() => {
    usePlayerStore.setState({ sleepTimer });
    return preloadNextItem();
  });
}
