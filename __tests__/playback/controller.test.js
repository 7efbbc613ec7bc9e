import {
  seekTo,
  setSleepTimer,
  skipToNext,
  skipToPrevious,
} from '../../src/playback/controller';
import {
  playTracksNext,
  removeQueueEntries,
  toggleShuffle,
} from '../../src/playback/queueCommands';
import {
  usePlayerStore,
  useProgressStore,
  useQueueStore,
} from '../../src/playback/stores';
import { services } from '../../src/services/registry';
import { createTracks } from '../support/catalog';
import { recordRequests } from '../support/network';
import { listenFor, waitUntilAudible } from '../support/playback';
import {
  advanceClock,
  getCurrentTitle,
  listUploadedPlays,
  queueTracks,
  restartApp,
  startPaidListener,
  startTracks,
  waitForCommands,
  waitUntilPreloaded,
} from '../support/playbackScenario';

const MINUTE_MS = 60 * 1000;

let tracks;
let session;
let player;

beforeAll(async () => {
  tracks = await createTracks([100, 100, 100, 100, 100]);
});

beforeEach(async () => {
  session = await startPaidListener();
  player = services.audioPlayer.player;
});

test('a tapped track starts with only its stream request answered', async () => {
  const { fetch } = services.network;
  const streamPath = `/tracks/${tracks[2].id}/stream`;
  services.network.fetch = request =>
    request.url.includes(streamPath)
      ? fetch(request)
      : Promise.reject(new TypeError('Network request failed'));
  const listRequests = recordRequests();

  await startTracks(tracks, { startIndex: 2 });

  expect(player.activeItem.title).toBe('Track 3');
  expect(listRequests().filter(path => path === streamPath)).toHaveLength(1);
});

test('the next track starts at the boundary with no request for it', async () => {
  await startTracks(tracks);
  await waitUntilPreloaded('Track 2');
  const listRequests = recordRequests();

  await listenFor(101);

  expect(getCurrentTitle()).toBe('Track 2');
  expect(listRequests()).not.toContain(`/tracks/${tracks[1].id}/stream`);
});

test('a skip reuses the preloaded URL', async () => {
  await startTracks(tracks);
  await waitUntilPreloaded('Track 2');
  const listRequests = recordRequests();

  await skipToNext();
  await waitUntilAudible();

  expect(listRequests()).not.toContain(`/tracks/${tracks[1].id}/stream`);
});

test('of two quick taps, the later track plays', async () => {
  await queueTracks(tracks, { startIndex: 0 });

  await startTracks(tracks, { startIndex: 3 });

  expect(player.activeItem.title).toBe('Track 4');
});

test('previous within the first 3 s moves to the preceding track', async () => {
  await startTracks(tracks, { startIndex: 1 });
  await listenFor(3);

  await skipToPrevious();

  expect(getCurrentTitle()).toBe('Track 1');
});

test('a seek outside the track stops at its start', async () => {
  await startTracks(tracks);

  await seekTo(-10);

  expect(player.positionSec).toBe(0);
});

test('play next replaces the preloaded track', async () => {
  await startTracks(tracks.slice(0, 2));
  await waitUntilPreloaded('Track 2');

  await playTracksNext([tracks[4]]);
  await listenFor(101);

  expect(player.activeItem.title).toBe('Track 5');
});

test('removing the current track plays the next', async () => {
  await startTracks(tracks);

  await removeQueueEntries(({ track }) => track.id === tracks[0].id);
  await waitUntilAudible();

  expect(player.activeItem.title).toBe('Track 2');
});

test('removing the only track clears the lock screen', async () => {
  await startTracks([tracks[0]]);

  await removeQueueEntries(() => true);

  expect(player).toMatchObject({ activeItem: null, isPlaying: false });
});

test('after shuffle and skip, the display and the credit match the audio', async () => {
  await startTracks(tracks);
  await waitUntilPreloaded('Track 2');

  await toggleShuffle();
  await skipToNext();
  await listenFor(30);

  const { track } = useQueueStore.getState().entries[1];
  expect(getCurrentTitle()).toBe(track.title);
  expect(player.activeItem.title).toBe(track.title);
  expect(await listUploadedPlays(session)).toMatchObject([
    { trackId: track.id },
  ]);
});

test('the opener of a shuffle-play varies', async () => {
  const openers = new Set();

  for (let count = 0; count < 20; count++) {
    await queueTracks(tracks, { isShuffled: true });
    openers.add(getCurrentTitle());
  }

  expect(openers.size).toBeGreaterThan(1);
});

test('a shuffle-play plays each track once', async () => {
  await startTracks(tracks, { isShuffled: true });

  await listenFor(500);

  const plays = await listUploadedPlays(session);
  expect(plays.map(play => play.trackId).sort()).toEqual(
    tracks.map(track => track.id).sort(),
  );
});

test('a restart restores the queue and the position, paused', async () => {
  await startTracks(tracks, { startIndex: 1 });
  await listenFor(42);

  await restartApp();

  expect(useQueueStore.getState().entries).toHaveLength(5);
  expect(getCurrentTitle()).toBe('Track 2');
  expect(useProgressStore.getState().positionSec).toBe(42);
  expect(usePlayerStore.getState().isPlaying).toBe(false);
});

test('a remote play after a restart resumes at the stored position', async () => {
  await startTracks(tracks);
  await listenFor(42);
  await restartApp();

  services.audioPlayer.emitEvent({ type: 'remote', command: 'play' });
  await waitForCommands();
  await waitUntilAudible();

  expect(player.positionSec).toBe(42);
});

test('no signed URL is stored', async () => {
  await startTracks(tracks);
  await listenFor(1);

  expect([...services.storage.items.values()].join()).not.toContain(
    player.activeItem.url,
  );
});

describe('the sleep timer', () => {
  test('pauses once its time has passed', async () => {
    await startTracks(tracks);
    await setSleepTimer({ endsAt: Date.now() + 15 * MINUTE_MS });
    await listenFor(1);

    advanceClock(15 * MINUTE_MS);
    await listenFor(1);

    expect(player).toMatchObject({ isPlaying: false, positionSec: 2 });
  });

  test('stops at the end of the track, ready for the next', async () => {
    await startTracks(tracks);
    await waitUntilPreloaded('Track 2');

    await setSleepTimer({ isEndOfTrack: true });
    await listenFor(100);

    expect(player.isPlaying).toBe(false);
    expect(getCurrentTitle()).toBe('Track 2');
  });

  test('that ran out while paused does not stop the next track', async () => {
    await setSleepTimer({ endsAt: Date.now() - MINUTE_MS });

    await startTracks(tracks);
    await listenFor(1);

    expect(player.isPlaying).toBe(true);
  });
});
