import { STORAGE_KEYS } from '../../src/storage/keys';
import { api } from '../../src/api/client';
import { playTracks, seekTo } from '../../src/playback/controller';
import { listUnsentPlays } from '../../src/playback/playLog';
import { EMPTY_QUEUE } from '../../src/playback/queue';
import { useProgressStore, useQueueStore } from '../../src/playback/stores';
import { services } from '../../src/services/registry';
import { signOut, startSession } from '../../src/session/authentication';
import { createTracks } from '../support/catalog';
import { recordRequests } from '../support/network';
import { listenFor } from '../support/playback';
import {
  listUploadedPlays,
  startPaidListener,
  startTracks,
  waitForCommands,
  waitUntil,
} from '../support/playbackScenario';
import { fixtures } from '../support/runtime';

let tracks;
let session;

beforeAll(async () => {
  tracks = await createTracks([200]);
});

beforeEach(async () => {
  session = await startPaidListener();
});

/** Hears 29 s, which is before the first report, and then gets a 401. */
async function listenUntilUnauthorized() {
  await startTracks(tracks);
  await listenFor(29);
  await fixtures.callApi(session, 'DELETE', '/auth/session');
  await api.get('/me').catch(() => null);
  await waitForCommands();
}

test('sign-out silences the player and forgets the queue', async () => {
  await startTracks(tracks);

  await signOut();
  await waitForCommands();

  expect(services.audioPlayer.player.activeItem).toBeNull();
  expect(useQueueStore.getState()).toEqual(EMPTY_QUEUE);
});

test('a command that is waiting at sign-out never runs', async () => {
  const listRequests = recordRequests();

  playTracks({ tracks, sourceName: 'Harbour Songs' });
  await signOut();
  await waitForCommands();

  expect(listRequests()).not.toContain(`/tracks/${tracks[0].id}/stream`);
});

test('a command that is running at sign-out leaves no state', async () => {
  await startTracks(tracks);
  jest.spyOn(services.audioPlayer, 'seekTo').mockImplementation(signOut);

  await seekTo(90);
  await waitForCommands();

  expect(useProgressStore.getState().positionSec).toBe(0);
  expect(services.storage.getItem(STORAGE_KEYS.progress)).not.toContain('90');
});

test("plays survive a 401 and upload at that user's next sign-in", async () => {
  await listenUntilUnauthorized();
  const nextSession = await fixtures.createListener({
    email: session.user.email,
  });

  await startSession(nextSession);

  expect(await listUploadedPlays(nextSession)).toMatchObject([
    { secondsPlayed: 29 },
  ]);
});

test("another user's sign-in uploads none of those plays", async () => {
  await listenUntilUnauthorized();
  const otherSession = await fixtures.createListener({ tier: 'paid' });

  await startSession(otherSession);
  await startTracks(tracks);
  await listenFor(30);
  await waitUntil(() =>
    expect(listUnsentPlays(otherSession.user.id)).toEqual([]),
  );

  expect(await fixtures.listPlays(otherSession)).toMatchObject([
    { secondsPlayed: 30 },
  ]);
  expect(listUnsentPlays(session.user.id)).toHaveLength(1);
});
