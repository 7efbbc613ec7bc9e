import { act, screen, waitFor } from '@testing-library/react-native';
import { downloadTracks } from '../../src/downloads/commands';
import { listDownloads } from '../../src/downloads/stores';
import { renderDetailScreen } from '../support/browse';
import { createTitledTracks } from '../support/catalog';
import {
  listTitles,
  renderLibrary,
  startAppWithDownloads,
  startPaidApp,
  waitForDownloads,
  waitUntilUserIsStored,
} from '../support/library';
import { interceptRequests } from '../support/network';
import { pressButton, renderApp, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function renderAlbum({ tier }) {
  const session = await fixtures.createListener({ tier });
  const tracks = await createTitledTracks(session, ['One', 'Two']);
  const params = { albumId: tracks[0].album.id };
  return renderDetailScreen('Album', { session, params });
}

async function launchInAirplaneMode(downloadedTitles) {
  const { services } = await startAppWithDownloads(downloadedTitles);
  await waitUntilUserIsStored(services);
  services.network.setStatus({ isConnected: false });
  await renderApp({ services });
}

test('acceptance 6: a free listener who taps download gets the prompt, and nothing is queued', async () => {
  await renderAlbum({ tier: 'free' });

  await pressButton('Download');

  expect(screen.getByText('Downloads need the paid tier')).toBeVisible();
  expect(listDownloads()).toEqual([]);
});

test("a paid listener's tap downloads the whole album", async () => {
  await renderAlbum({ tier: 'paid' });

  await pressButton('Download');

  await screen.findByRole('button', { name: 'Remove download' });
  expect(listDownloads().map(({ state }) => state)).toEqual(['done', 'done']);
});

test('tracks that finish in the order 3, 1, 2 are listed 1, 2, 3', async () => {
  const { services, tracks } = await startPaidApp(['No. 1', 'No. 2', 'No. 3']);
  const [first, second, third] = tracks;
  const resolversByPath = {};
  interceptRequests(services, /\/download$/, async (sendRequest, path) => {
    await new Promise(resolve => (resolversByPath[path] = resolve));
    return sendRequest();
  });
  downloadTracks(tracks);
  await waitForDownloads(tracks, { reportedState: 'queued' });
  for (const track of [third, first, second]) {
    resolversByPath[`/tracks/${track.id}/download`]();
    await waitForDownloads([track], { state: 'done' });
  }

  await renderLibrary('downloads', { services });

  expect(listTitles(/^No\. \d$/)).toEqual(['No. 1', 'No. 2', 'No. 3']);
});

test('a done download whose file is missing is offered again', async () => {
  const { services, tracks } = await startAppWithDownloads(['One']);
  services.files.disk.contentsByName.clear();
  await renderLibrary('downloads', { services });

  await pressButton('Download One');

  await waitForDownloads(tracks, { state: 'done' });
  expect(await services.files.listFileNames()).toHaveLength(1);
});

test('Retry completes a failed download', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  services.files.disk.freeBytes = 0;
  downloadTracks(tracks);
  await renderLibrary('downloads', { services });
  await waitForDownloads(tracks, { state: 'failed' });
  services.files.disk.freeBytes = Infinity;

  await pressButton('Retry One');

  expect(await screen.findByText(/^Test Artist · .* MB$/)).toBeVisible();
});

test('on mobile data a download waits until the listener allows it', async () => {
  const { services, tracks } = await startPaidApp(['One']);
  services.network.setStatus({ isWifi: false });
  downloadTracks(tracks);
  await renderLibrary('downloads', { services });
  expect(screen.getByText('Waiting for Wi-Fi')).toBeVisible();

  await pressButton('Allow mobile data');

  await waitForDownloads(tracks, { state: 'done' });
});

test('a lapsed tier locks a download and says why', async () => {
  const { services } = await startAppWithDownloads(['One']);
  await renderLibrary('downloads', { services });

  await act(async () => services.entitlements.setTier('lapsed'));
  await user.press(screen.getByText('One'));

  expect(screen.getByText(/Renew it to play your downloads/)).toBeOnTheScreen();
  expect(services.audioPlayer.isAudible()).toBe(false);
});

test('a cold start in airplane mode opens on the downloads, with the banner', async () => {
  await launchInAirplaneMode(['Awakening']);

  expect(await screen.findByText('Awakening')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
});

test('searching "awak" in airplane mode finds the downloaded "Awakening"', async () => {
  await launchInAirplaneMode(['Awakening', 'Dusk']);
  await user.press(await screen.findByRole('tab', { name: 'Search' }));

  await user.type(screen.getByPlaceholderText(/./), 'awak');

  await waitFor(() => expect(screen.queryByText('Dusk')).toBeNull());
  expect(screen.getByText('Awakening')).toBeVisible();
});

test('offline, a track that is not downloaded says why it cannot play', async () => {
  const services = await renderAlbum({ tier: 'paid' });
  await screen.findByText('One');
  await act(async () => services.network.setStatus({ isConnected: false }));

  await user.press(screen.getByText('One'));

  expect(screen.getByText(/only your downloads can play/)).toBeOnTheScreen();
});
