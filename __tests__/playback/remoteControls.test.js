import { createTracks } from '../support/catalog';
import {
  emitNativeEvent,
  nativeState,
  setPlayWhenReady,
} from '../support/nativeTrackPlayer';
import { Event } from 'react-native-track-player';
import { pausePlayback } from '../../src/playback/controller';
import { usePlayerStore, useProgressStore } from '../../src/playback/stores';
import { createAudioPlayer } from '../../src/services/audioPlayer';
import {
  listUploadedPlays,
  queueTracks,
  startPaidListener,
  waitForCommands,
  waitUntil,
} from '../support/playbackScenario';
import { createTestServices } from '../support/runtime';

let tracks;
let session;

beforeAll(async () => {
  tracks = await createTracks([200, 200]);
});

// No UI is mounted, as on a locked phone.
beforeEach(async () => {
  session = await startPaidListener({
    services: createTestServices({ audioPlayer: createAudioPlayer() }),
  });
  await queueTracks(tracks);
  await waitUntil(() => expect(nativeState.queue).toHaveLength(2));
});

function pressRemoteButton(event, payload) {
  emitNativeEvent(event, payload);
  return waitForCommands();
}

function playNativeSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    nativeState.position += 1;
    emitNativeEvent(Event.PlaybackProgressUpdated, {
      track: nativeState.index,
      position: nativeState.position,
    });
  }
  return waitForCommands();
}

test('acceptance 12: pause on the lock screen pauses playback', async () => {
  expect(nativeState.playWhenReady).toBe(true);

  await pressRemoteButton(Event.RemotePause);

  expect(nativeState.playWhenReady).toBe(false);
  expect(usePlayerStore.getState().isPlaying).toBe(false);
});

test("a headset's button resumes paused playback", async () => {
  await pausePlayback();

  await pressRemoteButton(Event.RemotePlayPause);

  expect(nativeState.playWhenReady).toBe(true);
});

test('next on the lock screen shows and plays the next track', async () => {
  await pressRemoteButton(Event.RemoteNext);
  await waitUntil(() => expect(nativeState.playWhenReady).toBe(true));

  expect(nativeState.queue[nativeState.index].title).toBe('Track 2');
});

test('a seek on the lock screen moves the audio and the display', async () => {
  await pressRemoteButton(Event.RemoteSeek, { position: 84 });

  expect(nativeState.position).toBe(84);
  expect(useProgressStore.getState().positionSec).toBe(84);
});

test('unplugged headphones pause and credit the time heard', async () => {
  await playNativeSeconds(50);

  setPlayWhenReady(false);

  expect(await listUploadedPlays(session)).toMatchObject([
    { secondsPlayed: 50 },
  ]);
  expect(usePlayerStore.getState().isPlaying).toBe(false);
});

test('a native advance completes one play and begins the next', async () => {
  await playNativeSeconds(199);

  Object.assign(nativeState, { index: 1, position: 0 });
  await playNativeSeconds(30);

  expect(await listUploadedPlays(session)).toMatchObject([
    { trackId: tracks[0].id, secondsPlayed: 200 },
    { trackId: tracks[1].id, secondsPlayed: 30 },
  ]);
});
