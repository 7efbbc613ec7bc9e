import {
  pausePlayback,
  resumePlayback,
  seekTo,
} from '../../src/playback/controller';
import { usePlayerStore } from '../../src/playback/stores';
import { services } from '../../src/services/registry';
import { useSnackbarStore } from '../../src/utils/snackbar';
import { createTracks } from '../support/catalog';
import { recordRequests, setConnected } from '../support/network';
import { listenFor, waitUntilAudible } from '../support/playback';
import {
  advanceClock,
  getCurrentTitle,
  queueTracks,
  startPaidListener,
  startTracks,
  waitForCommands,
  waitUntil,
  waitUntilPreloaded,
} from '../support/playbackScenario';
import { fixtures } from '../support/runtime';

const MINUTE_MS = 60 * 1000;

let tracks;
let player;

beforeEach(async () => {
  tracks = await createTracks([200, 200, 200, 200]);
  await startPaidListener();
  player = services.audioPlayer.player;
});

const getMessage = () => useSnackbarStore.getState().snackbar?.message;

function hideTrack(track) {
  return fixtures.postFixture('track-access', {
    trackId: track.id,
    hidden: true,
  });
}

function failPlayer() {
  services.audioPlayer.updatePlayer({ state: 'error' });
  return waitForCommands();
}

function waitForPlayerState(expectedState) {
  return waitUntil(() =>
    expect(usePlayerStore.getState()).toMatchObject(expectedState),
  );
}

async function loseConnectionAt(positionSec) {
  await startTracks(tracks);
  await listenFor(positionSec);
  setConnected(false);
  await failPlayer();
  await waitForPlayerState({ isWaitingForConnection: true });
}

test('paused at 1:10 for two hours, it gets a new URL and resumes at 1:10', async () => {
  await startTracks(tracks);
  await listenFor(70);
  await pausePlayback();
  const listRequests = recordRequests();

  advanceClock(120 * MINUTE_MS);
  await resumePlayback();
  await waitUntilAudible();

  expect(listRequests()).toContain(`/tracks/${tracks[0].id}/stream`);
  expect(player.positionSec).toBe(70);
});

test('a URL that expires during a track is replaced without a message', async () => {
  await startTracks(tracks);
  await listenFor(20);

  await failPlayer();
  await waitUntilAudible();

  expect(player).toMatchObject({
    activeItem: { title: 'Track 1' },
    positionSec: 20,
  });
  expect(getMessage()).toBeUndefined();
});

test('a preloaded URL that expires is replaced before the boundary', async () => {
  await startTracks(tracks);
  await waitUntilPreloaded('Track 2');
  const expiredItem = player.nextItem;

  advanceClock(120 * MINUTE_MS);
  await listenFor(1);
  await waitUntilPreloaded('Track 2');

  expect(player.nextItem).not.toBe(expiredItem);
});

test('a track that fails again with a new URL is skipped', async () => {
  await startTracks(tracks);
  await failPlayer();
  await waitUntilAudible();

  await failPlayer();
  await waitUntilAudible();

  expect(getMessage()).toBe('"Track 1" wouldn\'t play.');
  expect(player.activeItem.title).toBe('Track 2');
});

test('a Crew-only track is skipped with its reason', async () => {
  await fixtures.postFixture('track-access', {
    trackId: tracks[0].id,
    earlyCrewUntil: new Date(Date.now() + 60 * MINUTE_MS),
  });

  await startTracks(tracks);

  expect(getMessage()).toBe('"Track 1" is for Crew members only.');
  expect(player.activeItem.title).toBe('Track 2');
});

test('a hidden track is skipped at the boundary with its reason', async () => {
  await hideTrack(tracks[1]);
  await startTracks(tracks);

  await listenFor(201);

  expect(getMessage()).toBe('"Track 2" is no longer available.');
  expect(player.activeItem.title).toBe('Track 3');
});

test('three failed tracks in a row stop playback', async () => {
  await Promise.all(tracks.slice(0, 3).map(hideTrack));

  await queueTracks(tracks);
  await waitForPlayerState({ isPlaying: false });

  expect(getMessage()).toMatch(/^Three tracks in a row/);
  expect(getCurrentTitle()).toBe('Track 3');
});

test('playback goes on from the same position when the connection returns', async () => {
  await loseConnectionAt(20);

  setConnected(true);
  await waitUntilAudible();

  expect(player.positionSec).toBe(20);
});

test('a connection that returns after ten minutes starts no music', async () => {
  await loseConnectionAt(20);

  advanceClock(10 * MINUTE_MS);
  setConnected(true);
  await waitForPlayerState({ isWaitingForConnection: false });

  expect(usePlayerStore.getState().isPlaying).toBe(false);
});

test('a pause ends the wait for a connection', async () => {
  await loseConnectionAt(20);

  await pausePlayback();

  expect(usePlayerStore.getState()).toMatchObject({
    isPlaying: false,
    isBuffering: false,
    isWaitingForConnection: false,
  });
});

test('a seek while waiting for a connection applies when it returns', async () => {
  await loseConnectionAt(20);

  await seekTo(90);
  setConnected(true);
  await waitUntilAudible();

  expect(player.positionSec).toBe(90);
});

test('a player that fails while paused stays paused on its track', async () => {
  await startTracks(tracks);
  await pausePlayback();
  setConnected(false);

  await seekTo(90);
  await failPlayer();

  expect(getCurrentTitle()).toBe('Track 1');
  expect(usePlayerStore.getState()).toMatchObject({
    isPlaying: false,
    isBuffering: false,
    isWaitingForConnection: false,
  });
});

test('a failure of the native player pauses with a message', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(services.audioPlayer, 'load')
    .mockRejectedValue(new Error('player_not_initialized'));

  await queueTracks(tracks);
  await waitForPlayerState({ isPlaying: false });

  expect(getMessage()).toBe('The player stopped. Press play to try again.');
});
