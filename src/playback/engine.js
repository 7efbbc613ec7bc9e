// Keeps the audio player and the stores in step. Call these inside runCommand.
import { hasPlayableDownload } from '../downloads/downloadSource';
import { openOverlay } from '../navigation/overlayStore';
import { services } from '../services/registry';
import { showSnackbar } from '../utils/snackbar';
import {
  createPlayerItem,
  isSourceExpired,
  resolveAudioSource,
} from './audioSource';
import { runCommand } from './commandQueue';
import { isFreeTimeExhausted } from './freeTime';
import {
  finishActivePlay,
  meterPosition,
  reportActivePlay,
  setPosition,
} from './playMeter';
import {
  getAdjacentEntry,
  getCurrentEntry,
  getFollowingEntry,
  listUpcomingEntries,
} from './queue';
import { usePlayerStore, useProgressStore, useQueueStore } from './stores';

const MAX_CONSECUTIVE_FAILURES = 3;
const REFUSAL_REASONS = {
  403: 'is for Crew members only',
  404: 'is no longer available',
};
const IDLE = {
  isPlaying: false,
  isBuffering: false,
  isWaitingForConnection: false,
};

/**
 * activeItem and nextItem are what the audio player holds. A request object
 * identifies the latest URL lookup, so that an outdated reply is dropped.
 * waitStartedAt is when the current wait for a connection began.
 */
export const engine = {};

export function resetEngine() {
  Object.assign(engine, {
    activeItem: null,
    nextItem: null,
    activeRequest: null,
    nextRequest: null,
    failureCount: 0,
    seekCount: 0,
    waitStartedAt: null,
  });
}

/** Pauses the audio player and clears the item references. The position stays. */
export async function unloadItems() {
  const wasLoaded = engine.activeItem !== null;
  Object.assign(engine, {
    activeItem: null,
    nextItem: null,
    activeRequest: null,
    nextRequest: null,
  });
  if (wasLoaded) {
    await services.audioPlayer.pause();
  }
}

export async function pausePlayer() {
  usePlayerStore.setState(IDLE);
  reportActivePlay();
  if (engine.activeItem) {
    await services.audioPlayer.pause();
  }
}

export async function pauseForAdGate() {
  await pausePlayer();
  openOverlay('AdGate', { hasPausedPlayback: true });
}

/** Makes entry current, from its start. It plays if isPlaying is set. */
export async function switchToEntry(entry) {
  const { nextItem } = engine;
  const isPreloaded =
    nextItem?.entryId === entry.id && !isSourceExpired(nextItem);
  finishActivePlay();
  useQueueStore.setState({ currentId: entry.id });
  setPosition(0);
  await loadCurrentEntry({ source: isPreloaded ? nextItem : null });
}

/** Loads the current entry at the stored position, with a new URL unless source is given. */
export async function loadCurrentEntry({ source, isRetry = false } = {}) {
  await unloadItems();
  if (isFreeTimeExhausted()) {
    return pauseForAdGate();
  }
  const entry = getCurrentEntry(useQueueStore.getState());
  const request = {};
  engine.activeRequest = request;
  usePlayerStore.setState(({ isPlaying }) => ({
    isBuffering: isPlaying,
    isWaitingForConnection: false,
  }));

  const runIfLatest = command =>
    runCommand(() => engine.activeRequest === request && command());
  Promise.resolve(source ?? resolveAudioSource(entry.track)).then(
    resolvedSource =>
      runIfLatest(() =>
        startItem({ ...createPlayerItem(entry, resolvedSource), isRetry }),
      ),
    // While paused, the error is ignored. Resuming requests the URL again.
    error =>
      runIfLatest(
        () => usePlayerStore.getState().isPlaying && handleSourceError(error),
      ),
  );
}

async function startItem(item) {
  await services.audioPlayer.load(
    item,
    useProgressStore.getState().positionSec,
  );
  engine.activeItem = item;
  engine.waitStartedAt = null;
  if (usePlayerStore.getState().isPlaying) {
    await services.audioPlayer.play();
  }
  await preloadNextItem();
}

/** With no connection, it skips from an unstarted track to the next download. */
async function skipToDownloadOrWait() {
  const downloadedEntry =
    useProgressStore.getState().positionSec === 0 &&
    listUpcomingEntries(useQueueStore.getState()).find(({ track }) =>
      hasPlayableDownload(track),
    );
  if (downloadedEntry) {
    return switchToEntry(downloadedEntry);
  }
  usePlayerStore.setState({ isWaitingForConnection: true });
}

async function handleSourceError(error) {
  if (error.status === 402) {
    return pauseForAdGate();
  }
  if (error.isTransient) {
    engine.waitStartedAt ??= Date.now();
    return skipToDownloadOrWait();
  }
  await skipFailedEntry(REFUSAL_REASONS[error.status]);
}

/** reason completes a sentence that starts with the track's title. */
export async function skipFailedEntry(reason = "wouldn't play") {
  const queue = useQueueStore.getState();
  const nextEntry = getAdjacentEntry(queue, 1);
  engine.failureCount += 1;
  if (engine.failureCount >= MAX_CONSECUTIVE_FAILURES) {
    showSnackbar("Three tracks in a row wouldn't play, so we stopped.");
  } else {
    showSnackbar(`"${getCurrentEntry(queue).track.title}" ${reason}.`);
    if (nextEntry) {
      return switchToEntry(nextEntry);
    }
  }
  engine.failureCount = 0;
  await unloadItems();
  await pausePlayer();
}

/** Hands the following entry to the audio player, so that it starts without a gap. */
export async function preloadNextItem() {
  const { sleepTimer } = usePlayerStore.getState();
  const entry = sleepTimer?.isEndOfTrack
    ? null
    : getFollowingEntry(useQueueStore.getState());
  if (
    !engine.activeItem ||
    (entry && engine.nextRequest?.entryId === entry.id)
  ) {
    return;
  }
  const request = entry && { entryId: entry.id };
  engine.nextRequest = request;
  if (engine.nextItem) {
    engine.nextItem = null;
    await services.audioPlayer.setNext(null);
  }
  if (!entry) {
    return;
  }

  const runIfLatest = command =>
    runCommand(() => engine.nextRequest === request && command());
  resolveAudioSource(entry.track).then(
    source =>
      runIfLatest(() => {
        engine.nextItem = createPlayerItem(entry, source);
        return services.audioPlayer.setNext(engine.nextItem);
      }),
    // The entry is loaded again at the track boundary, which explains the failure.
    () =>
      runIfLatest(() => {
        engine.nextRequest = null;
      }),
  );
}

/** Credits the end of a track that played out. The last progress event precedes it. */
export function completeActiveItem() {
  meterPosition(engine.activeItem.durationSec);
  finishActivePlay();
  setPosition(0);
}
