import { downloadTracks } from '../../src/downloads/commands';
import { getDownload } from '../../src/downloads/stores';
import { pausePlayback } from '../../src/playback/controller';
import { useProgressStore } from '../../src/playback/stores';
import {
  startAppWithDownloads,
  startPaidApp,
  waitForDownloads,
  waitUntilUserIsStored,
} from '../support/library';
import { recordRequests, setConnected } from '../support/network';
import { listenFor } from '../support/playback';
import {
  getCurrentTitle,
  listUploadedPlays,
  restartApp,
  startTracks,
  waitUntilPreloaded,
} from '../support/playbackScenario';

function getActiveUrl({ audioPlayer }) {
  return audioPlayer.player.activeItem.url;
}

test('acceptance 5: 60 s of a download in airplane mode is one offline play', async () => {
  const { session, tracks } = await startAppWithDownloads(['One']);
  setConnected(false);
  await startTracks(tracks);
  await listenFor(60);

  setConnected(true);

  expect(await listUploadedPlays(session)).toMatchObject([
    { trackId: tracks[0].id, secondsPlayed: 60, offline: true },
  ]);
});

test('60 s offline, then a restart and a reconnection, is one play with its original time', async () => {
  const { session, tracks } = await startAppWithDownloads(['One']);
  setConnected(false);
  await startTracks(tracks);
  await listenFor(60);
  const { startedAt } = useProgressStore.getState().activePlay;

  await restartApp();
  setConnected(true);

  const plays = await listUploadedPlays(session);
  expect(plays).toMatchObject([{ secondsPlayed: 60, offline: true }]);
  expect(Date.parse(plays[0].startedAt)).toBe(Date.parse(startedAt));
});

test('a download played online for 45 s is not an offline play', async () => {
  const { session, tracks } = await startAppWithDownloads(['One']);
  await startTracks(tracks);

  await listenFor(45);
  await pausePlayback();

  expect(await listUploadedPlays(session)).toMatchObject([
    { secondsPlayed: 45, offline: false },
  ]);
});

test('a download starts with no request for its track', async () => {
  const { tracks } = await startAppWithDownloads(['One']);
  const listRequests = recordRequests();

  await startTracks(tracks);

  expect(listRequests().filter(path => path.startsWith('/tracks'))).toEqual([]);
});

test("downloads play after an update moves the app's directory", async () => {
  const { services, tracks } = await startAppWithDownloads(['One']);
  await waitUntilUserIsStored(services);
  services.files.disk.directoryPath = '/container-2/downloads';
  await restartApp();

  await startTracks(tracks);

  expect(getActiveUrl(services)).toMatch('file:///container-2/downloads/');
});

test('a track titled "Vol. 2" plays from a file with its audio extension', async () => {
  const { services, tracks } = await startAppWithDownloads(['Vol. 2']);

  await startTracks(tracks);

  expect(getActiveUrl(services)).toMatch(/^file:[^.]+\.m4a$/);
});

test('a download whose file has vanished is streamed and marked missing', async () => {
  const { services, tracks } = await startAppWithDownloads(['One']);
  services.files.disk.contentsByName.clear();

  await startTracks(tracks);

  expect(getActiveUrl(services)).toMatch(/^http/);
  expect(getDownload(tracks[0].id).state).toBe('missing');
});

test('after a lapse, a downloaded track is streamed and its file is not used', async () => {
  const { services, tracks } = await startAppWithDownloads(['One']);
  services.entitlements.setTier('lapsed');

  await startTracks(tracks);

  expect(getActiveUrl(services)).toMatch(/^http/);
});

test('with no connection, a track boundary moves to the next download', async () => {
  const { tracks } = await startPaidApp(['One', 'Two', 'Three']);
  const downloadedTracks = [tracks[0], tracks[2]];
  downloadTracks(downloadedTracks);
  await waitForDownloads(downloadedTracks, { state: 'done' });
  setConnected(false);
  await startTracks(tracks);

  await listenFor(tracks[0].durationSec + 1);

  expect(getCurrentTitle()).toBe('Three');
});

test('a preloaded stream that fails offline gives way to the next download', async () => {
  const { services, tracks } = await startPaidApp(['One', 'Two', 'Three']);
  downloadTracks([tracks[2]]);
  await waitForDownloads([tracks[2]], { state: 'done' });
  await startTracks(tracks);
  await waitUntilPreloaded('Two');
  setConnected(false);
  await listenFor(tracks[0].durationSec);

  services.audioPlayer.updatePlayer({ state: 'error' });
  await listenFor(1);

  expect(getCurrentTitle()).toBe('Three');
});
