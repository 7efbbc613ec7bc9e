import { showSnackbar } from '../utils/snackbar';
import { usePlayerStore } from './stores';

let lastCommand = Promise.resolve();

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
  lastCommand = lastCommand.then(command).catch(reportPlayerFailure);
  return lastCommand;
}
