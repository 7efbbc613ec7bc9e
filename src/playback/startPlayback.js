import { selectIsOnline, useConnectionStore } from '../api/connectionStore';
import { services } from '../services/registry';
import { runCommand } from './commandQueue';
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
  preloadNextItem,
  resetEngine,
} from './engine';
import { applyProgress, syncWithPlayer } from './playerSync';
import { reportActivePlay } from './playMeter';
import { usePlayerStore } from './stores';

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

function handleConnectionChange(state, previousState) {
  if (selectIsOnline(state) && !selectIsOnline(previousState)) {
    runCommand(() =>
      usePlayerStore.getState().isWaitingForConnection
        ? loadCurrentEntry()
        : preloadNextItem(),
    );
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
    resetEngine();
    runCommand(() => {
      // A command that was running may have loaded an item since.
      resetEngine();
      return audioPlayer.reset();
    });
  };
}
