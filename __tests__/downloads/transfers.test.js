import { waitFor } from '@testing-library/react-native';
import { downloadTracks, removeDownloads } from '../../src/downloads/commands';
import { getDownload, useTransferStore } from '../../src/downloads/stores';
import { useSettingsStore } from '../../src/storage/settingsStore';
import {
  startAppWithDownloads,
  startPaidApp,
  waitForDownloads,
} from '../support/library';
import { interceptRequests, recordRequests } from '../support/network';
import { fixtures, startApp } from '../support/runtime';

const FILE_PATHS = /^\/media\/files\//;

/** Makes each transfer write a partial file and then wait until it is aborted. */
function stallTransfers({ files }) {
  return jest.spyOn(files, 'downloadFile').mockImplementation(
    ({ fileName, signal }) =>
      new Promise((resolve, reject) => {
        files.disk.contentsByName.set(fileName, new ArrayBuffer(1));
        signal.addEventListener('abort', () => reject(new Error('Aborted.')));
      }),
  );
}

function waitForFileCount({ files }, expectedCount) {
  return waitFor(() =>
    expect(files.disk.contentsByName.size).toBe(expectedCount),
  );
}

test('a download stores the whole file and reports its size', async () => {
  const { session, services, tracks } = await startAppWithDownloads(['One']);

  const reply = await fixtures.callApi(session, 'GET', '/library/downloads');

  const { fileName } = getDownload(tracks[0].id);
  const { byteLength } = services.files.disk.contentsByName.get(fileName);
  expect(reply.results).toMatchObject([{ state: 'done', bytes: byteLength }]);
});

test('a download uses the quality setting', async () => {
  const { tracks } = await startPaidApp(['One']);
  const listFileRequests = recordRequests(FILE_PATHS);
  useSettingsStore.setState({ downloadQuality: 'low' });

  downloadTracks(tracks);

  await waitForDownloads(tracks, { state: 'done' });
  expect(listFileRequests()[0]).toMatch(/low\.m4a$/);
});

test('a partial file never counts as done', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  interceptRequests(services, FILE_PATHS, () => new Response('truncated'));

  downloadTracks(tracks);

  await waitForDownloads(tracks, { state: 'failed' });
  expect(await services.files.listFileNames()).toEqual([]);
});

test('a download fails after three attempts', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  interceptRequests(
    services,
    FILE_PATHS,
    () => new Response('', { status: 500 }),
  );
  const listFileRequests = recordRequests(FILE_PATHS);

  downloadTracks(tracks);

  await waitForDownloads(tracks, { state: 'failed' });
  expect(listFileRequests()).toHaveLength(3);
});

test('an expired URL is replaced on the next attempt', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  const replies = [new Response('', { status: 410 })];
  interceptRequests(
    services,
    FILE_PATHS,
    sendRequest => replies.pop() ?? sendRequest(),
  );
  const listUrlRequests = recordRequests(/\/download$/);

  downloadTracks(tracks);

  await waitForDownloads(tracks, { state: 'done' });
  expect(listUrlRequests()).toHaveLength(2);
});

test('a full disk fails with its own message', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  services.files.disk.freeBytes = 1000;

  downloadTracks(tracks);

  await waitForDownloads(tracks, { state: 'failed' });
  expect(getDownload(tracks[0].id).failureMessage).toMatch(/phone is full/);
});

test("the server's 402 fails a download that the app believed allowed", async () => {
  const { session, services, tracks } = await startPaidApp(['One']);
  await fixtures.createListener({ email: session.user.email, tier: 'free' });
  services.entitlements.setTier('paid');

  downloadTracks(tracks);

  await waitForDownloads(tracks, { state: 'failed' });
  expect(getDownload(tracks[0].id).failureMessage).toMatch(/paid tier/);
});

test('at most three transfers run at once', async () => {
  const { services, tracks } = await startPaidApp(['1', '2', '3', '4', '5']);
  stallTransfers(services);

  downloadTracks(tracks);

  await waitForFileCount(services, 3);
  expect(Object.keys(useTransferStore.getState().progressByTrackId)).toEqual(
    tracks.slice(0, 3).map(track => track.id),
  );
});

test('leaving Wi-Fi suspends a transfer until Wi-Fi returns', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  const stall = stallTransfers(services);
  downloadTracks(tracks);
  await waitForFileCount(services, 1);

  services.network.setStatus({ isWifi: false });
  await waitForFileCount(services, 0);
  stall.mockRestore();
  services.network.setStatus({ isWifi: true });

  await waitForDownloads(tracks, { state: 'done' });
  expect(await services.files.listFileNames()).toHaveLength(1);
});

test('a transfer that a restart interrupted is repeated', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  const stall = stallTransfers(services);
  downloadTracks(tracks);
  await waitForFileCount(services, 1);

  stall.mockRestore();
  await startApp({ services });

  await waitForDownloads(tracks, { state: 'done' });
  expect(await services.files.listFileNames()).toHaveLength(1);
});

test('a cancelled transfer leaves no file', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  stallTransfers(services);
  downloadTracks(tracks);
  await waitForFileCount(services, 1);

  await removeDownloads([tracks[0].id]);

  await waitForFileCount(services, 0);
  expect(getDownload(tracks[0].id)).toBeUndefined();
});

test('a launch removes the files that belong to no download', async () => {
  const { services, tracks } = await startAppWithDownloads(['One']);
  services.files.disk.contentsByName.set('partial.m4a', new ArrayBuffer(1));

  await startApp({ services });

  await waitForFileCount(services, 1);
  expect(await services.files.listFileNames()).toEqual([
    getDownload(tracks[0].id).fileName,
  ]);
});
