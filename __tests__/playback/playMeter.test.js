import {
  pausePlayback,
  resumePlayback,
  seekTo,
  skipToPrevious,
} from '../../src/playback/controller';
import {
  usePlayerStore,
  useProgressStore,
  useQueueStore,
} from '../../src/playback/stores';
import { services } from '../../src/services/registry';
import { createTracks } from '../support/catalog';
import { setConnected } from '../support/network';
import { listenFor } from '../support/playback';
import {
  listUploadedPlays,
  restartApp,
  startPaidListener,
  startTracks,
  waitForCommands,
} from '../support/playbackScenario';

let session;

beforeEach(async () => {
  session = await startPaidListener();
});

async function listUploadedSeconds() {
  return (await listUploadedPlays(session)).map(play => play.secondsPlayed);
}

function emitProgress(positionSec) {
  const { player, emitEvent } = services.audioPlayer;
  emitEvent({ type: 'progress', itemId: player.activeItem.id, positionSec });
  return waitForCommands();
}

test('a play is reported at 30 s, while it goes on', async () => {
  await startTracks(await createTracks([200]));

  await listenFor(30);

  expect(await listUploadedPlays(session)).toMatchObject([
    { secondsPlayed: 30, offline: false },
  ]);
});

test('10 s, a seek to 170 s and 10 s give 20 s', async () => {
  await startTracks(await createTracks([200]));

  await listenFor(10);
  await seekTo(170);
  await listenFor(10);
  await pausePlayback();

  expect(await listUploadedSeconds()).toEqual([20]);
});

test('a seek of 3 s adds nothing', async () => {
  await startTracks(await createTracks([200]));

  await listenFor(10);
  await seekTo(13);
  await pausePlayback();

  expect(await listUploadedSeconds()).toEqual([10]);
});

test('40 s, a pause and 50 s are one play of 90 s', async () => {
  await startTracks(await createTracks([200]));

  await listenFor(40);
  await pausePlayback();
  await resumePlayback();
  await listenFor(50);

  expect(await listUploadedSeconds()).toEqual([90]);
});

test('a 43 s track repeated three times is three plays', async () => {
  useQueueStore.setState({ repeatMode: 'one' });
  await startTracks(await createTracks([43]));

  await listenFor(129);

  expect(await listUploadedSeconds()).toEqual([43, 43, 43]);
});

test('a two-track queue that runs out gives two complete plays', async () => {
  await startTracks(await createTracks([35, 41]));

  await listenFor(76);

  expect(await listUploadedSeconds()).toEqual([35, 41]);
  expect(usePlayerStore.getState().isPlaying).toBe(false);
});

test('restarting a track with previous begins a new play', async () => {
  await startTracks(await createTracks([200]));

  await listenFor(35);
  await skipToPrevious();
  await listenFor(30);

  expect(await listUploadedSeconds()).toEqual([35, 30]);
});

test('Bluetooth disconnecting at 50 s pauses and credits 50 s', async () => {
  await startTracks(await createTracks([200]));
  await listenFor(49);

  services.audioPlayer.updatePlayer({ isPlaying: false, positionSec: 50 });

  expect(await listUploadedSeconds()).toEqual([50]);
  expect(usePlayerStore.getState().isPlaying).toBe(false);
});

test('60 s offline survive a kill, and upload with their original time', async () => {
  await startTracks(await createTracks([200]));
  setConnected(false);
  await listenFor(60);
  const { startedAt } = useProgressStore.getState().activePlay;

  await restartApp();
  setConnected(true);

  const plays = await listUploadedPlays(session);
  expect(plays).toMatchObject([{ secondsPlayed: 60, offline: true }]);
  expect(new Date(plays[0].startedAt)).toEqual(new Date(startedAt));
});

test('seconds heard since the last report survive a kill', async () => {
  await startTracks(await createTracks([200]));
  await listenFor(44);

  await restartApp();

  expect(await listUploadedSeconds()).toEqual([44]);
});

test('one stale position after a seek is ignored', async () => {
  await startTracks(await createTracks([200]));
  await seekTo(70);

  await emitProgress(0);

  expect(useProgressStore.getState().positionSec).toBe(70);
});

test('a jump that the next position continues is adopted and not credited', async () => {
  await startTracks(await createTracks([200]));

  await emitProgress(100);
  await emitProgress(101);

  expect(useProgressStore.getState()).toMatchObject({
    positionSec: 101,
    activePlay: { secondsPlayed: 1 },
  });
});
