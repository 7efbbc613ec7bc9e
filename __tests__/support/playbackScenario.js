import { act, waitFor } from '@testing-library/react-native';
import { runCommand } from '../../src/playback/commandQueue';
import { playTracks } from '../../src/playback/controller';
import { usePlayLogStore } from '../../src/playback/playLog';
import { selectCurrentTrack, useQueueStore } from '../../src/playback/stores';
import { services } from '../../src/services/registry';
import { waitUntilAudible } from './playback';
import { fixtures, startApp } from './runtime';

afterEach(() => jest.restoreAllMocks());

/** Starts the app with no UI. Resolves to the session of a new paid listener. */
export async function startPaidListener(options) {
  const session = await fixtures.createListener({ tier: 'paid' });
  await startApp({ session, ...options });
  return session;
}

/** Kills the app and launches it again on the same phone. */
export function restartApp() {
  return startApp({ services: { ...services } });
}

export function queueTracks(tracks, options) {
  return act(() =>
    playTracks({ tracks, sourceName: 'Harbour Songs', ...options }),
  );
}

export async function startTracks(tracks, options) {
  await queueTracks(tracks, options);
  await waitUntilAudible();
}

export function waitUntil(assertion) {
  return waitFor(assertion, { interval: 5 });
}

export function waitForCommands() {
  return act(() => runCommand(() => {}));
}

export function waitUntilPreloaded(title) {
  return waitUntil(() =>
    expect(services.audioPlayer.player.nextItem?.title).toBe(title),
  );
}

/** Waits until every logged play is uploaded, and resolves to the server's rows. */
export async function listUploadedPlays(session) {
  await waitForCommands();
  await waitUntil(() => expect(usePlayLogStore.getState().plays).toEqual([]));
  return fixtures.listPlays(session);
}

export function getCurrentTitle() {
  return selectCurrentTrack(useQueueStore.getState())?.title;
}

/** Moves the phone's clock, and not the server's, until the test ends. */
export function advanceClock(offsetMs) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}
