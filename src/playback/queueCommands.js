// The commands that edit the queue.
import { services } from '../services/registry';
import { runSyncedCommand, startEntry } from './controller';
import { pausePlayer, preloadNextItem, unloadItems } from './engine';
import { finishActivePlay, setPosition } from './playMeter';
import {
  addTracks,
  getCurrentEntry,
  getCurrentIndex,
  moveEntry,
  removeEntries,
  shuffleEntries,
  unshuffleEntries,
} from './queue';
import { usePlayerStore, useQueueStore } from './stores';

const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' };

function editQueue(transformQueue) {
  return runSyncedCommand(() => {
    useQueueStore.setState(transformQueue);
    return preloadNextItem();
  });
}

export function playTracksNext(tracks) {
  return editQueue(queue => addTracks(queue, tracks, { isLast: false }));
}

export function addTracksToQueue(tracks) {
  return editQueue(queue => addTracks(queue, tracks, { isLast: true }));
}

/** Appends the tracks that the queue lacks, if it still plays from sourceName. */
export function extendQueue({ tracks, sourceName }) {
  return editQueue(queue => {
    const queuedIds = new Set(queue.entries.map(entry => entry.track.id));
    const newTracks = tracks.filter(({ id }) => !queuedIds.has(id));
    if (queue.sourceName !== sourceName || newTracks.length === 0) {
      return queue;
    }
    const extendedQueue = addTracks(queue, newTracks, { isLast: true });
    return queue.unshuffledIds
      ? shuffleEntries(unshuffleEntries(extendedQueue))
      : extendedQueue;
  });
}

/** Moves entry to index. It also undoes the removal of entry. */
export function moveQueueEntry(entry, index) {
  return editQueue(queue => moveEntry(queue, entry, index));
}

export function toggleShuffle() {
  return editQueue(queue =>
    queue.unshuffledIds ? unshuffleEntries(queue) : shuffleEntries(queue),
  );
}

export function cycleRepeatMode() {
  return editQueue(queue => ({
    repeatMode: NEXT_REPEAT_MODES[queue.repeatMode],
  }));
}

/** Removes the entries that isRemoved matches. Playback goes on if a later entry remains. */
export function removeQueueEntries(isRemoved) {
  return runSyncedCommand(async () => {
    const queue = useQueueStore.getState();
    const remainingQueue = removeEntries(queue, isRemoved);
    useQueueStore.setState(remainingQueue);
    if (remainingQueue.currentId === queue.currentId) {
      return preloadNextItem();
    }

    const hasLaterEntry = !queue.entries
      .slice(getCurrentIndex(queue))
      .every(isRemoved);
    if (hasLaterEntry && usePlayerStore.getState().isPlaying) {
      return startEntry(getCurrentEntry(remainingQueue));
    }
    finishActivePlay();
    setPosition(0);
    await unloadItems();
    await pausePlayer();
    await services.audioPlayer.reset();
  });
}
