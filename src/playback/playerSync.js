// Applies what the audio player reports. Call these inside runCommand.
import { services } from '../services/registry';
import { isSourceExpired } from './audioSource';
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
import {
  isListeningStep,
  meterPosition,
  reportActivePlay,
  setPosition,
} from './playMeter';
import { getFollowingEntry } from './queue';
import { isSleepTimerDue, usePlayerStore, useQueueStore } from './stores';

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
  if (!usePlayerStore.getState().isPlaying) {
    return unloadItems();
  }
  return engine.activeItem.isRetry
    ? skipFailedEntry()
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

/**
 * iOS can report one position from before a seek or a load, so a jump is
 * adopted only when the next report continues from it.
 */
function meterReport(item, positionSec) {
  const { jumpPositionSec } = item;
  let isHeard = meterPosition(positionSec);
  if (!isHeard && isListeningStep(positionSec - jumpPositionSec)) {
    setPosition(jumpPositionSec);
    isHeard = meterPosition(positionSec);
  }
  item.jumpPositionSec = isHeard ? undefined : positionSec;
  return isHeard;
}

export async function applyProgress({ itemId, positionSec }) {
  await followNativeAdvance(itemId);
  if (!engine.activeItem || itemId !== engine.activeItem.id) {
    return;
  }
  if (meterReport(engine.activeItem, positionSec)) {
    engine.failureCount = 0;
    engine.activeItem.isRetry = false;
  }
  if (engine.nextItem && isSourceExpired(engine.nextItem)) {
    engine.nextRequest = null;
    await preloadNextItem();
  }

  const { isPlaying, sleepTimer } = usePlayerStore.getState();
  if (isSleepTimerDue(sleepTimer)) {
    usePlayerStore.setState({ sleepTimer: null });
    await pausePlayer();
  } else if (isPlaying && isFreeTimeExhausted()) {
    await pauseForAdGate();
  }
}
