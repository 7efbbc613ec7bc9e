import { waitFor } from '@testing-library/react-native';
import { setPostDraft } from '../../src/discussions/drafts';
import { downloadTracks } from '../../src/downloads/commands';
import { useDownloadStore } from '../../src/downloads/stores';
import { playTracks } from '../../src/playback/controller';
import { listUnsentPlays } from '../../src/playback/playLog';
import { useQueueStore } from '../../src/playback/stores';
import { signOut, startSession } from '../../src/session/authentication';
import { STORAGE_KEYS } from '../../src/storage/keys';
import { createTitledTracks } from '../support/catalog';
import { listenFor } from '../support/playback';
import { fixtures, startApp } from '../support/runtime';

const TRACK_TITLE = 'Secret Favourite';
const DRAFT_TITLE = 'Unfinished Thought';

let session;
let services;

function readStorage({ excludedKey } = {}) {
  return [...services.storage.items]
    .filter(([key]) => key !== excludedKey)
    .join('\n');
}

// The listener has a download, a draft and cached replies, and is 40 s into a track offline.
beforeEach(async () => {
  session = await fixtures.createListener({ tier: 'paid' });
  services = await startApp({ session });
  const tracks = await createTitledTracks(session, [TRACK_TITLE]);
  downloadTracks(tracks);
  setPostDraft({ title: DRAFT_TITLE });
  await waitFor(() => {
    const { downloads } = useDownloadStore.getState();
    expect(downloads[tracks[0].id].state).toBe('done');
    expect(readStorage()).toContain(session.user.email);
  });
  services.network.setStatus({ isConnected: false });
  await playTracks({ tracks, sourceName: 'Downloads' });
  await listenFor(40);
});

test('sign-out stops playback and empties the queue', async () => {
  await signOut();

  await waitFor(() => expect(services.audioPlayer.isAudible()).toBe(false));
  expect(useQueueStore.getState().entries).toEqual([]);
});

test('sign-out deletes the token and the downloaded files', async () => {
  await signOut();

  await waitFor(async () =>
    expect(await services.files.listFileNames()).toEqual([]),
  );
  expect(await services.keychain.getToken()).toBeNull();
});

test('sign-out leaves nothing of the user in storage except unsent plays', async () => {
  const { id, email, displayName } = session.user;

  await signOut();

  await waitFor(() => {
    const text = readStorage({ excludedKey: STORAGE_KEYS.playLog });
    for (const trace of [
      `"${id}"`,
      email,
      displayName,
      TRACK_TITLE,
      DRAFT_TITLE,
    ]) {
      expect(text).not.toContain(trace);
    }
  });
  expect(listUnsentPlays(id)).toMatchObject([{ secondsPlayed: 40 }]);
});

test('the unsent plays hold no name or title', async () => {
  await signOut();

  expect(Object.keys(listUnsentPlays(session.user.id)[0]).sort()).toEqual([
    'acknowledgedSeconds',
    'offline',
    'secondsPlayed',
    'startedAt',
    'timeZone',
    'trackId',
    'userId',
  ]);
});

test("unsent plays upload at the same user's next sign-in", async () => {
  await signOut();
  services.network.setStatus({ isConnected: true });
  const { email } = session.user;

  await startSession(await fixtures.postFixture('session', { email }));

  await waitFor(() => expect(listUnsentPlays(session.user.id)).toEqual([]));
  expect(
    await fixtures.callApi(session, 'GET', '/me/recent-tracks'),
  ).toMatchObject({ results: [{ title: TRACK_TITLE }] });
});
