import { act, waitFor } from '@testing-library/react-native';
import { runCommand } from '../../src/playback/commandQueue';
import { services } from '../../src/services/registry';

export function waitUntilAudible() {
  return waitFor(() => expect(services.audioPlayer.isAudible()).toBe(true), {
    interval: 5,
  });
}

/** Hears secondCount seconds of audio, waiting for each track to load. */
export async function listenFor(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    if (!services.audioPlayer.isAudible()) {
      await waitUntilAudible();
    }
    await act(async () => {
      services.audioPlayer.advanceOneSecond();
      await runCommand(() => {});
    });
  }
}
