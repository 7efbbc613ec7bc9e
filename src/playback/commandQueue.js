import { showSnackbar } from '../utils/snackbar';
import { usePlayerStore } from './stores';

let lastCommand = Promise.resolve();
let generation = 0;

function reportPlayerFailure(error) {
  console.error('Playback command failed:', error);
  usePlayerStore.setState({ isPlaying: false, isBuffering: false });
  showSnackbar('The player stopped. Press play to try again.');
}

/**
 * Runs command after every earlier one has finished. The native player needs
 * one mutation at a time. A command must not await the network or another command.
 */
export function runCommand(command) {
  const commandGeneration = generation;
  const isCancelled = () => commandGeneration !== generation;
  lastCommand = lastCommand
    .then(() => (isCancelled() ? undefined : command()))
    .catch(error => (isCancelled() ? undefined : reportPlayerFailure(error)));
  return lastCommand;
}

/** Drops the waiting commands. A running one finishes, and its failure is ignored. */
export function cancelCommands() {
  generation += 1;
}
