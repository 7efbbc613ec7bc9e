// Applies what the audio player reports. Call these inside runCommand.
import { services } from '../services/registry';
import {
  completeActiveItem,
  engine,
  loadCurrentEntry,
  pauseForAdGate,
  pausePlayer,
  preloadNextItem,
  skipFailedEntry,
  switchToEntry,
  unloadItems,
} from './engine';
import { isFreeTimeExhausted } from './freeTime';
import { meterPosition, reportActivePlay, setPosition } from './playMeter';
import { getFollowingEntry } from './queue';
import { usePlayerStore, useQueueStore } from './stores';

async function followNativeAdvance(itemId) {
  const { nextItem } = engine;
  if (nextItem && itemId === nextItem.id) {
    completeActiveItem();
    Object.assign(engine, {
      activeItem: nextItem,
      nextItem: null,
      nextRequest: null,
    });
    useQueueStore.setState({ currentId: nextItem.entryId });
    await preloadNextItem();
  }
}

async function handleTrackEnd() {
  completeActiveItem();
  const entry = getFollowingEntry(useQueueStore.getState());
  const isSleepDue = usePlayerStore.getState().sleepTimer?.isEndOfTrack;
  if (entry && !isSleepDue) {
    return switchToEntry(entry);
  }
  await unloadItems();
  await pausePlayer();
  usePlayerStore.setState({ sleepTimer: null });
  if (entry) {
    useQueueStore.setState({ currentId: entry.id });
  }
}

/** The first failure can be an expired URL or a lost connection, so it gets a new URL. */
function handlePlayerError() {
  return engine.activeItem.isRetry
    ? skipFailedEntry("wouldn't play")
    : loadCurrentEntry({ isRetry: true });
}

/** Reads the audio player's status, and credits the time heard up to this moment. */
export async function syncWithPlayer() {
  if (!engine.activeItem) {
    return;
  }
  const status = await services.audioPlayer.getStatus();
  await followNativeAdvance(status.itemId);
  // Another item means that the player moved on while its next item was replaced.
  if (status.state === 'ended' || status.itemId !== engine.activeItem.id) {
    return handleTrackEnd();
  }
  meterPosition(status.positionSec);
  if (status.state === 'error') {
    return handlePlayerError();
  }
  // Calls and disconnected headphones pause the player natively.
  if (!status.isPlaying && usePlayerStore.getState().isPlaying) {
    reportActivePlay();
  }
  usePlayerStore.setState({
    isPlaying: status.isPlaying,
    isBuffering: status.isPlaying && status.state === 'buffering',
  });
}

export async function applyProgress({ itemId, positionSec }) {
  await followNativeAdvance(itemId);
  if (!engine.activeItem || itemId !== engine.activeItem.id) {
    return;
  }
  if (meterPosition(positionSec)) {
    engine.failureCount = 0;
    engine.activeItem.isRetry = false;
  } else {
    setPosition(positionSec);
  }

  const { isPlaying, sleepTimer } = usePlayerStore.getState();
  if (sleepTimer?.endsAt <= Date.now()) {
    usePlayerStore.setState({ sleepTimer: null });
    await pausePlayer();
  } else if (isPlaying && isFreeTimeExhausted()) {
    await pauseForAdGate();
  }
}
