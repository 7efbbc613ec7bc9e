import { selectIsOnline, useConnectionStore } from '../api/connectionStore';
import { services } from '../services/registry';
import { cancelCommands, runCommand } from './commandQueue';
import {
  pausePlayback,
  resumePlayback,
  seekTo,
  skipToNext,
  skipToPrevious,
  togglePlayback,
} from './controller';
import {
  engine,
  loadCurrentEntry,
  pausePlayer,
  preloadNextItem,
  resetEngine,
} from './engine';
import { applyProgress, syncWithPlayer } from './playerSync';
import { reportActivePlay } from './playMeter';
import { usePlayerStore, useProgressStore, useQueueStore } from './stores';

// After a longer wait the listener no longer expects sound, so it stays paused.
const CONNECTION_TIMEOUT_MS = 2 * 60 * 1000;
const REMOTE_COMMANDS = {
  play: resumePlayback,
  pause: pausePlayback,
  toggle: togglePlayback,
  next: skipToNext,
  previous: skipToPrevious,
  seek: seekTo,
};

function handlePlayerEvent(event) {
  if (event.type === 'remote') {
    REMOTE_COMMANDS[event.command](event.positionSec);
  } else if (event.type === 'status') {
    runCommand(syncWithPlayer);
  } else {
    // A position from before a seek would be credited against the new one.
    const { seekCount } = engine;
    runCommand(() => engine.seekCount === seekCount && applyProgress(event));
  }
}

function recoverFromOutage() {
  if (!usePlayerStore.getState().isWaitingForConnection) {
    return preloadNextItem();
  }
  return Date.now() - engine.waitStartedAt > CONNECTION_TIMEOUT_MS
    ? pausePlayer()
    : loadCurrentEntry();
}

function handleConnectionChange(state, previousState) {
  if (selectIsOnline(state) && !selectIsOnline(previousState)) {
    runCommand(recoverFromOutage);
  }
}

function resetPlaybackStores() {
  for (const store of [usePlayerStore, useProgressStore, useQueueStore]) {
    store.setState(store.getInitialState(), true);
  }
}

export function startPlayback() {
  resetEngine();
  // The process may have been killed in the middle of a play.
  reportActivePlay();
  const { audioPlayer } = services;
  const unsubscribeFromPlayer = audioPlayer.subscribe(handlePlayerEvent);
  const unsubscribeFromConnection = useConnectionStore.subscribe(
    handleConnectionChange,
  );

  return ({ isSignOut }) => {
    unsubscribeFromPlayer();
    unsubscribeFromConnection();
    if (isSignOut) {
      reportActivePlay();
    }
    cancelCommands();
    resetEngine();
    runCommand(() => {
      // A command that was running may have written state since.
      resetEngine();
      if (isSignOut) {
        resetPlaybackStores();
      }
      return audioPlayer.reset();
    });
  };
}
