import { waitFor } from '@testing-library/react-native';
import { removeDownloads } from '../../src/downloads/commands';
import { hasPlayableDownload } from '../../src/downloads/downloadSource';
import { getDownload, listDownloads } from '../../src/downloads/stores';
import { syncDownloads } from '../../src/downloads/syncDownloads';
import { signOut } from '../../src/session/authentication';
import { STORAGE_KEYS } from '../../src/storage/keys';
import { startAppWithDownloads, waitForDownloads } from '../support/library';
import { fileReports } from '../support/moderation';
import { advanceClock } from '../support/playbackScenario';
import { fixtures, startApp } from '../support/runtime';

const DAY_MS = 24 * 60 * 60 * 1000;
const AUTO_HIDE_REPORT_COUNT = 5;

function runSync() {
  return syncDownloads(new AbortController().signal);
}

function setLapsedTier({ entitlements }, { dayCount }) {
  const expiresAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  entitlements.setTier('lapsed', { expiresAt });
}

function hideTrack(track) {
  return fileReports(
    { targetType: 'track', targetId: track.id },
    AUTO_HIDE_REPORT_COUNT,
  );
}

function waitForNoFiles({ files }) {
  return waitFor(() => expect(files.disk.contentsByName.size).toBe(0));
}

afterEach(() => jest.restoreAllMocks());

test('a download that is removed on the server leaves the phone', async () => {
  const { session, services, tracks } = await startAppWithDownloads(['One']);

  const route = `/library/downloads/${tracks[0].id}`;
  await fixtures.callApi(session, 'DELETE', route);

  await waitForNoFiles(services);
  expect(listDownloads()).toEqual([]);
});

test('a removal made offline reaches the server after a restart', async () => {
  const { session, services, tracks } = await startAppWithDownloads(['One']);
  services.network.setStatus({ isConnected: false });
  await removeDownloads([tracks[0].id]);

  await startApp({ services });
  services.network.setStatus({ isConnected: true });

  await waitFor(async () => {
    const reply = await fixtures.callApi(session, 'GET', '/library/downloads');
    expect(reply.results).toEqual([]);
  });
});

test('a track that was hidden while the phone was offline locks at the next sync', async () => {
  const { services, tracks } = await startAppWithDownloads(['One']);
  services.network.setStatus({ isConnected: false });
  await hideTrack(tracks[0]);

  services.network.setStatus({ isConnected: true });

  await waitForDownloads(tracks, { state: 'done', availability: 'hidden' });
  expect(hasPlayableDownload(tracks[0])).toBe(false);
});

test('a lapse on the server locks the downloads, and a renewal unlocks them', async () => {
  const { session, tracks } = await startAppWithDownloads(['One']);
  const { email } = session.user;

  await fixtures.createListener({ email, tier: 'lapsed' });
  await waitFor(() => expect(hasPlayableDownload(tracks[0])).toBe(false));
  await fixtures.createListener({ email, tier: 'paid' });

  await waitFor(() => expect(hasPlayableDownload(tracks[0])).toBe(true));
});

test('offline, downloads lock at the expiry that the server last reported', async () => {
  const { session, services, tracks } = await startAppWithDownloads(['One']);
  services.network.setStatus({ isConnected: false });
  const expiryTime = Date.parse(session.user.tierExpiresAt);
  const getNow = jest.spyOn(Date, 'now');

  getNow.mockReturnValue(expiryTime - 60 * 1000);
  expect(hasPlayableDownload(tracks[0])).toBe(true);

  getNow.mockReturnValue(expiryTime + 60 * 1000);
  expect(hasPlayableDownload(tracks[0])).toBe(false);
});

test('downloads are kept 29 days after a lapse', async () => {
  const { services } = await startAppWithDownloads(['One']);
  setLapsedTier(services, { dayCount: 29 });

  await runSync();

  expect(await services.files.listFileNames()).toHaveLength(1);
});

test('downloads are deleted 30 days after a lapse', async () => {
  const { services } = await startAppWithDownloads(['One']);
  setLapsedTier(services, { dayCount: 30 });

  await runSync();

  expect(await services.files.listFileNames()).toEqual([]);
});

test('a phone clock that is months ahead deletes nothing', async () => {
  const { tracks } = await startAppWithDownloads(['One']);
  advanceClock(120 * DAY_MS);

  await runSync();

  expect(getDownload(tracks[0].id).state).toBe('done');
});

test('sign-out deletes the files and the list of downloads', async () => {
  const { services } = await startAppWithDownloads(['One', 'Two']);

  await signOut();

  await waitForNoFiles(services);
  expect(services.storage.getItem(STORAGE_KEYS.downloads)).toBeNull();
});
